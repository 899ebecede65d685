"""Upkeep of the default Celery broker."""

from celery import shared_task
from flask import current_app
from sqlalchemy import NullPool, create_engine, text

_DATABASE_BROKER_PREFIX = "sqla+"


@shared_task
def delete_delivered_messages() -> None:
    """Kombu's database transport only hides a delivered message, and never deletes it."""
    broker_url: str = current_app.config["CELERY_BROKER_URL"]
    if broker_url.startswith(_DATABASE_BROKER_PREFIX):
        engine = create_engine(broker_url.removeprefix(_DATABASE_BROKER_PREFIX), poolclass=NullPool)
        with engine.begin() as connection:
            connection.execute(text("DELETE FROM kombu_message WHERE NOT visible"))
