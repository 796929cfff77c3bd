from datetime import timedelta

from hypothesis import given
from hypothesis import strategies as st

from dev.sample_records import build_progress, build_session
from tests.support import START_TIME
from tests.sync.support import format_offset
from windway.sync.merging import EditResolver, merge_record
from windway.sync.records import SyncLessonProgress, SyncSession

timestamps = st.integers(-5, 20).map(lambda offset: format_offset(milliseconds=offset))
sessions = st.builds(build_session, minutes=st.integers(1, 3), updatedAt=timestamps).map(
    SyncSession.model_validate
)
progress_records = st.builds(
    build_progress,
    watchedSec=st.integers(0, 3),
    positionSec=st.integers(0, 3),
    completed=st.booleans(),
    completedUpdatedAt=timestamps,
    updatedAt=timestamps,
).map(SyncLessonProgress.model_validate)
edit_histories = st.lists(sessions, min_size=1, max_size=12) | st.lists(
    progress_records, min_size=1, max_size=12
)


def merge_all(stored, edits, resolver):
    for edit in edits:
        stored = merge_record(stored, edit, resolver)
    return stored


@given(edits=edit_histories, delay_ms=st.integers(0, 30), data=st.data())
def test_replaying_pushes_in_any_order_changes_nothing(edits, delay_ms, data):
    resolver = EditResolver(START_TIME, [])
    stored = merge_all(None, edits, resolver)
    resolver.now += timedelta(milliseconds=delay_ms)

    assert merge_all(stored, data.draw(st.permutations(edits)), resolver) == stored


@given(edits=st.lists(sessions, min_size=1))
def test_edit_made_on_top_of_the_stored_version_wins(edits):
    resolver = EditResolver(START_TIME, [])
    stored = merge_all(None, edits, resolver)
    updated_at = stored.updated_at + timedelta(milliseconds=1)
    edit = stored.model_copy(update={"minutes": 600, "updated_at": updated_at})

    assert merge_record(stored, edit, resolver) == edit
