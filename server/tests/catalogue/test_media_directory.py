import unicodedata

import pytest

from windway.catalogue.publisher.media_directory import MediaDirectory, MediaPathError


@pytest.fixture
def root(tmp_path):
    (tmp_path / "media/Flute").mkdir(parents=True)
    (tmp_path / "outside.mp4").touch()
    return tmp_path / "media"


@pytest.mark.parametrize(
    "media_path", ["Flute/Bourrée.mp4", "flute/BOURRÉE.MP4", "./flute//bourree.mp4"]
)
def test_case_and_accents_make_no_difference(root, media_path):
    path = root / "Flute" / unicodedata.normalize("NFD", "Bourrée.mp4")
    path.touch()

    assert MediaDirectory(root).resolve_file(media_path).samefile(path)


@pytest.mark.parametrize(
    "media_path", ["../outside.mp4", "Flute/../../outside.mp4", "/outside.mp4", "C:/outside.mp4"]
)
def test_path_outside_the_directory_is_refused(root, media_path):
    with pytest.raises(MediaPathError, match="outside the media directory"):
        MediaDirectory(root).resolve_file(media_path)


@pytest.mark.parametrize(
    ("target", "media_path"), [("../outside.mp4", "link"), ("..", "link/outside.mp4")]
)
def test_symlink_out_of_the_directory_is_refused(root, target, media_path):
    (root / "link").symlink_to(target)

    with pytest.raises(MediaPathError, match="outside the media directory"):
        MediaDirectory(root).resolve_file(media_path)


def test_symlink_inside_the_directory_is_followed(root):
    (root / "take.mp4").touch()
    (root / "link.mp4").symlink_to("take.mp4")

    assert MediaDirectory(root).resolve_file("link.mp4").name == "take.mp4"


def test_symlink_loop_is_reported(root):
    (root / "loop.mp4").symlink_to("loop.mp4")

    with pytest.raises(MediaPathError, match="broken symbolic link"):
        MediaDirectory(root).resolve_file("loop.mp4")


def test_two_inexact_matches_are_ambiguous(root):
    (root / "étude.mp4").touch()
    (root / "ètude.mp4").touch()

    with pytest.raises(MediaPathError, match="ambiguous"):
        MediaDirectory(root).resolve_file("etude.mp4")


def test_exact_match_wins(root):
    (root / "étude.mp4").touch()
    (root / "etude.mp4").touch()

    assert MediaDirectory(root).resolve_file("etude.mp4").name == "etude.mp4"


def test_directory_is_not_a_file(root):
    with pytest.raises(MediaPathError, match="not a regular file"):
        MediaDirectory(root).resolve_file("Flute")
