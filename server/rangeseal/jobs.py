"""The Celery application and its schedule."""

import logging
from concurrent.futures import Executor, ThreadPoolExecutor

from celery import Celery, Task
from celery.schedules import crontab
from flask import Flask, current_app

TASK_MODULES = [
    "rangeseal.broker",
    "rangeseal.deletion_requests.tasks",
    "rangeseal.digest.tasks",
    "rangeseal.files.tasks",
    "rangeseal.mail.tasks",
    "rangeseal.sessions.tasks",
]

# Times are UTC; 07:00 is night across the United States.
BEAT_SCHEDULE = {
    "delete-unclaimed-uploads": {
        "task": "rangeseal.files.tasks.delete_unclaimed_uploads",
        "schedule": crontab(hour=7, minute=0),
    },
    "delete-delivered-messages": {
        "task": "rangeseal.broker.delete_delivered_messages",
        "schedule": crontab(hour=7, minute=15),
    },
    "check-integrity": {
        "task": "rangeseal.sessions.tasks.check_integrity",
        "schedule": crontab(hour=7, minute=30),
    },
    "send-queued-mail": {
        "task": "rangeseal.mail.tasks.send_queued_mail",
        "schedule": crontab(minute="*/5"),
    },
    "run-scheduled-erasures": {
        "task": "rangeseal.deletion_requests.tasks.run_scheduled_erasures",
        "schedule": crontab(minute=15),
    },
    "compact-after-erasures": {
        "task": "rangeseal.deletion_requests.tasks.compact_after_erasures",
        "schedule": crontab(hour=9, minute=30),
    },
    "queue-weekly-digests": {
        "task": "rangeseal.digest.tasks.queue_weekly_digests",
        "schedule": crontab(minute=0),
    },
}

logger = logging.getLogger(__name__)


def create_celery_app(app: Flask) -> Celery:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: object, **kwargs: object) -> object:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery_app: Celery = Celery(app.name, task_cls=AppContextTask, include=TASK_MODULES)
    celery_app.conf.update(
        broker_url=app.config["CELERY_BROKER_URL"],
        task_ignore_result=True,
        task_publish_retry=False,
        beat_schedule=BEAT_SCHEDULE,
        beat_schedule_filename=str(app.config["DATA_DIRECTORY"] / "beat-schedule"),
    )
    celery_app.set_default()
    app.extensions["task_publisher"] = ThreadPoolExecutor(1, "task-publisher")
    return celery_app


def start_task(task: "Task[[], None]") -> None:
    """Run a scheduled `task` ahead of its schedule, without making the request wait for the broker.

    The task finds its work in the database, so a failure to publish it only delays that work.
    """

    def publish_task() -> None:
        try:
            task.delay()
        except Exception:
            logger.exception("Could not publish %s; it will run on its schedule.", task.name)

    publisher: Executor = current_app.extensions["task_publisher"]
    publisher.submit(publish_task)
