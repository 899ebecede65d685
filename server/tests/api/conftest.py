import pytest

from tests.support.accounts import invite_user
from tests.support.deletion import file_guard_request
from tests.support.roster import add_license, add_prior_qualification


@pytest.fixture
def path_values(company, admin):
    """A real value of the first company for every path parameter of the API."""
    record = company.add_record()
    guard = record["guard"]
    return {
        "certification_id": add_prior_qualification(admin, guard)["id"],
        "course_id": record["course"]["id"],
        "guard_id": guard["id"],
        "license_id": add_license(admin, guard)["id"],
        "request_id": file_guard_request(admin, company.add_guard())["id"],
        "session_id": record["id"],
        "sha256": record["targetImages"][0]["rawHash"],
        "user_id": invite_user(admin)["id"],
        "version": 1,
    }
