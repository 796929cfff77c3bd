"""The operator's `windway grant` and `windway revoke`."""

from datetime import timedelta
from typing import Annotated

import typer
from sqlmodel import select

from windway.accounts.emails import normalize_email
from windway.accounts.models import Account
from windway.command_support import exit_with_error, open_context
from windway.context import Context
from windway.entitlements.service import grant_entitlement, revoke_entitlement

OPERATOR_PRODUCT_ID = "premium_grant"
MAX_GRANT_DAYS = 36_500


def grant_premium(
    email: str,
    days: Annotated[
        int | None,
        typer.Option(min=1, max=MAX_GRANT_DAYS, help="Duration. The default is no end date."),
    ] = None,
) -> None:
    """Give premium to the account with this email address."""
    with open_context() as context:
        expires_at = context.services.clock.now() + timedelta(days=days) if days else None
        grant_entitlement(context, get_account_id(context, email), OPERATOR_PRODUCT_ID, expires_at)
    end = f"{expires_at:%Y-%m-%d %H:%M} UTC" if expires_at else "it is revoked"
    typer.echo(f"{email} has premium until {end}.")


def revoke_premium(email: str) -> None:
    """Remove premium from the account with this email address."""
    with open_context() as context:
        revoke_entitlement(context, get_account_id(context, email))
    typer.echo(f"{email} has no premium.")


def get_account_id(context: Context, email: str) -> str:
    try:
        query = select(Account.id).where(Account.email == normalize_email(email))
    except ValueError as error:
        exit_with_error(f"{email} is not an email address: {error}")
    with context.database() as session:
        account_id = session.exec(query).first()
    if account_id is None:
        exit_with_error(f"No account has the email address {email}; the player must sign in first.")
    return account_id
