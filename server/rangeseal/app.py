"""The application factory."""

import os
from collections.abc import Mapping

from flask import Flask
from flask_migrate import Migrate
from sqlalchemy import event
from werkzeug.middleware.proxy_fix import ProxyFix

from rangeseal.api.openapi import create_api
from rangeseal.backups.commands import backup_command, restore_command, verify_command
from rangeseal.blueprints import BLUEPRINTS
from rangeseal.companies.commands import create_company_command
from rangeseal.config import SERVER_DIRECTORY, load_config
from rangeseal.console.routes import blueprint as console_blueprint
from rangeseal.database import configure_sqlite_connection, db
from rangeseal.extensions import jwt, limiter, mail, socketio
from rangeseal.jobs import create_celery_app


def create_app(environment: Mapping[str, str] = os.environ) -> Flask:
    app = Flask("rangeseal", static_folder=None)
    app.config.update(load_config(environment))
    app.config["DATA_DIRECTORY"].mkdir(mode=0o700, parents=True, exist_ok=True)

    _init_database(app)
    jwt.init_app(app)
    limiter.init_app(app)
    mail.init_app(app)
    socketio.init_app(
        app, async_mode="threading", message_queue=app.config["SOCKETIO_MESSAGE_QUEUE"]
    )
    app.extensions["celery"] = create_celery_app(app)

    api = create_api(app)
    for blueprint in BLUEPRINTS:
        api.register_blueprint(blueprint)
    app.register_blueprint(console_blueprint)
    for command in (create_company_command, backup_command, restore_command, verify_command):
        app.cli.add_command(command)

    proxy_count = app.config["TRUSTED_PROXY_COUNT"]
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
    return app


def _init_database(app: Flask) -> None:
    db.init_app(app)
    Migrate(app, db, directory=str(SERVER_DIRECTORY / "migrations"))
    with app.app_context():
        if db.engine.dialect.name == "sqlite":
            event.listen(db.engine, "connect", configure_sqlite_connection)
