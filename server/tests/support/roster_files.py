"""Roster files, and their import."""

import io

import openpyxl

HEADER = "Full name,Employee number,License state,License number,License expiry"


def post_file(admin, content, **options):
    data = content.encode() if isinstance(content, str) else content
    return admin.post(
        "/guards/import", query_string=options, data={"file": (io.BytesIO(data), "roster")}
    )


def import_rows(admin, content, **options):
    response = post_file(admin, content, **options)
    assert response.status_code == 200, response.json
    return response.json["rows"]


def preview_rows(admin, content):
    return import_rows(admin, content, dryRun=True)


def get_refusal(admin, content):
    response = post_file(admin, content, dryRun=True)
    assert response.status_code == 422, response.json
    return response.json["message"]


def build_csv(*lines, extra_columns=""):
    return "\n".join([HEADER + extra_columns, *lines])


def build_workbook(*rows):
    workbook = openpyxl.Workbook()
    for row in [HEADER.split(","), *rows]:
        workbook.active.append(row)
    return workbook


def save_workbook(workbook):
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()
