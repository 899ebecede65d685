"""Fills a small tmpfs that holds the data directory. Mounting one needs root."""

import subprocess
from contextlib import suppress

import pytest
import requests

from tests.support.processes import GunicornServer, run_flask
from tests.support.records import IMAGES_BY_HASH, create_image, seal_record


@pytest.fixture
def small_disk(tmp_path):
    directory = tmp_path / "disk"
    directory.mkdir()
    command = ["mount", "-t", "tmpfs", "-o", "size=8m", "tmpfs", directory]
    if subprocess.run(command, capture_output=True).returncode != 0:
        pytest.skip("This user cannot mount a tmpfs.")
    yield directory
    subprocess.run(["umount", "--lazy", directory], check=True)


def fill_disk(directory):
    filler_path = directory / "filler"
    with suppress(OSError):
        filler_path.write_bytes(bytes(16 * 1024 * 1024))
    return filler_path


def test_a_full_disk_refuses_uploads_and_loses_nothing(
    app, environment, company, small_disk, tmp_path
):
    if "DATABASE_URL" in environment:
        pytest.skip("PostgreSQL keeps its data on its own disk.")
    company.add_record()
    pending_record, pending_hash = company.build_record(), create_image()
    company.instructor.upload_files(pending_record)
    small_environment = {**environment, "RANGESEAL_DATA_DIR": str(small_disk)}
    app.test_cli_runner().invoke(args=["backup", str(tmp_path / "backup")])
    run_flask(small_environment, "restore", tmp_path / "backup").check_returncode()

    with GunicornServer(small_environment) as server, requests.Session() as phone:
        phone.headers["Authorization"] = f"Bearer {company.instructor.token}"
        file_url = f"{server.url}/files/{pending_hash}"

        def upload_pending_items():
            return (
                phone.put(file_url, IMAGES_BY_HASH[pending_hash]).status_code,
                phone.post(f"{server.url}/sessions", json=seal_record(pending_record)).status_code,
            )

        filler_path = fill_disk(small_disk)
        assert upload_pending_items() == (507, 507)
        assert phone.get(file_url).status_code == 404
        filler_path.unlink()
        assert upload_pending_items() == (200, 201)

    assert run_flask(small_environment, "verify").stdout == "All 2 records are intact.\n"
