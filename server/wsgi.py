"""The production entry point of `flask`, gunicorn and Celery."""

from rangeseal.app import create_app

app = create_app()
celery_app = app.extensions["celery"]
