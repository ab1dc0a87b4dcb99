"""Style sheets, scripts, the mark and the font. They hold no school data, so browsers may cache them."""

import fontpkg  # type: ignore[import-untyped]
from fastapi import FastAPI, Response
from fastapi.responses import FileResponse
from fastapi.staticfiles import StaticFiles
from starlette.types import Scope


class RevalidatedStaticFiles(StaticFiles):
    """Makes browsers revalidate their copy, so that an upgrade takes effect at once."""

    async def get_response(self, path: str, scope: Scope) -> Response:
        response = await super().get_response(path, scope)
        response.headers["Cache-Control"] = "no-cache"
        return response


def add_static_files(app: FastAPI) -> None:
    @app.get("/static/inter.ttf")
    def get_font() -> Response:
        return FileResponse(fontpkg.path("Inter"), media_type="font/ttf", headers={"Cache-Control": "max-age=2592000"})

    app.mount("/static", RevalidatedStaticFiles(packages=[("pultino.admin", "static")]))
