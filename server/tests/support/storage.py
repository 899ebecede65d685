"""Direct access to what the server stores, to damage it as an intruder or a disk fault would."""

from sqlalchemy import update

from rangeseal.database import db
from rangeseal.files.store import get_file_path
from rangeseal.sessions.models import SessionContent


def get_stored_path(company, sha256):
    with company.app.app_context():
        return get_file_path(company.id, sha256)


def execute_statement(company, statement):
    with company.app.app_context():
        db.session.execute(statement)
        db.session.commit()


def overwrite_stored_record(company, record_id, content):
    statement = update(SessionContent).filter_by(session_id=record_id)
    execute_statement(company, statement.values(canonical_json=content))
