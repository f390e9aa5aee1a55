"""Large JSON responses that are serialised and compressed once, and revalidated by ETag."""

import gzip
import hashlib
from typing import Any

from fastapi import Request, Response

NOT_MODIFIED_RESPONSES: dict[int | str, dict[str, Any]] = {
    304: {"description": "`If-None-Match` holds the current ETag."}
}


class CachedJson:
    def __init__(self, body: bytes) -> None:
        self._body = body
        self._gzip_body = gzip.compress(body)
        self._entity_tag = f'"{hashlib.sha256(body).hexdigest()[:32]}"'

    def build_response(self, request: Request) -> Response:
        headers = {
            # The tag is weak because both encodings share it.
            "ETag": f"W/{self._entity_tag}",
            "Cache-Control": "private, no-cache",
            "Vary": "Accept-Encoding",
        }
        if self._entity_tag in request.headers.get("If-None-Match", ""):
            return Response(status_code=304, headers=headers)
        if "gzip" in request.headers.get("Accept-Encoding", ""):
            headers["Content-Encoding"] = "gzip"
            return Response(self._gzip_body, headers=headers, media_type="application/json")
        return Response(self._body, headers=headers, media_type="application/json")
