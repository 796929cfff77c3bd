from pathlib import Path

import av
from PIL import Image

from windway.catalogue.media.probe import InvalidMediaError, open_video

THUMBNAIL_BOUNDS_PX = (640, 640)
JPEG_QUALITY = 85
# Late enough to be past a fade from black.
FRAME_POSITION_FRACTION = 0.1


def extract_thumbnail(video_path: Path, output_path: Path) -> None:
    """Write an early frame of a probed video to `output_path` as an upright JPEG."""
    try:
        image = _decode_frame(video_path)
    except av.FFmpegError as error:
        raise InvalidMediaError(f"has a damaged frame ({error.strerror})") from error
    image.thumbnail(THUMBNAIL_BOUNDS_PX)
    image.save(output_path, "JPEG", quality=JPEG_QUALITY)


def _decode_frame(video_path: Path) -> Image.Image:
    with open_video(video_path) as container:
        offset = int((container.duration or 0) * FRAME_POSITION_FRACTION)
        container.seek(offset)
        for frame in container.decode(video=0):
            if (frame.time or 0) >= offset / av.time_base:
                return frame.to_image().rotate(frame.rotation, expand=True)
    raise InvalidMediaError("has no frame for a thumbnail; supply an image at thumbPath")
