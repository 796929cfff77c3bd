"""Expiring signed URLs for videos."""

import hmac
from datetime import timedelta
from http import HTTPStatus

from windway.catalogue.schemas import LessonStream
from windway.catalogue.snapshot import LessonVideo
from windway.context import Context
from windway.errors import ApiError
from windway.signing import derive_key

VIDEO_PATH = "/media/videos/{key}"
PAUSE_ALLOWANCE = timedelta(hours=2)
SLOWEST_PLAYBACK_RATE = 0.5


class InvalidSignatureError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = "invalid_signature"
    default_message = "The URL's signature is missing, invalid or expired; request a new stream."


def create_stream(context: Context, video: LessonVideo) -> LessonStream:
    # Players request ranges throughout playback, so the URL must outlast a slow, paused viewing.
    lifetime = timedelta(seconds=video.duration_sec / SLOWEST_PLAYBACK_RATE) + PAUSE_ALLOWANCE
    expires_at = (context.services.clock.now() + lifetime).replace(microsecond=0)
    expires = str(int(expires_at.timestamp()))
    signature = _compute_signature(context, video.key, expires)
    url = f"{VIDEO_PATH.format(key=video.key)}?expires={expires}&signature={signature}"
    return LessonStream(url=url, expires_at=expires_at)


def verify_signature(context: Context, video_key: str, expires: str, signature: str) -> None:
    expected_signature = _compute_signature(context, video_key, expires)
    if not hmac.compare_digest(signature.encode(), expected_signature.encode()):
        raise InvalidSignatureError
    if context.services.clock.now().timestamp() >= int(expires):
        raise InvalidSignatureError


def _compute_signature(context: Context, video_key: str, expires: str) -> str:
    signing_key = derive_key(context.settings, "media-url")
    return hmac.digest(signing_key, f"{video_key}:{expires}".encode(), "sha256").hex()
