"""The collaborators that differ between production, development and tests."""

from dataclasses import dataclass

from windway.catalogue.media.storage import DirectoryMediaStorage, MediaStorage
from windway.clock import Clock, SystemClock
from windway.settings import Settings


@dataclass(frozen=True, kw_only=True)
class Services:
    clock: Clock
    media_storage: MediaStorage


def create_services(settings: Settings) -> Services:
    """Build the production services. Nothing connects until it is used."""
    return Services(
        clock=SystemClock(),
        media_storage=DirectoryMediaStorage(settings.media_directory),
    )
