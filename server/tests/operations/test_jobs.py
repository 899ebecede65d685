import sqlite3
from contextlib import closing

from kombu import Connection

from rangeseal.broker import delete_delivered_messages
from rangeseal.jobs import BEAT_SCHEDULE


def test_every_scheduled_task_is_registered(app):
    celery_app = app.extensions["celery"]
    celery_app.loader.import_default_modules()

    assert {entry["task"] for entry in BEAT_SCHEDULE.values()} <= set(celery_app.tasks)


def test_broker_upkeep_keeps_only_undelivered_messages(app):
    with Connection(app.config["CELERY_BROKER_URL"]) as broker, broker.SimpleQueue("test") as queue:
        queue.put("delivered")
        queue.put("waiting")
        queue.get_nowait().ack()

    delete_delivered_messages()

    with closing(sqlite3.connect(app.config["DATA_DIRECTORY"] / "broker.sqlite3")) as database:
        assert database.execute("SELECT visible FROM kombu_message").fetchall() == [(1,)]
