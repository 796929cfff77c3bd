"""Conditional and compressed responses from an encoded catalogue."""

from http import HTTPStatus

from fastapi import Response
from fastapi.datastructures import Headers

from windway.catalogue.snapshot import EncodedCatalogue


def create_catalogue_response(catalogue: EncodedCatalogue, request_headers: Headers) -> Response:
    # The tag is weak because both encodings share it. `no-cache` means "revalidate first".
    headers = {
        "ETag": f"W/{catalogue.opaque_tag}",
        "Cache-Control": "no-cache",
        "Vary": "Accept-Encoding",
    }
    if_none_match = ",".join(request_headers.getlist("if-none-match"))
    # A search for the quoted tag is a weak comparison with each validator in the list.
    if catalogue.opaque_tag in if_none_match or if_none_match.strip() == "*":
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
    if "gzip" in request_headers.get("accept-encoding", ""):
        headers["Content-Encoding"] = "gzip"
        return Response(catalogue.gzip_body, headers=headers, media_type="application/json")
    return Response(catalogue.json_body, headers=headers, media_type="application/json")
