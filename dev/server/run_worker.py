"""Runs the Celery worker and its scheduler on the development database."""

from dev_app import create_dev_app

if __name__ == "__main__":
    celery_app = create_dev_app().extensions["celery"]
    celery_app.worker_main(["--quiet", "worker", "--beat", "--pool=solo", "--loglevel=WARNING"])
