"""Tracks when each instructor's phone last reached the server."""

from datetime import timedelta

from rangeseal.clock import get_now
from rangeseal.users.models import User

_RESOLUTION = timedelta(minutes=1)


def update_last_sync(user: User) -> None:
    """Set `last_synced_at`, at most once a minute to spare a write on most requests."""
    now = get_now()
    if user.last_synced_at is None or now - user.last_synced_at > _RESOLUTION:
        user.last_synced_at = now
