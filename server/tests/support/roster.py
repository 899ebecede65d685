"""Roster changes and lookups as an admin makes them."""

import csv
import io

from pypdf import PdfReader

from tests.support.companies import get_created


def get_guard(admin, guard):
    return admin.get(f"/guards/{guard['id']}").json


def get_primary_license(admin, guard):
    return get_guard(admin, guard)["licenses"][0]


def list_guards(admin, **query):
    return admin.get("/guards", query_string=query).json["items"]


def list_guard_names(admin, **query):
    return [guard["fullName"] for guard in list_guards(admin, **query)]


def add_license(admin, guard, **overrides):
    draft = {"state": "TX", "licenseNumber": "C 5501", "expiresOn": "2099-01-31", **overrides}
    return get_created(admin.post(f"/guards/{guard['id']}/licenses", json=draft))


def renew_license(admin, guard, **overrides):
    renewal = {"licenseNumber": "G 2100417", "expiresOn": "2100-06-30", **overrides}
    return admin.post(f"/licenses/{get_primary_license(admin, guard)['id']}/renew", json=renewal)


def post_prior_qualification(admin, guard, **overrides):
    draft = {"state": "FL", "qualifiedOn": "2026-01-10", "requalDue": "2028-01-10", **overrides}
    return admin.post(f"/guards/{guard['id']}/certifications", json=draft)


def add_prior_qualification(admin, guard, **overrides):
    return get_created(post_prior_qualification(admin, guard, **overrides))


def add_guard_due_on(company, requal_due, **overrides):
    guard = company.add_guard(**overrides)
    add_prior_qualification(company.admin, guard, requalDue=requal_due)
    return guard


def deactivate_guard(admin, guard, **body):
    return admin.post(f"/guards/{guard['id']}/deactivate", json=body)


def list_audit_entries(admin):
    """Return the entries, newest first, with their details by label."""
    return [
        {**entry, "details": {detail["label"]: detail["text"] for detail in entry["details"]}}
        for entry in admin.get("/audit-entries").json["items"]
    ]


def get_last_audit_entry(admin):
    return list_audit_entries(admin)[0]


def list_invalid_fields(response):
    assert response.status_code == 422, response.json
    return list(response.json["fieldErrors"])


def read_csv(response):
    return list(csv.DictReader(io.StringIO(response.data.decode("utf-8-sig"))))


def read_pdf_pages(response):
    return [page.extract_text() for page in PdfReader(io.BytesIO(response.data)).pages]
