"""Reduced copies of stored images, made on first use."""

from pathlib import Path
from typing import Literal

from PIL import Image, ImageOps

from rangeseal.api.errors import ApiError
from rangeseal.config import get_data_directory
from rangeseal.files.store import get_file_path, move_into_place, reserve_staging_path

ThumbnailSize = Literal["small", "large"]

_MAX_SIDE_PX: dict[ThumbnailSize, int] = {"small": 128, "large": 1024}


def ensure_thumbnail(company_id: str, sha256: str, size: ThumbnailSize) -> Path:
    """Return the path of an upright JPEG on white."""
    path = _get_thumbnail_path(company_id, sha256, size)
    if not path.exists():
        thumbnail = _reduce_image(get_file_path(company_id, sha256), _MAX_SIDE_PX[size])
        with reserve_staging_path() as staging_path:
            thumbnail.save(staging_path, "JPEG", quality=82)
            move_into_place(staging_path, path)
    return path


def delete_thumbnails(company_id: str, sha256: str) -> None:
    for size in _MAX_SIDE_PX:
        _get_thumbnail_path(company_id, sha256, size).unlink(missing_ok=True)


def _get_thumbnail_path(company_id: str, sha256: str, size: ThumbnailSize) -> Path:
    return get_data_directory() / "thumbnails" / company_id / sha256[:2] / f"{sha256}-{size}"


def _reduce_image(path: Path, max_side_px: int) -> Image.Image:
    try:
        with Image.open(path, formats=["JPEG", "PNG"]) as image:
            image.thumbnail((max_side_px, max_side_px))
            upright = ImageOps.exif_transpose(image).convert("RGBA")
    except (OSError, SyntaxError, ValueError, Image.DecompressionBombError) as error:
        raise ApiError(422, "image_unreadable", "This image cannot be displayed.") from error
    return Image.alpha_composite(Image.new("RGBA", upright.size, "white"), upright).convert("RGB")
