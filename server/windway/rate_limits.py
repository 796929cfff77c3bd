"""Request rate limits, counted in Redis so that all workers share them."""

import hashlib
import math
import time
from typing import Annotated

import limits
from fastapi import Depends, Request
from limits.storage import RedisStorage
from limits.strategies import FixedWindowRateLimiter
from redis import Redis

from windway.errors import RateLimitedError


class RateLimiter:
    def __init__(self, redis: Redis, key_prefix: str) -> None:
        storage = RedisStorage(
            "redis://", connection_pool=redis.connection_pool, key_prefix=f"{key_prefix}:limits"
        )
        self._strategy = FixedWindowRateLimiter(storage)

    def count_request(self, rate: str, *key_parts: str) -> None:
        """Raise RateLimitedError when the counter named by `key_parts` exceeds `rate`."""
        # Hashed, so that Redis holds no email or IP address in plain text.
        key = hashlib.sha256(repr(key_parts).encode()).hexdigest()
        for limit in limits.parse_many(rate):
            if not self._strategy.hit(limit, key):
                reset_time = self._strategy.get_window_stats(limit, key).reset_time
                raise RateLimitedError(retry_after_sec=max(1, math.ceil(reset_time - time.time())))


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]
