"""Deletion of an account by its owner."""

from sqlmodel import col, delete, select

from windway.accounts.models import Account, DeletedAccount
from windway.accounts.service import lock_account
from windway.context import Context
from windway.email_sign_in.models import EmailCode
from windway.live.events import publish_event
from windway.oauth.revocations import schedule_revocations


def delete_account(context: Context, account_id: str) -> None:
    with context.database.begin() as session:
        # A sign-in locks the code and then the account, so the opposite order could deadlock.
        email = session.exec(select(Account.email).where(Account.id == account_id)).first()
        session.exec(delete(EmailCode).where(col(EmailCode.email) == email))
        account = lock_account(session, account_id)
        schedule_revocations(session, account_id)
        session.delete(account)
        session.add(DeletedAccount(id=account_id))
    publish_event(context, account_id, "session")
