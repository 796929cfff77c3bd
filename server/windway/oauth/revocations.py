"""Revocation of Apple grants. It is queued in MySQL, so deletion never waits for Apple."""

import logging
from contextlib import suppress

from sqlmodel import Session, col, delete, func, select

from windway.context import Context
from windway.errors import ServiceUnavailableError
from windway.oauth.id_tokens import InvalidIdTokenError
from windway.oauth.models import AppleRevocation, ProviderIdentity

logger = logging.getLogger(__name__)

REVOCATION_BATCH_SIZE = 50


def schedule_revocations(session: Session, account_id: str) -> None:
    query = select(ProviderIdentity.refresh_token).where(ProviderIdentity.account_id == account_id)
    for refresh_token in session.exec(query).all():
        if refresh_token is not None:
            session.add(AppleRevocation(refresh_token=refresh_token))


def revoke_pending_grants(context: Context) -> None:
    """Revoke one batch. What fails stays queued for the next run."""
    apple = context.services.identity_providers.apple
    if apple is None:
        return
    # In random order, so that a grant that always fails cannot block the others.
    query = select(AppleRevocation).order_by(func.rand()).limit(REVOCATION_BATCH_SIZE)
    with context.database() as session:
        revocations = session.exec(query).all()
    for revocation in revocations:
        try:
            # A grant that Apple no longer knows needs no revocation.
            with suppress(InvalidIdTokenError):
                apple.revoke_grant(revocation.refresh_token)
        except ServiceUnavailableError as error:
            logger.error("Could not revoke an Apple grant: %s", error)
            return
        with context.database.begin() as session:
            session.exec(delete(AppleRevocation).where(col(AppleRevocation.id) == revocation.id))
