"""The production entry point of `flask`, gunicorn and Celery."""

import gc

from rangeseal.app import create_app

app = create_app()
celery_app = app.extensions["celery"]

# A full collection then skips the libraries' objects, and no longer stalls a request.
gc.freeze()
