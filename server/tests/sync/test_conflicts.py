from sqlmodel import select

from dev.sample_records import build_attempt, build_profile, build_progress, build_session
from tests.sync.support import format_offset
from windway.sync.models import SyncRecord

EARLIER = format_offset(minutes=-10)
LATER = format_offset(minutes=-5)
NOW = format_offset()
FUTURE = format_offset(hours=1)


def test_later_edit_wins(phone, tablet):
    phone.push(sessions=[build_session(minutes=25, updatedAt=EARLIER)])
    tablet.push(sessions=[build_session(minutes=40, updatedAt=LATER)])

    assert phone.pull_single("sessions")["minutes"] == 40


def test_losing_push_returns_the_winner(phone, tablet):
    winner = build_session(minutes=40, updatedAt=LATER)
    tablet.push(sessions=[winner])

    result = phone.push(sessions=[build_session(minutes=25, updatedAt=EARLIER)])

    assert result["corrections"]["sessions"] == [winner]


def test_stored_version_wins_a_tie(phone, tablet):
    first = build_session(minutes=25, updatedAt=LATER)
    phone.push(sessions=[first])

    result = tablet.push(sessions=[build_session(minutes=40, updatedAt=LATER)])

    assert result["corrections"]["sessions"] == [first]


def test_future_timestamp_is_capped_at_server_time(phone):
    result = phone.push(sessions=[build_session(updatedAt=FUTURE)])

    assert result["corrections"]["sessions"] == [build_session(updatedAt=NOW)]


def test_repeated_push_from_a_fast_clock_changes_nothing(phone, clock):
    first_result = phone.push(sessions=[build_session(updatedAt=FUTURE)])
    clock.advance(minutes=1)

    result = phone.push(sessions=[build_session(updatedAt=FUTURE)])

    assert result == first_result | {"previousRevision": first_result["revision"]}


def test_repeated_push_from_a_fast_clock_does_not_beat_a_later_edit(phone, tablet, clock):
    repeated = build_session(minutes=25, updatedAt=FUTURE)
    phone.push(sessions=[repeated])
    clock.advance(minutes=1)
    tablet.push(sessions=[build_session(minutes=40, updatedAt=format_offset(minutes=1))])

    # The second repeat comes after the server's clock has passed the record's timestamp.
    for delay_min in (1, 120):
        clock.advance(minutes=delay_min)
        phone.push(sessions=[repeated])
        assert tablet.pull_single("sessions")["minutes"] == 40


def test_two_edits_from_a_fast_clock_in_one_millisecond_keep_their_order(phone):
    phone.push(sessions=[build_session(minutes=25, updatedAt=FUTURE)])
    phone.push(sessions=[build_session(minutes=40, updatedAt=format_offset(hours=1, seconds=1))])

    assert phone.pull_single("sessions")["minutes"] == 40


def test_tombstone_wins_over_a_later_stored_edit(phone, tablet):
    tombstone = {"id": "session-1", "deletedAt": EARLIER}
    phone.push(sessions=[build_session(updatedAt=LATER)])
    tablet.push(sessions=[tombstone])

    assert phone.pull_single("sessions") == tombstone


def test_edit_does_not_restore_a_deleted_record(phone, tablet):
    tombstone = {"id": "attempt-1", "deletedAt": EARLIER}
    tablet.push(attempts=[tombstone])

    result = phone.push(attempts=[build_attempt(updatedAt=LATER)])

    assert result["corrections"]["attempts"] == [tombstone]


def test_tombstone_drops_the_stored_content(phone, context):
    phone.push(sessions=[build_session(note="private")])
    phone.push(sessions=[build_session(note="private", deletedAt=LATER)])

    with context.database() as session:
        assert "private" not in session.exec(select(SyncRecord.payload)).one()


def test_edit_of_the_profile_is_kept(phone, tablet):
    phone.push(profile=build_profile())
    tablet.push(profile=build_profile(a4Hz=440, updatedAt=LATER))

    assert phone.pull()["changes"]["profile"]["a4Hz"] == 440


def test_existing_profile_wins_over_a_newer_one_set_up_as_a_guest(phone, tablet):
    phone.push(profile=build_profile())

    result = tablet.push(profile=build_profile(a4Hz=440, createdAt=LATER, updatedAt=LATER))

    assert result["corrections"]["profile"] == build_profile()


def test_watch_time_merges_by_maximum_and_position_by_time(phone, tablet):
    phone.push(lessonProgress=[build_progress(watchedSec=30, positionSec=30, updatedAt=LATER)])
    tablet.push(lessonProgress=[build_progress(watchedSec=90, positionSec=90, updatedAt=EARLIER)])

    expected = build_progress(watchedSec=90, positionSec=30, updatedAt=LATER)
    assert phone.pull_single("lessonProgress") == expected


def test_watching_on_another_device_does_not_undo_a_completion(phone, tablet):
    phone.push(lessonProgress=[build_progress(completed=True, completedUpdatedAt=EARLIER)])
    tablet.push(lessonProgress=[build_progress(updatedAt=LATER)])

    assert phone.pull_single("lessonProgress")["completed"] is True


def test_later_unmarking_undoes_a_completion(phone, tablet):
    phone.push(lessonProgress=[build_progress(completed=True, completedUpdatedAt=EARLIER)])
    tablet.push(lessonProgress=[build_progress(completed=False, completedUpdatedAt=LATER)])

    assert phone.pull_single("lessonProgress")["completed"] is False


def test_old_completion_from_a_fast_clock_does_not_return_with_new_watch_time(phone, tablet, clock):
    completion = {"completed": True, "completedUpdatedAt": FUTURE}
    phone.push(lessonProgress=[build_progress(**completion)])
    clock.advance(minutes=1)
    tablet.push(lessonProgress=[build_progress(completedUpdatedAt=format_offset(minutes=1))])
    clock.advance(minutes=1)

    phone.push(lessonProgress=[build_progress(**completion, watchedSec=99, updatedAt=FUTURE)])

    progress = tablet.pull_single("lessonProgress")
    assert (progress["completed"], progress["watchedSec"]) == (False, 99)
