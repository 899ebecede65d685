"""Writes succeed, and their mail arrives later, when the mail server or the broker is down."""

from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from threading import Event

import pytest
import time_machine
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Sink
from kombu.exceptions import OperationalError

from rangeseal.clock import get_now
from rangeseal.mail.tasks import send_queued_mail
from tests.support.accounts import find_user, invite_user


@pytest.fixture
def start_mail_server(mail_port):
    controller = Controller(Sink(), hostname="127.0.0.1", port=mail_port, ready_timeout=60)
    yield controller.start
    controller.stop()


def run_delivery_job_after(**duration):
    with time_machine.travel(get_now() + timedelta(**duration)):
        send_queued_mail.delay()


def test_invitation_shows_as_unsent_while_the_mail_server_is_down(admin, mail_port):
    user = invite_user(admin)

    assert find_user(admin, user["id"])["invitation"]["isSent"] is False


def test_mail_is_sent_once_the_mail_server_is_back(admin, start_mail_server):
    user = invite_user(admin)

    start_mail_server()
    run_delivery_job_after(minutes=5)

    assert find_user(admin, user["id"])["invitation"]["isSent"] is True


def test_resend_after_an_outage_sends_only_the_new_link(admin, start_mail_server, sent_mails):
    user = invite_user(admin)

    start_mail_server()
    admin.post(f"/users/{user['id']}/invitation")
    run_delivery_job_after(minutes=5)

    assert len(sent_mails) == 1


def test_sent_mail_is_not_sent_again(admin, sent_mails):
    invite_user(admin)

    run_delivery_job_after(minutes=5)

    assert len(sent_mails) == 1


def test_mail_waits_for_the_schedule_when_the_broker_refuses(admin, sent_mails, monkeypatch):
    def refuse_connection():
        raise OperationalError("Connection refused")

    with monkeypatch.context() as patch:
        patch.setattr(send_queued_mail, "delay", refuse_connection)
        invite_user(admin)
    assert sent_mails == []

    run_delivery_job_after(minutes=5)

    assert len(sent_mails) == 1


def test_request_returns_while_the_broker_hangs(app, admin, monkeypatch):
    broker_reply = Event()
    monkeypatch.setattr(send_queued_mail, "delay", broker_reply.wait)

    with ThreadPoolExecutor(1) as publisher:
        monkeypatch.setitem(app.extensions, "task_publisher", publisher)
        user = invite_user(admin)
        broker_reply.set()

    assert user["status"] == "invited"
