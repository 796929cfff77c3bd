"""HTTP client of the server's publishing routes."""

from typing import IO, Any

import httpx
from pydantic import ValidationError

from windway.catalogue.media.keys import is_video_key
from windway.catalogue.publishing.editor_route import EDITOR_KEY_HEADER
from windway.catalogue.schemas import CatalogueChanges, Publication, PublicationPlan
from windway.errors import ErrorBody, ErrorDetail

# The server hashes and probes a video before it answers an upload.
TIMEOUT = httpx.Timeout(300, connect=10)


class PublishingError(Exception):
    def __init__(self, message: str, details: list[ErrorDetail] | None = None) -> None:
        super().__init__(message)
        self.details = details or []


class PublishingClient:
    def __init__(self, server_url: str, editor_key: str) -> None:
        self._http = httpx.Client(
            base_url=server_url, headers={EDITOR_KEY_HEADER: editor_key}, timeout=TIMEOUT
        )

    def close(self) -> None:
        self._http.close()

    def plan_publication(self, publication: Publication) -> PublicationPlan:
        response = self._send_request("POST", "/publishing/plan", json=publication.model_dump())
        try:
            return PublicationPlan.model_validate_json(response.content)
        except ValidationError as error:
            raise PublishingError(f"{self._http.base_url} is not a Windway server.") from error

    def upload_file(self, key: str, file: IO[bytes]) -> None:
        collection = "videos" if is_video_key(key) else "thumbnails"
        self._send_request("PUT", f"/publishing/{collection}/{key}", files={"file": (key, file)})

    def publish_catalogue(self, publication: Publication) -> CatalogueChanges:
        response = self._send_request("PUT", "/publishing/catalogue", json=publication.model_dump())
        return CatalogueChanges.model_validate_json(response.content)

    def _send_request(self, method: str, path: str, **options: Any) -> httpx.Response:
        try:
            response = self._http.request(method, path, **options)
        except httpx.HTTPError as error:
            reason = str(error) or type(error).__name__
            raise PublishingError(f"No answer from {self._http.base_url}: {reason}") from error
        if response.is_success:
            return response
        try:
            body = ErrorBody.model_validate_json(response.content)
        except ValidationError as error:
            raise PublishingError(
                f"{response.url} answered {response.status_code} {response.reason_phrase}; "
                "check --server, and the body size limit of any proxy."
            ) from error
        raise PublishingError(f"The server refused the request: {body.message}", body.details)
