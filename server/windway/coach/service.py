"""One message from request to reply. No connection or lock is held while the responder runs."""

import hmac

from fastapi.concurrency import run_in_threadpool

from windway.accounts.service import lock_account
from windway.coach import quota
from windway.coach.composer import Draft, compose_draft
from windway.coach.knowledge import load_knowledge
from windway.coach.links import create_links, list_lessons
from windway.coach.models import CoachUsage
from windway.coach.schemas import CoachLink, CoachQuota, CoachReply, CoachRequest
from windway.context import Context
from windway.signing import derive_key


def get_quota(context: Context, account_id: str) -> CoachQuota:
    with context.database() as session:
        return quota.read_quota(session, account_id, context.services.clock.now())


async def answer_message(context: Context, account_id: str, request: CoachRequest) -> CoachReply:
    await run_in_threadpool(_reserve_message, context, account_id, request)
    try:
        draft, links = await run_in_threadpool(_prepare_reply, context, request)
        if draft.answer.is_verbatim:
            text = draft.answer.text
        else:
            text = await context.services.coach_responder.write_reply(account_id, draft)
        remaining_quota = await run_in_threadpool(get_quota, context, account_id)
    except Exception:
        await run_in_threadpool(_release_message, context, account_id, request.id)
        raise
    return CoachReply(text=text, topic=draft.topic_id, links=links, quota=remaining_quota)


def _reserve_message(context: Context, account_id: str, request: CoachRequest) -> None:
    # The quota ignores failures and retries, so this limit bounds the work that they cause.
    context.rate_limiter.count_request(context.settings.coach_rate_per_account, "coach", account_id)
    key = derive_key(context.settings, "coach-message")
    now = context.services.clock.now()
    usage = CoachUsage(
        account_id=account_id,
        message_id=request.id,
        utc_date=now.date(),
        text_digest=_compute_digest(key, request.model_dump_json(include={"id", "text"})),
        context_digest=_compute_digest(key, request.context.model_dump_json()),
    )
    with context.database.begin() as session:
        lock_account(session, account_id)
        quota.reserve_message(session, usage, now)


def _compute_digest(key: bytes, text: str) -> str:
    return hmac.digest(key, text.encode(), "sha256").hex()


def _release_message(context: Context, account_id: str, message_id: str) -> None:
    with context.database.begin() as session:
        lock_account(session, account_id)
        quota.release_message(session, account_id, message_id)


def _prepare_reply(context: Context, request: CoachRequest) -> tuple[Draft, list[CoachLink]]:
    knowledge = load_knowledge(context.settings.content_directory)
    draft = compose_draft(knowledge, request.text, request.context)
    with context.database() as session:
        lessons = list_lessons(session, request.context.instrument)
    return draft, create_links(draft.answer, draft.player, lessons)
