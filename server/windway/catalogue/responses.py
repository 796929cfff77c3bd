"""Conditional and compressed responses from an encoded catalogue."""

from http import HTTPStatus

from fastapi import Response

from windway.catalogue.snapshot import EncodedCatalogue


def create_catalogue_response(
    catalogue: EncodedCatalogue, if_none_match: str, accept_encoding: str
) -> Response:
    # The tag is weak because both encodings share it. `no-cache` means "revalidate first".
    headers = {
        "ETag": f"W/{catalogue.opaque_tag}",
        "Cache-Control": "no-cache",
        "Vary": "Accept-Encoding",
    }
    # A search for the quoted tag is a weak comparison with each validator in the list.
    if catalogue.opaque_tag in if_none_match or if_none_match.strip() == "*":
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
    if "gzip" in accept_encoding:
        headers["Content-Encoding"] = "gzip"
        return Response(catalogue.gzip_body, headers=headers, media_type="application/json")
    return Response(catalogue.json_body, headers=headers, media_type="application/json")
