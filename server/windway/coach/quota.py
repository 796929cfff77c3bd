"""The daily message quota. A message is reserved before its reply, and released if that fails."""

import math
from datetime import UTC, datetime, time, timedelta

from sqlmodel import Session, col, delete, func, select

from windway.coach.errors import MessageConflictError, QuotaExceededError
from windway.coach.models import CoachUsage
from windway.coach.schemas import CoachQuota

DAILY_MESSAGE_LIMIT = 50
# A retry rebuilds its context, so it may differ. Without a limit, one id could carry any
# number of new questions in its history.
MAX_CONTEXT_CHANGES = 3
# Yesterday's rows are kept, so that a retry just after midnight is still free.
RETENTION = timedelta(days=1)


def read_quota(session: Session, account_id: str, now: datetime) -> CoachQuota:
    used_count = session.exec(
        select(func.count()).where(
            CoachUsage.account_id == account_id, CoachUsage.utc_date == now.date()
        )
    ).one()
    return CoachQuota(
        remaining_count=max(0, DAILY_MESSAGE_LIMIT - used_count),
        resets_at=datetime.combine(now.date() + timedelta(days=1), time.min, UTC),
    )


def reserve_message(session: Session, usage: CoachUsage, now: datetime) -> None:
    """Count `usage`, unless its message id is counted already. The caller locks the account."""
    session.exec(
        delete(CoachUsage).where(
            col(CoachUsage.account_id) == usage.account_id,
            col(CoachUsage.utc_date) < now.date() - RETENTION,
        )
    )
    existing = session.get(CoachUsage, (usage.account_id, usage.message_id))
    if existing is not None:
        _register_retry(existing, usage)
        return
    quota = read_quota(session, usage.account_id, now)
    if quota.remaining_count == 0:
        raise QuotaExceededError(retry_after_sec=math.ceil((quota.resets_at - now).total_seconds()))
    session.add(usage)


def _register_retry(existing: CoachUsage, retry: CoachUsage) -> None:
    if retry.text_digest != existing.text_digest:
        raise MessageConflictError
    if retry.context_digest != existing.context_digest:
        if existing.context_change_count >= MAX_CONTEXT_CHANGES:
            raise MessageConflictError
        existing.context_digest = retry.context_digest
        existing.context_change_count += 1
    existing.request_count += 1


def release_message(session: Session, account_id: str, message_id: str) -> None:
    """Undo one `reserve_message`. The caller locks the account."""
    usage = session.get(CoachUsage, (account_id, message_id))
    if usage is None:
        return
    usage.request_count -= 1
    if usage.request_count == 0:
        session.delete(usage)


def transfer_usage(session: Session, source_account_id: str, target_account_id: str) -> None:
    """Count the source's messages against the target, so that linking resets no quota."""
    for usage in session.exec(
        select(CoachUsage).where(CoachUsage.account_id == source_account_id)
    ).all():
        session.merge(
            CoachUsage.model_validate(usage.model_dump(), update={"account_id": target_account_id})
        )
