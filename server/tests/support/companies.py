"""Companies with signed-in users. Everything after the accounts goes through the API."""

from itertools import count

from argon2 import PasswordHasher
from flask.testing import FlaskClient

from rangeseal.companies.models import Company
from rangeseal.database import db
from rangeseal.users.models import User
from tests.support.builders import build_course_draft, build_guard_draft
from tests.support.records import IMAGES_BY_HASH, build_record, list_file_hashes, seal_record

PASSWORD = "correct horse battery"

# The cheapest parameters, which the hash carries, keep each test's sign-ins fast.
_PASSWORD_HASH = PasswordHasher(time_cost=1, memory_cost=8, parallelism=1).hash(PASSWORD)
_user_numbers = count(1)


class UserClient(FlaskClient):
    """Sends the user's access token with every request."""

    def sign_in(self, email):
        login = self.post("/auth/login", json={"email": email, "password": PASSWORD}).json
        self.user = login["user"]
        self.company = login["company"]
        self.token = login["token"]
        self.refresh_token = login["refreshToken"]
        self.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {self.token}"

    def upload_files(self, record):
        for sha256 in list_file_hashes(record):
            self.put(f"/files/{sha256}", data=IMAGES_BY_HASH[sha256])

    def upload_record(self, record):
        """Upload the record's files, then seal and post it. Return the response."""
        self.upload_files(record)
        return self.post("/sessions", json=seal_record(record))


class CompanyFixture:
    def __init__(self, app, company_id):
        self.app = app
        self.id = company_id
        self.admin = self.add_user("admin", "Jo Mercer")
        self.instructor = self.add_user("instructor", "Dana Whitfield")

    def add_user(self, role, display_name="Sam Ortiz"):
        email = f"{role}{next(_user_numbers)}@example.com"
        with self.app.app_context():
            db.session.add(
                User(
                    company_id=self.id,
                    email=email,
                    password_hash=_PASSWORD_HASH,
                    role=role,
                    display_name=display_name,
                    instructor_cert_no="K 1200345",
                )
            )
            db.session.commit()
        client = UserClient(self.app, self.app.response_class)
        client.sign_in(email)
        return client

    def add_guard(self, **overrides):
        """Return the guard as `GET /roster` lists it."""
        guard_id = get_created(self.admin.post("/guards", json=build_guard_draft(**overrides)))[
            "id"
        ]
        roster = self.admin.get("/roster").json["items"]
        return next(guard for guard in roster if guard["id"] == guard_id)

    def add_course(self, **overrides):
        return get_created(self.admin.post("/courses", json=build_course_draft(**overrides)))

    def build_record(self, guard=None, course=None, instructor=None, **options):
        """Return an unsent record, by default of a new guard and course. See `build_record`."""
        return build_record(
            instructor or self.instructor,
            guard or self.add_guard(),
            course or self.add_course(),
            **options,
        )

    def add_record(self, guard=None, course=None, instructor=None, **options):
        record = self.build_record(guard, course, instructor, **options)
        get_created((instructor or self.instructor).upload_record(record))
        return record


def create_company(app, name):
    with app.app_context():
        company = Company(name=name)
        db.session.add(company)
        db.session.commit()
    return CompanyFixture(app, company.id)


def get_created(response):
    assert response.status_code == 201, response.json
    return response.json


def list_certifications(client):
    guards = client.get("/roster").json["items"]
    return [certification for guard in guards for certification in guard["certifications"]]
