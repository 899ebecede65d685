from tests.support.accounts import find_user, log_in
from tests.support.deletion import approve_request, approve_user_erasure, reload_request


def test_erasure_removes_the_account(client, admin, instructor):
    approve_user_erasure(admin, instructor)

    assert find_user(admin, instructor.user["id"]) is None
    assert log_in(client, instructor.user["email"]).json["code"] == "invalid_credentials"


def test_records_that_the_instructor_signed_stay_intact(company, admin, instructor):
    record = company.add_record()

    approve_user_erasure(admin, instructor)

    assert admin.get(f"/sessions/{record['id']}").json["record"] == record


def test_instructor_is_told_by_mail(admin, instructor, sent_mails):
    approve_user_erasure(admin, instructor)

    assert [mail.recipients for mail in sent_mails] == [[instructor.user["email"]]]
    assert "Your account is erased" in sent_mails[0].body


def test_name_leaves_the_audit_log_and_the_request(admin, instructor):
    approve_user_erasure(admin, instructor)

    assert (
        "Whitfield" not in admin.get("/audit-entries").text + admin.get("/deletion-requests").text
    )


def test_last_admin_cannot_be_erased(admin):
    request = admin.post("/me/deletion-request").json

    assert approve_request(admin, request).json["code"] == "last_admin"
    assert reload_request(admin, request)["status"] == "pending"
