"""One application and migrated database per test process; every test starts with empty tables.

Tests run on SQLite, or on the PostgreSQL server that DATABASE_URL names.
"""

import shutil

import flask_migrate
import pytest

from rangeseal.app import create_app
from rangeseal.database import Model, db
from rangeseal.extensions import limiter, mail
from tests.support.companies import create_company
from tests.support.environment import create_environment
from tests.support.jobs import InlineExecutor


@pytest.fixture(scope="session")
def environment(tmp_path_factory):
    with create_environment(tmp_path_factory.mktemp("data")) as variables:
        yield variables


@pytest.fixture(scope="session")
def shared_app(environment):
    app = create_app(environment)
    app.testing = True
    app.extensions["mail"].suppress = True
    app.extensions["celery"].conf.task_always_eager = True
    app.extensions["task_publisher"] = InlineExecutor()
    with app.app_context():
        flask_migrate.upgrade()
    return app


@pytest.fixture
def app(shared_app):
    yield shared_app
    with shared_app.app_context():
        for table in reversed(Model.metadata.sorted_tables):
            db.session.execute(table.delete())
        db.session.commit()
    limiter.reset()
    for path in shared_app.config["DATA_DIRECTORY"].iterdir():
        if path.is_dir():
            shutil.rmtree(path)


@pytest.fixture
def june_1_2027(time_machine):
    """Sets the clock. Apply it with `usefixtures`, so that it runs before anyone signs in."""
    time_machine.move_to("2027-06-01T16:00:00+00:00")


@pytest.fixture
def client(app):
    """An anonymous client."""
    return app.test_client()


@pytest.fixture
def company(app):
    return create_company(app, "Harbor Point Security")


@pytest.fixture
def other_company(app):
    return create_company(app, "Summit Protective")


@pytest.fixture
def admin(company):
    return company.admin


@pytest.fixture
def instructor(company):
    return company.instructor


@pytest.fixture
def sent_mails(app):
    with mail.record_messages() as messages:
        yield messages
