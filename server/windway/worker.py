"""The arq worker: sign-in mail, Apple revocations and the purge."""

import asyncio
import logging
from typing import Any

from arq import Worker, cron, func
from redis import RedisError

from windway.accounts.purge import purge_expired_rows
from windway.context import Context, create_async_redis
from windway.email_sign_in.delivery import MAX_DELIVERY_TRIES, send_code
from windway.oauth.revocations import revoke_pending_grants

logger = logging.getLogger(__name__)

POLL_DELAY_SEC = 0.2
RECONNECT_DELAY_SEC = 2
JOB_TIMEOUT_SEC = 120
PURGE_MINUTE = 17


async def run_purge(ctx: dict[Any, Any]) -> None:
    await asyncio.to_thread(purge_expired_rows, ctx["context"])


async def run_revocations(ctx: dict[Any, Any]) -> None:
    await asyncio.to_thread(revoke_pending_grants, ctx["context"])


def create_worker(context: Context) -> Worker:
    redis = create_async_redis(context.settings)
    # arq derives a cron job's id from its name, and ids are shared by all queues on a server.
    prefix = context.settings.redis_prefix
    return Worker(
        functions=[func(send_code, max_tries=MAX_DELIVERY_TRIES)],
        cron_jobs=[
            cron(run_purge, name=f"{prefix}:purge", minute=PURGE_MINUTE),
            cron(run_revocations, name=f"{prefix}:revocations"),
        ],
        redis_pool=redis,
        queue_name=redis.default_queue_name,
        ctx={"context": context},
        poll_delay=POLL_DELAY_SEC,
        job_timeout=JOB_TIMEOUT_SEC,
        keep_result=0,
        handle_signals=False,
    )


async def run_worker(context: Context) -> None:
    """Run jobs until cancelled. arq stops when Redis fails, so a new Worker then takes over."""
    while True:
        worker = create_worker(context)
        try:
            await worker.main()
        except RedisError as error:
            logger.error("Redis is unavailable to the worker: %s", type(error).__name__)
        finally:
            await asyncio.gather(*worker.tasks.values(), return_exceptions=True)
            await worker.pool.connection_pool.disconnect()
        await asyncio.sleep(RECONNECT_DELAY_SEC)
