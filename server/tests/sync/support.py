from datetime import timedelta

from tests.support import START_TIME
from windway.schemas import format_timestamp

NO_CHANGES = {"profile": None, "sessions": [], "attempts": [], "lessonProgress": []}


def format_offset(**duration):
    """Return the timestamp that lies `duration` after the initial time of the server's clock."""
    return format_timestamp(START_TIME + timedelta(**duration))


class SyncDevice:
    def __init__(self, client, player):
        self.client = client
        self.player = player

    def push(self, **body):
        response = self.client.post("/sync", json=body, headers=self.player.headers)
        assert response.status_code == 200, response.text
        return response.json()

    def pull(self, **query):
        response = self.client.get("/sync", params=query, headers=self.player.headers)
        assert response.status_code == 200, response.text
        return response.json()

    def pull_single(self, collection):
        (record,) = self.pull()["changes"][collection]
        return record
