"""Limits on published media. docs/publishing.md lists them for content editors."""

MEBIBYTE = 1024**2

MAX_VIDEO_BYTES = 2048 * MEBIBYTE
MAX_VIDEO_SIDES_PX = (1920, 1080)
MAX_FRAME_RATE = 60
MAX_DURATION_SEC = 2 * 60 * 60

MAX_THUMBNAIL_BYTES = 2 * MEBIBYTE
MAX_THUMBNAIL_SIDE_PX = 4096


def format_size(size_bytes: int) -> str:
    return f"{size_bytes / MEBIBYTE:,.1f} MiB"
