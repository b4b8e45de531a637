import mimetypes
import os

from starlette.responses import Response
from starlette.staticfiles import PathLike, StaticFiles
from starlette.types import Scope

# Some systems lack these entries, and iOS refuses to stream audio with a generic type.
mimetypes.add_type("audio/mp4", ".m4a")
mimetypes.add_type("image/webp", ".webp")


class ImmutableStaticFiles(StaticFiles):
    """Serves content-addressed files, which any cache may keep for ever."""

    def lookup_path(self, path: str) -> tuple[str, os.stat_result | None]:
        # `path` is already normalised. Names with a leading dot are staging directories.
        return ("", None) if path.startswith(".") else super().lookup_path(path)

    def file_response(
        self,
        full_path: PathLike,
        stat_result: os.stat_result,
        scope: Scope,
        status_code: int = 200,
    ) -> Response:
        response = super().file_response(full_path, stat_result, scope, status_code)
        response.headers["Cache-Control"] = "public, max-age=31536000, immutable"
        return response
