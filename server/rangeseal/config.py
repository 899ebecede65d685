"""Settings, read from environment variables. docs/deployment.md describes each one."""

from collections.abc import Mapping
from datetime import timedelta
from pathlib import Path

from flask import current_app
from sqlalchemy import URL, make_url

MIN_SECRET_KEY_LENGTH = 32
MAX_JSON_BODY_BYTES = 2 * 1024 * 1024
SERVER_DIRECTORY = Path(__file__).resolve().parent.parent


class ConfigError(Exception):
    """An environment variable is missing or invalid."""


def load_config(environment: Mapping[str, str]) -> dict[str, object]:
    secret_key = environment.get("SECRET_KEY", "")
    if len(secret_key) < MIN_SECRET_KEY_LENGTH:
        raise ConfigError(
            f"SECRET_KEY must be set to at least {MIN_SECRET_KEY_LENGTH} characters. "
            "Generate one with `openssl rand -hex 32`."
        )
    public_url = environment.get("PUBLIC_URL", "").rstrip("/")
    if not public_url.startswith(("https://", "http://")):
        raise ConfigError(
            "PUBLIC_URL must be set to the address that users reach, such as "
            "https://rangeseal.example.com."
        )
    data_directory = Path(
        environment.get("RANGESEAL_DATA_DIR", SERVER_DIRECTORY / "instance")
    ).resolve()
    redis_url = environment.get("REDIS_URL")
    return {
        "SECRET_KEY": secret_key,
        "DATA_DIRECTORY": data_directory,
        "PUBLIC_URL": public_url,
        "TRUSTED_PROXY_COUNT": int(environment.get("TRUSTED_PROXY_COUNT", "0")),
        "MAX_CONTENT_LENGTH": MAX_JSON_BODY_BYTES,
        "SQLALCHEMY_DATABASE_URI": _build_database_url(environment, data_directory),
        # Bound parameters hold personal data, which must stay out of the logs.
        "SQLALCHEMY_ENGINE_OPTIONS": {"hide_parameters": True, "pool_size": 20},
        "JWT_ACCESS_TOKEN_EXPIRES": timedelta(minutes=30),
        "JWT_COOKIE_SAMESITE": "Strict",
        "JWT_COOKIE_SECURE": public_url.startswith("https://"),
        "JWT_REFRESH_COOKIE_PATH": "/auth/console",
        "CONSOLE_DIRECTORY": Path(
            environment.get("CONSOLE_DIRECTORY", SERVER_DIRECTORY.parent / "console" / "dist")
        ).resolve(),
        "CELERY_BROKER_URL": environment.get(
            "CELERY_BROKER_URL", f"sqla+sqlite:///{data_directory / 'broker.sqlite3'}"
        ),
        "SOCKETIO_MESSAGE_QUEUE": redis_url,
        "RATELIMIT_STORAGE_URI": redis_url or "memory://",
        "MAIL_SERVER": environment.get("MAIL_SERVER", "localhost"),
        "MAIL_PORT": int(environment.get("MAIL_PORT", "25")),
        "MAIL_USE_TLS": environment.get("MAIL_USE_TLS") == "true",
        "MAIL_USE_SSL": environment.get("MAIL_USE_SSL") == "true",
        "MAIL_USERNAME": environment.get("MAIL_USERNAME"),
        "MAIL_PASSWORD": environment.get("MAIL_PASSWORD"),
        "MAIL_DEFAULT_SENDER": environment.get("MAIL_DEFAULT_SENDER", "rangeseal@localhost"),
        "API_TITLE": "RangeSeal",
        "API_VERSION": "1",
        "OPENAPI_VERSION": "3.1.0",
    }


def get_data_directory() -> Path:
    data_directory: Path = current_app.config["DATA_DIRECTORY"]
    return data_directory


def _build_database_url(environment: Mapping[str, str], data_directory: Path) -> URL:
    if "DATABASE_URL" not in environment:
        return URL.create("sqlite", database=str(data_directory / "rangeseal.sqlite3"))
    url = make_url(environment["DATABASE_URL"])
    # Hosting providers spell the scheme `postgres`, which SQLAlchemy does not know.
    return url.set(drivername="postgresql+psycopg") if url.drivername == "postgres" else url
