import pytest
import time_machine

from rangeseal.digest.tasks import queue_weekly_digests

# The company is in New York.
BEFORE_MONDAY_MORNING = "2026-06-08T06:00:00-04:00"
MONDAY_MORNING = "2026-06-08T07:00:30-04:00"


@pytest.fixture(autouse=True)
def _previous_friday():
    with time_machine.travel("2026-06-05T12:00:00Z"):
        yield


def run_job_at(instant):
    with time_machine.travel(instant):
        queue_weekly_digests.delay()


def test_digest_goes_to_admins_only(company, admin, sent_mails):
    company.add_guard()

    run_job_at(MONDAY_MORNING)

    assert [mail.recipients for mail in sent_mails] == [[admin.user["email"]]]


def test_digest_lists_overdue_and_due_guards(company, sent_mails):
    company.add_record(company.add_guard(fullName="Tom Okafor"), on="2025-06-01")
    company.add_record(company.add_guard(fullName="Luis Ortega"), on="2025-06-20")

    run_job_at(MONDAY_MORNING)

    assert "Overdue (1)\n- Tom Okafor: Jun 1, 2026\n" in sent_mails[0].body
    assert "Due within 30 days (1)\n- Luis Ortega: Jun 20, 2026\n" in sent_mails[0].body


def test_digest_lists_expiring_licenses(company, sent_mails):
    company.add_guard(fullName="Grace Hale", licenseExpiry="2026-07-31")

    run_job_at(MONDAY_MORNING)

    assert "expiring within 60 days (1)\n- Grace Hale: FL, Jul 31, 2026\n" in sent_mails[0].body


def test_long_section_is_cut_short_with_a_count(company, sent_mails):
    for _ in range(17):
        company.add_guard()

    run_job_at(MONDAY_MORNING)

    assert "- and 2 more\n" in sent_mails[0].body


def test_digest_leaves_out_another_companys_guards(company, other_company, admin, sent_mails):
    other_company.add_guard()

    run_job_at(MONDAY_MORNING)

    assert [mail.recipients for mail in sent_mails] == [[other_company.admin.user["email"]]]


def test_no_digest_is_sent_when_nothing_needs_attention(company, sent_mails):
    company.add_record(on="2026-05-01")

    run_job_at(MONDAY_MORNING)

    assert sent_mails == []


def test_admin_can_turn_the_digest_off(company, admin, sent_mails):
    company.add_guard()
    admin.put("/me/preferences", json={"receivesDigest": False})

    run_job_at(MONDAY_MORNING)

    assert sent_mails == []


@pytest.mark.parametrize(
    ("run_times", "expected_count"),
    [
        pytest.param([BEFORE_MONDAY_MORNING], 0, id="too early"),
        pytest.param([MONDAY_MORNING, "2026-06-14T12:00:00Z"], 1, id="same week"),
        pytest.param([MONDAY_MORNING, "2026-06-15T12:00:00Z"], 2, id="next week"),
        pytest.param(["2026-06-10T12:00:00Z"], 1, id="worker was down on Monday"),
    ],
)
def test_digest_is_sent_once_a_week(company, sent_mails, run_times, expected_count):
    company.add_guard()

    for instant in run_times:
        run_job_at(instant)

    assert len(sent_mails) == expected_count
