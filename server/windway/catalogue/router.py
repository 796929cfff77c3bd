from fastapi import APIRouter, Request, Response

from windway.accounts.dependencies import BearerCredentials, find_caller
from windway.catalogue.media.signing import create_stream
from windway.catalogue.responses import create_catalogue_response
from windway.catalogue.schemas import Catalogue, LessonStream
from windway.context import ContextDep, get_context
from windway.errors import NotFoundError, PremiumRequiredError
from windway.music.types import Instrument

router = APIRouter(tags=["catalogue"])


@router.get(
    "/catalogue",
    response_model=Catalogue,
    responses={304: {"description": "If-None-Match has the current ETag."}},
    openapi_extra={
        "parameters": [{"name": "if-none-match", "in": "header", "schema": {"type": "string"}}]
    },
)
async def get_catalogue(request: Request, instrument: Instrument | None = None) -> Response:
    """List the lessons of `instrument`, or of every instrument. It needs no token."""
    # Every app launch calls this route, and each injected parameter lowers its request rate.
    context = await get_context(request)
    snapshot = await context.catalogue_cache.get_snapshot()
    return create_catalogue_response(snapshot.catalogues[instrument], request.headers)


@router.get("/lessons/{lesson_id}/stream")
async def get_lesson_stream(
    lesson_id: str, context: ContextDep, credentials: BearerCredentials
) -> LessonStream:
    """Sign a video URL. A free lesson needs no token; any other needs a premium account."""
    snapshot = await context.catalogue_cache.get_snapshot()
    video = snapshot.videos_by_lesson_id.get(lesson_id)
    if video is None:
        raise NotFoundError("No published lesson has this id.")
    if not video.is_free:
        caller = await find_caller(context, credentials)
        if caller is None or not caller.is_premium:
            raise PremiumRequiredError
    return create_stream(context, video)
