import io

from flask import Response, send_file


def build_download_response(content: bytes, file_name: str) -> Response:
    """Send `content` as an attachment that no cache keeps. `file_name` gives the media type."""
    response = send_file(
        io.BytesIO(content), as_attachment=True, download_name=file_name, conditional=False
    )
    response.headers["Cache-Control"] = "no-store"
    return response
