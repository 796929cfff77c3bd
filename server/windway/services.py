"""The collaborators that differ between production, development and tests."""

from dataclasses import dataclass

from windway.clock import Clock, SystemClock
from windway.settings import Settings


@dataclass(frozen=True, kw_only=True)
class Services:
    clock: Clock


def create_services(settings: Settings) -> Services:
    """Build the production services. Nothing connects until it is used."""
    return Services(
        clock=SystemClock(),
    )
