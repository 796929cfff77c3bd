"""Delivery of stored files. FileResponse answers Range and HEAD requests."""

from fastapi import APIRouter
from fastapi.responses import FileResponse

from windway.catalogue.media.keys import ThumbnailKey, VideoKey, get_media_type
from windway.catalogue.media.signing import PAUSE_ALLOWANCE, VIDEO_PATH, verify_signature
from windway.catalogue.snapshot import THUMBNAIL_PATH
from windway.context import Context, ContextDep
from windway.errors import NotFoundError

THUMBNAIL_CACHE_CONTROL = "public, max-age=31536000, immutable"
VIDEO_CACHE_CONTROL = f"private, max-age={int(PAUSE_ALLOWANCE.total_seconds())}"

router = APIRouter(tags=["media"], default_response_class=FileResponse)


@router.head(THUMBNAIL_PATH, include_in_schema=False)
@router.get(THUMBNAIL_PATH, responses={200: {"content": {"image/*": {}}}})
def get_thumbnail(key: ThumbnailKey, context: ContextDep) -> FileResponse:
    return _create_file_response(context, key, THUMBNAIL_CACHE_CONTROL)


@router.head(VIDEO_PATH, include_in_schema=False)
@router.get(
    VIDEO_PATH,
    responses={
        200: {"content": {"video/mp4": {}}},
        206: {"content": {"video/mp4": {}}, "description": "The requested byte range."},
    },
)
def get_video(
    key: VideoKey, context: ContextDep, expires: str = "", signature: str = ""
) -> FileResponse:
    """Serve the URL that `getLessonStream` signed."""
    verify_signature(context, key, expires, signature)
    return _create_file_response(context, key, VIDEO_CACHE_CONTROL)


def _create_file_response(context: Context, key: str, cache_control: str) -> FileResponse:
    path = context.services.media_storage.find_file(key)
    if path is None:
        raise NotFoundError(f"No media file has the key {key}.")
    headers = {"Cache-Control": cache_control, "X-Content-Type-Options": "nosniff"}
    return FileResponse(path, headers=headers, media_type=get_media_type(key))
