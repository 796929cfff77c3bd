"""The collaborators that differ between production, development and tests."""

from dataclasses import dataclass

from windway.catalogue.media.storage import DirectoryMediaStorage, MediaStorage
from windway.clock import Clock, SystemClock
from windway.coach.responders import CoachResponder, create_responder
from windway.mail import Mailer, SmtpMailer
from windway.oauth.providers import IdentityProviders, create_identity_providers
from windway.settings import Settings


@dataclass(frozen=True, kw_only=True)
class Services:
    clock: Clock
    mailer: Mailer
    identity_providers: IdentityProviders
    media_storage: MediaStorage
    coach_responder: CoachResponder


def create_services(settings: Settings) -> Services:
    """Build the production services. Nothing connects until it is used."""
    clock = SystemClock()
    return Services(
        clock=clock,
        mailer=SmtpMailer(settings),
        identity_providers=create_identity_providers(settings, clock),
        coach_responder=create_responder(settings),
        media_storage=DirectoryMediaStorage(settings.media_directory),
    )
