"""Checks that a video or thumbnail is within the limits and plays on iOS and Android."""

from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path

import av
from av.container import InputContainer
from PIL import Image

from windway.catalogue.media.keys import VIDEO_EXTENSION, compute_key
from windway.catalogue.media.limits import (
    MAX_DURATION_SEC,
    MAX_FRAME_RATE,
    MAX_THUMBNAIL_BYTES,
    MAX_THUMBNAIL_SIDE_PX,
    MAX_VIDEO_BYTES,
    MAX_VIDEO_SIDES_PX,
    format_size,
)

_H264_PROFILES = ("Baseline", "Constrained Baseline", "Main", "High")
_PIXEL_FORMATS = ("yuv420p", "yuvj420p")
_AAC_PROFILES = ("LC", "HE-AAC", "HE-AACv2")
_MAX_AUDIO_CHANNEL_COUNT = 2
# Cameras write MPO, which is a JPEG with a preview image appended.
_THUMBNAIL_EXTENSIONS = {"JPEG": "jpg", "MPO": "jpg", "PNG": "png", "WEBP": "webp"}


class InvalidMediaError(Exception):
    """The message is a predicate: it completes a sentence that starts with the file's name."""


@dataclass(frozen=True)
class MediaInfo:
    key: str
    size_bytes: int
    duration_sec: int | None = None


def open_video(path: Path) -> InputContainer:
    # The fixed format stops FFmpeg from treating the file as a playlist of other files or URLs,
    # and the absolute path stops it from reading a name with a colon as a protocol.
    return av.open(str(path.absolute()), mode="r", format="mp4")


def probe_video(path: Path) -> MediaInfo:
    """Return the key, size and duration of a playable video, or raise InvalidMediaError."""
    size_bytes = _validate_size(path, MAX_VIDEO_BYTES)
    try:
        with open_video(path) as container:
            if defects := [*_find_video_defects(container), *_find_audio_defects(container)]:
                raise InvalidMediaError("; ".join(defects))
            duration_sec = _read_duration_sec(container)
            _validate_completeness(container, size_bytes)
    except av.FFmpegError as error:
        raise InvalidMediaError(f"is not a readable MP4 file ({error.strerror})") from error
    return MediaInfo(compute_key(path, VIDEO_EXTENSION), size_bytes, duration_sec)


def probe_thumbnail(path: Path) -> MediaInfo:
    """Return the key and size of a displayable image, or raise InvalidMediaError."""
    size_bytes = _validate_size(path, MAX_THUMBNAIL_BYTES)
    try:
        with Image.open(path, formats=["JPEG", "PNG", "WEBP"]) as image:
            if max(image.size) > MAX_THUMBNAIL_SIDE_PX:
                raise InvalidMediaError(
                    f"is {image.width}x{image.height}; "
                    f"the limit is {MAX_THUMBNAIL_SIDE_PX} pixels a side"
                )
            image.load()
            extension = _THUMBNAIL_EXTENSIONS[str(image.format)]
    except (OSError, SyntaxError, ValueError, Image.DecompressionBombError) as error:
        raise InvalidMediaError("is not a readable JPEG, PNG or WebP image") from error
    return MediaInfo(compute_key(path, extension), size_bytes)


def _validate_size(path: Path, max_bytes: int) -> int:
    size_bytes = path.stat().st_size
    if size_bytes == 0:
        raise InvalidMediaError("is empty")
    if size_bytes > max_bytes:
        raise InvalidMediaError(f"is {size_bytes:,} bytes; the limit is {format_size(max_bytes)}")
    return size_bytes


def _find_video_defects(container: InputContainer) -> Iterator[str]:
    if not container.streams.video:
        yield "has no video track"
        return
    stream = container.streams.video[0]
    codec = stream.cctx
    if codec is None or codec.name != "h264":
        name = codec.codec.canonical_name if codec else "unknown"
        yield f"has video codec {name}, but phones need H.264"
        return
    if codec.pix_fmt not in _PIXEL_FORMATS:
        yield f"has pixel format {codec.pix_fmt}, but phones need yuv420p (8-bit 4:2:0)"
    elif codec.profile not in _H264_PROFILES:
        yield f"has H.264 profile {codec.profile}, but phones need Baseline, Main or High"
    max_long_side, max_short_side = MAX_VIDEO_SIDES_PX
    short_side, long_side = sorted((codec.width, codec.height))
    if long_side > max_long_side or short_side > max_short_side:
        yield f"is {codec.width}x{codec.height}; the limit is {max_long_side}x{max_short_side}"
    frame_rate = round(float(stream.average_rate or 0))
    if frame_rate > MAX_FRAME_RATE:
        yield f"has {frame_rate} frames a second; the limit is {MAX_FRAME_RATE}"


def _find_audio_defects(container: InputContainer) -> Iterator[str]:
    if not container.streams.audio:
        yield "has no audio track"
        return
    codec = container.streams.audio[0].cctx
    if codec is None or codec.name != "aac":
        name = codec.codec.canonical_name if codec else "unknown"
        yield f"has audio codec {name}, but phones need AAC"
    elif codec.profile not in _AAC_PROFILES:
        yield f"has AAC profile {codec.profile}, but phones need AAC-LC or HE-AAC"
    elif codec.layout.nb_channels > _MAX_AUDIO_CHANNEL_COUNT:
        yield f"has {codec.layout.nb_channels} audio channels; use mono or stereo"


def _read_duration_sec(container: InputContainer) -> int:
    duration_sec = round((container.duration or 0) / av.time_base)
    if not 1 <= duration_sec <= MAX_DURATION_SEC:
        raise InvalidMediaError(f"lasts {duration_sec} s; the range is 1 to {MAX_DURATION_SEC} s")
    return duration_sec


def _validate_completeness(container: InputContainer, size_bytes: int) -> None:
    """Detect an interrupted copy, whose header still lists every frame."""
    for stream in (container.streams.video[0], container.streams.audio[0]):
        last_entry = stream.index_entries[-1] if len(stream.index_entries) else None
        if last_entry is None or last_entry.pos + last_entry.size > size_bytes:
            raise InvalidMediaError("is truncated; copy or export it again")
    if next(container.decode(video=0), None) is None:
        raise InvalidMediaError("has no decodable video frame")
