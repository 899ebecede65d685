"""Kills gunicorn in the middle of uploads, and checks everything that it had acknowledged."""

import hashlib
import os
import signal
from concurrent.futures import FIRST_COMPLETED, ThreadPoolExecutor, wait
from contextlib import suppress
from dataclasses import dataclass, field

import requests

from tests.support.processes import GunicornServer
from tests.support.records import IMAGES_BY_HASH, create_image, list_file_hashes, seal_record

KILL_COUNT = 20
PHONE_COUNT = 4


@dataclass
class UploadLog:
    attempted_hashes: set = field(default_factory=set)
    acknowledged_hashes: set = field(default_factory=set)
    acknowledged_record_ids: set = field(default_factory=set)


def upload_record(url, token, record, log):
    with requests.Session() as phone:
        phone.headers["Authorization"] = f"Bearer {token}"
        for sha256 in list_file_hashes(record):
            log.attempted_hashes.add(sha256)
            phone.put(f"{url}/files/{sha256}", IMAGES_BY_HASH[sha256]).raise_for_status()
            log.acknowledged_hashes.add(sha256)
        phone.post(f"{url}/sessions", json=seal_record(record)).raise_for_status()
        log.acknowledged_record_ids.add(record["id"])


def kill_during_uploads(server, token, records, log):
    """Kill the serving process once the first of `records` is stored and the rest are under way."""
    worker_pid = server.get_worker_pid()
    with ThreadPoolExecutor(len(records)) as executor:
        uploads = [
            executor.submit(upload_record, server.url, token, record, log) for record in records
        ]
        wait(uploads, return_when=FIRST_COMPLETED)
        os.kill(worker_pid, signal.SIGKILL)
    server.wait_until_replaced(worker_pid)
    for upload in uploads:
        with suppress(requests.ConnectionError, requests.exceptions.ChunkedEncodingError):
            upload.result()


def test_sigkill_loses_nothing_acknowledged_and_serves_no_partial_file(
    environment, company, admin, instructor
):
    guard, course = company.add_guard(), company.add_course()
    log = UploadLog()

    def build_record():
        record = company.build_record(guard, course)
        record["targetImages"][0]["rawHash"] = create_image(size=(600, 600))
        return record

    # With the application preloaded, the master replaces a killed worker at once.
    with GunicornServer(environment, "--preload") as server:
        for _ in range(KILL_COUNT):
            records = [build_record() for _ in range(PHONE_COUNT)]
            kill_during_uploads(server, instructor.token, records, log)

    downloads = {
        sha256: admin.get(f"/files/{sha256}", buffered=True) for sha256 in log.attempted_hashes
    }
    served = {sha256: reply.data for sha256, reply in downloads.items() if reply.status_code == 200}
    assert log.acknowledged_hashes <= set(served)
    assert all(hashlib.sha256(content).hexdigest() == sha256 for sha256, content in served.items())
    assert KILL_COUNT <= len(log.acknowledged_record_ids) < KILL_COUNT * PHONE_COUNT
    for record_id in log.acknowledged_record_ids:
        assert admin.post(f"/sessions/{record_id}/verification").json["status"] == "intact"
