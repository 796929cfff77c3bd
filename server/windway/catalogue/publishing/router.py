from http import HTTPStatus

from fastapi import APIRouter, Security, UploadFile

from windway.body_limit import limit_body_size
from windway.catalogue.media.keys import ThumbnailKey, VideoKey
from windway.catalogue.media.limits import MAX_THUMBNAIL_BYTES, MAX_VIDEO_BYTES, MEBIBYTE
from windway.catalogue.media.probe import probe_thumbnail, probe_video
from windway.catalogue.publishing import service
from windway.catalogue.publishing.editor_route import EditorRoute, editor_key_scheme
from windway.catalogue.publishing.uploads import store_upload
from windway.catalogue.schemas import CatalogueChanges, Publication, PublicationPlan
from windway.context import ContextDep

MAX_PUBLICATION_BYTES = 32 * MEBIBYTE
MULTIPART_OVERHEAD_BYTES = 4096

router = APIRouter(
    prefix="/publishing",
    tags=["publishing"],
    route_class=EditorRoute,
    dependencies=[Security(editor_key_scheme)],
)


@router.post("/plan")
@limit_body_size(MAX_PUBLICATION_BYTES)
def plan_publication(publication: Publication, context: ContextDep) -> PublicationPlan:
    """Validate a publication and report its effect, without changing anything."""
    return service.plan_publication(context, publication)


@router.put("/videos/{key}", status_code=HTTPStatus.NO_CONTENT)
@limit_body_size(MAX_VIDEO_BYTES + MULTIPART_OVERHEAD_BYTES)
async def upload_video(key: VideoKey, file: UploadFile, context: ContextDep) -> None:
    await store_upload(context, key, file, probe_video)


@router.put("/thumbnails/{key}", status_code=HTTPStatus.NO_CONTENT)
@limit_body_size(MAX_THUMBNAIL_BYTES + MULTIPART_OVERHEAD_BYTES)
async def upload_thumbnail(key: ThumbnailKey, file: UploadFile, context: ContextDep) -> None:
    await store_upload(context, key, file, probe_thumbnail)


@router.put("/catalogue")
@limit_body_size(MAX_PUBLICATION_BYTES)
def publish_catalogue(publication: Publication, context: ContextDep) -> CatalogueChanges:
    """Replace the lessons of each instrument in the publication, in one transaction."""
    return service.publish_lessons(context, publication)
