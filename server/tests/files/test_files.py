import hashlib
import io
import os
from datetime import timedelta

import pytest
import time_machine
from PIL import ExifTags, Image
from sqlalchemy import text

from rangeseal.clock import get_now
from rangeseal.database import db
from rangeseal.files.tasks import delete_unclaimed_uploads
from rangeseal.files.upload import MAX_FILE_SIZE_BYTES
from tests.support.records import IMAGES_BY_HASH, create_image
from tests.support.storage import get_stored_path

JPEG_SIGNATURE = b"\xff\xd8\xff"
SQLITE_SYNCHRONOUS_FULL = 2


def put_bytes(client, content):
    path = f"/files/{hashlib.sha256(content).hexdigest()}"
    # gunicorn sets this key, which changes how Werkzeug limits the body.
    return client.put(path, data=content, environ_overrides={"wsgi.input_terminated": True})


def put_new_image(client):
    return put_bytes(client, IMAGES_BY_HASH[create_image()]).json["sha256"]


def fetch_thumbnail(admin, image, image_format, **save_options):
    output = io.BytesIO()
    image.save(output, image_format, **save_options)
    sha256 = put_bytes(admin, output.getvalue()).json["sha256"]
    return Image.open(io.BytesIO(admin.get(f"/files/{sha256}/thumbnail").data))


def run_cleanup_after(day_count):
    with time_machine.travel(get_now() + timedelta(days=day_count)):
        delete_unclaimed_uploads()


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_an_uploaded_image_downloads_unchanged(instructor, image_format):
    sha256 = create_image(image_format)

    upload = put_bytes(instructor, IMAGES_BY_HASH[sha256])
    download = instructor.get(f"/files/{sha256}")

    assert (upload.status_code, upload.json) == (200, {"sha256": sha256})
    assert download.data == IMAGES_BY_HASH[sha256]
    assert download.mimetype == f"image/{image_format.lower()}"


def test_a_second_upload_answers_409_with_the_hash(instructor):
    sha256 = put_new_image(instructor)

    response = put_bytes(instructor, IMAGES_BY_HASH[sha256])

    assert (response.status_code, response.json["sha256"]) == (409, sha256)


def test_a_second_upload_repairs_a_damaged_file(company, instructor):
    sha256 = put_new_image(instructor)
    get_stored_path(company, sha256).write_bytes(b"damaged")

    put_bytes(instructor, IMAGES_BY_HASH[sha256])

    assert instructor.get(f"/files/{sha256}").data == IMAGES_BY_HASH[sha256]


def test_an_upload_leaves_later_commits_durable(app, environment, instructor):
    if "DATABASE_URL" in environment:
        pytest.skip("Only SQLite's fsync is turned off during an upload.")
    with app.app_context():
        db.engine.dispose()

    put_new_image(instructor)

    with app.app_context():
        assert db.session.scalar(text("PRAGMA synchronous")) == SQLITE_SYNCHRONOUS_FULL


def test_bytes_that_do_not_match_the_hash_are_not_stored(instructor):
    sha256 = create_image()

    response = instructor.put(f"/files/{sha256}", data=IMAGES_BY_HASH[sha256][:-1])

    assert (response.status_code, response.json["code"]) == (422, "hash_mismatch")
    assert instructor.get(f"/files/{sha256}").status_code == 404


@pytest.mark.parametrize("content", [b"", b"<svg/>", b"GIF89a"])
def test_only_jpeg_and_png_are_accepted(instructor, content):
    assert put_bytes(instructor, content).json["code"] == "unsupported_file_type"


def test_a_file_of_exactly_the_limit_is_accepted(instructor):
    assert put_bytes(instructor, JPEG_SIGNATURE.ljust(MAX_FILE_SIZE_BYTES)).status_code == 200


def test_a_file_over_the_limit_is_refused(instructor):
    assert put_bytes(instructor, JPEG_SIGNATURE.ljust(MAX_FILE_SIZE_BYTES + 1)).status_code == 413


def test_another_company_cannot_download_a_file(instructor, other_company):
    assert other_company.admin.get(f"/files/{put_new_image(instructor)}").status_code == 404


def test_an_upload_does_not_reveal_that_another_company_has_the_file(instructor, other_company):
    content = IMAGES_BY_HASH[put_new_image(instructor)]

    assert put_bytes(other_company.instructor, content).status_code == 200


def test_a_thumbnail_is_small_and_upright(admin):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    thumbnail = fetch_thumbnail(admin, Image.new("RGB", (800, 600)), "JPEG", exif=exif)

    assert thumbnail.size == (96, 128)


def test_a_transparent_image_gets_a_white_thumbnail(admin):
    thumbnail = fetch_thumbnail(admin, Image.new("RGBA", (8, 8)), "PNG")

    assert thumbnail.getpixel((0, 0)) == (255, 255, 255)


def test_an_undecodable_image_has_no_thumbnail(admin):
    sha256 = put_bytes(admin, JPEG_SIGNATURE + b"truncated").json["sha256"]

    assert admin.get(f"/files/{sha256}/thumbnail").json["code"] == "image_unreadable"


@pytest.mark.parametrize(("day_count", "is_kept"), [(29, True), (31, False)])
def test_an_unclaimed_upload_is_kept_for_30_days(company, instructor, day_count, is_kept):
    sha256 = put_new_image(instructor)

    run_cleanup_after(day_count)

    assert get_stored_path(company, sha256).exists() is is_kept


def test_cleanup_keeps_the_files_of_a_record(company, admin):
    record = company.add_record()

    run_cleanup_after(31)

    assert admin.post(f"/sessions/{record['id']}/verification").json["status"] == "intact"


def test_cleanup_deletes_what_a_crashed_upload_left(app, instructor):
    put_new_image(instructor)
    partial_path = app.config["DATA_DIRECTORY"] / "staging" / "partial"
    partial_path.write_bytes(JPEG_SIGNATURE)
    os.utime(partial_path, (0, 0))

    run_cleanup_after(0)

    assert not partial_path.exists()
