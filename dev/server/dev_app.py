"""The real application with development settings, and routes for the seed and the tests."""

import os
from pathlib import Path

from flask import Flask, request

from rangeseal.app import create_app
from rangeseal.auth.passwords import hash_password
from rangeseal.companies.models import DEFAULT_TIME_ZONE, Company
from rangeseal.database import db
from rangeseal.sessions.verification import check_company
from rangeseal.users.models import User

PORT_OFFSET = int(os.environ.get("RANGESEAL_PORT_OFFSET", "0"))
API_PORT = 8000 + PORT_OFFSET
REPOSITORY_DIRECTORY = Path(__file__).resolve().parents[2]

DEV_ENVIRONMENT = {
    "SECRET_KEY": "development-secret-key-for-loopback-only",
    "RANGESEAL_DATA_DIR": str(REPOSITORY_DIRECTORY / ".dev-data" / str(PORT_OFFSET)),
    "PUBLIC_URL": f"http://127.0.0.1:{5174 + PORT_OFFSET}",
    "MAIL_SERVER": "127.0.0.1",
    "MAIL_PORT": str(1025 + PORT_OFFSET),
}


def create_dev_app() -> Flask:
    app = create_app({**DEV_ENVIRONMENT, **os.environ})
    app.add_url_rule("/dev/companies", view_func=create_company, methods=["POST"])
    app.add_url_rule(
        "/dev/companies/<company_id>/integrity-check",
        view_func=run_integrity_check,
        methods=["POST"],
    )
    return app


def create_company() -> tuple[dict[str, object], int]:
    body = request.get_json()
    company = Company(name=body["name"], time_zone=body.get("timeZone", DEFAULT_TIME_ZONE))
    users = [
        User(
            company=company,
            email=user["email"].lower(),
            password_hash=hash_password(user["password"]),
            role=user["role"],
            display_name=user["displayName"],
            instructor_cert_no=user.get("instructorCertNo", ""),
        )
        for user in body["users"]
    ]
    db.session.add_all([company, *users])
    db.session.commit()
    return {"id": company.id, "userIds": [user.id for user in users]}, 201


def run_integrity_check(company_id: str) -> tuple[str, int]:
    """Run the nightly check for one company, so that it changes nothing for a concurrent test."""
    check_company(company_id)
    return "", 204
