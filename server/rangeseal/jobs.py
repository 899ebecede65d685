"""The Celery application and its schedule."""

from celery import Celery, Task
from flask import Flask

TASK_MODULES: list[str] = []

BEAT_SCHEDULE: dict[str, dict[str, object]] = {}


def create_celery_app(app: Flask) -> Celery:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: object, **kwargs: object) -> object:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery_app: Celery = Celery(app.name, task_cls=AppContextTask, include=TASK_MODULES)
    celery_app.conf.update(
        broker_url=app.config["CELERY_BROKER_URL"],
        task_ignore_result=True,
        # A request that enqueues a task must not wait for a broker that is down.
        task_publish_retry=False,
        beat_schedule=BEAT_SCHEDULE,
        beat_schedule_filename=str(app.config["DATA_DIRECTORY"] / "beat-schedule"),
    )
    celery_app.set_default()
    return celery_app
