"""Each worker's in-memory copy of the catalogue."""

import asyncio
import logging
from datetime import datetime, timedelta

from sqlalchemy.exc import SQLAlchemyError

from windway.catalogue.snapshot import CatalogueSnapshot, load_snapshot, read_version
from windway.clock import Clock
from windway.database import Database
from windway.errors import ServiceUnavailableError

CHECK_INTERVAL = timedelta(seconds=2)
REFRESH_WAIT_SEC = 2

logger = logging.getLogger(__name__)


class CatalogueCache:
    """Serves from memory, and asks the database for its version once per CHECK_INTERVAL.

    While the database is down or slow, the last snapshot stays in service.
    """

    def __init__(self, database: Database, clock: Clock) -> None:
        self._database = database
        self._clock = clock
        self._snapshot: CatalogueSnapshot | None = None
        self._checked_at: datetime | None = None
        self._refresh_task: asyncio.Task[None] | None = None

    async def get_snapshot(self) -> CatalogueSnapshot:
        if self._snapshot is None or self._is_check_due():
            # Concurrent requests share one refresh.
            if self._refresh_task is None or self._refresh_task.done():
                self._refresh_task = asyncio.create_task(asyncio.to_thread(self._refresh_snapshot))
            timeout_sec = REFRESH_WAIT_SEC if self._snapshot else None
            completed_tasks, _ = await asyncio.wait([self._refresh_task], timeout=timeout_sec)
            for task in completed_tasks:
                task.result()
        if self._snapshot is None:
            raise ServiceUnavailableError("The catalogue cannot be read from the database.")
        return self._snapshot

    def expire_snapshot(self) -> None:
        self._checked_at = None

    def _is_check_due(self) -> bool:
        # The absolute difference covers a system clock that was set back.
        return (
            self._checked_at is None or abs(self._clock.now() - self._checked_at) >= CHECK_INTERVAL
        )

    def _refresh_snapshot(self) -> None:
        started_at = self._clock.now()
        try:
            with self._database() as session:
                if self._snapshot is None or read_version(session) != self._snapshot.version:
                    self._snapshot = load_snapshot(session)
            self._checked_at = started_at
        except SQLAlchemyError as error:
            logger.warning("Catalogue refresh failed: %s", type(error).__name__)
            self._checked_at = self._clock.now()
