"""Serves the built console. These routes are not part of the API description."""

import secrets
from pathlib import Path

from flask import Blueprint, Response, current_app, redirect, send_from_directory
from werkzeug.exceptions import NotFound
from werkzeug.wrappers import Response as BaseResponse

# Vite writes this into index.html; see console/vite.config.ts.
NONCE_PLACEHOLDER = "CSP_NONCE_PLACEHOLDER"
ASSET_MAX_AGE_SEC = 365 * 24 * 60 * 60

# The nonce admits the <style> elements that Mantine creates. Images arrive as blobs, because they
# are fetched with the access token.
_PAGE_POLICY = (
    "default-src 'none'; script-src 'self'; style-src 'self' 'nonce-{nonce}'; "
    "img-src 'self' blob:; font-src 'self'; connect-src 'self'; "
    "base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
)

blueprint = Blueprint("console", __name__)


@blueprint.get("/")
def redirect_to_console() -> BaseResponse:
    return redirect("/console/")


@blueprint.get("/console/assets/<path:file_name>")
def get_asset(file_name: str) -> Response:
    """An asset's name holds a hash of its content, so it can be cached for good."""
    directory = _get_build_directory() / "assets"
    return send_from_directory(directory, file_name, max_age=ASSET_MAX_AGE_SEC)


@blueprint.get("/console/")
@blueprint.get("/console/<path:_route>")
def get_page(_route: str = "") -> Response:
    """Serve index.html for every path; the console's router picks the page."""
    try:
        html = (_get_build_directory() / "index.html").read_text(encoding="utf-8")
    except FileNotFoundError as error:
        current_app.logger.error("The console is not built. Run `npm run build -w console`.")
        raise NotFound from error
    nonce = secrets.token_urlsafe(16)
    return Response(
        html.replace(NONCE_PLACEHOLDER, nonce),
        headers={
            "Content-Security-Policy": _PAGE_POLICY.format(nonce=nonce),
            "Cache-Control": "no-store",
            "Cross-Origin-Opener-Policy": "same-origin",
            "Referrer-Policy": "same-origin",
        },
    )


@blueprint.after_request
def forbid_content_sniffing(response: Response) -> Response:
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response


def _get_build_directory() -> Path:
    directory: Path = current_app.config["CONSOLE_DIRECTORY"]
    return directory
