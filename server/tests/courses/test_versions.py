from tests.support.builders import build_course_draft
from tests.support.roster import get_last_audit_entry


def publish_version(admin, course, **changes):
    revision = build_course_draft(baseVersion=course["version"], **changes)
    return admin.post(f"/courses/{course['id']}/versions", json=revision)


def test_the_maximum_score_is_computed(company):
    assert company.add_course(maxScore=5)["maxScore"] == 300


def test_phones_download_only_the_latest_version(company, admin, instructor):
    course = company.add_course()

    publish_version(admin, course, passPercent=80)

    [listed] = instructor.get("/courses").json["items"]
    assert (listed["id"], listed["version"], listed["passPercent"]) == (course["id"], 2, 80)


def test_the_history_keeps_earlier_versions_unchanged(company, admin):
    course = company.add_course(passPercent=70)

    publish_version(admin, course, passPercent=80)

    versions = admin.get(f"/courses/{course['id']}").json["versions"]
    assert [version["snapshot"]["passPercent"] for version in versions] == [80, 70]


def test_refuses_an_edit_of_an_outdated_version(company, admin):
    course = company.add_course()
    publish_version(admin, course)

    assert publish_version(admin, course).json["code"] == "version_conflict"


def test_publishing_is_audited_with_the_version(company, admin):
    publish_version(admin, company.add_course())

    entry = get_last_audit_entry(admin)
    assert (entry["action"], entry["details"]) == ("course.published", {"Version": "2"})


def test_archiving_publishes_no_version(company, admin, instructor):
    course = company.add_course()

    admin.patch(f"/courses/{course['id']}", json={"isArchived": True})

    assert instructor.get("/courses").json["items"] == [{**course, "isArchived": True}]


def test_an_archived_course_can_be_restored(company, admin):
    course = company.add_course()
    admin.patch(f"/courses/{course['id']}", json={"isArchived": True})

    assert admin.patch(f"/courses/{course['id']}", json={"isArchived": False}).json == course
