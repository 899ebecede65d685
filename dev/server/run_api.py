"""Migrates the development database, then serves the API on loopback."""

import logging

import flask_migrate
from dev_app import API_PORT, create_dev_app
from mail_capture import start_mail_capture
from werkzeug.serving import run_simple

if __name__ == "__main__":
    app = create_dev_app()
    with app.app_context():
        flask_migrate.upgrade()
    start_mail_capture(app)
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    run_simple("127.0.0.1", API_PORT, app, threaded=True)
