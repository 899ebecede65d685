import pytest

from tests.support.environment import create_environment
from tests.support.processes import run_flask


@pytest.fixture
def backup_directory(environment, company, other_company, tmp_path):
    company.add_record()
    other_company.add_record()
    directory = tmp_path / "backup"
    run_flask(environment, "backup", directory).check_returncode()
    return directory


@pytest.fixture
def empty_environment(tmp_path):
    with create_environment(tmp_path / "restored") as variables:
        yield variables


def test_a_restore_brings_back_every_record_intact(backup_directory, empty_environment):
    result = run_flask(empty_environment, "restore", backup_directory)

    assert (result.returncode, result.stdout) == (0, "All 2 records are intact.\n")


def test_a_restore_fails_when_the_backup_lost_a_file(backup_directory, empty_environment):
    next(backup_directory.glob("files/*/*/*")).unlink()

    result = run_flask(empty_environment, "restore", backup_directory)

    assert result.returncode == 1
    assert "1 of 2 records are modified" in result.stderr


def test_a_restore_never_overwrites_a_database(app, backup_directory):
    result = app.test_cli_runner().invoke(args=["restore", str(backup_directory)])

    assert "The database is not empty" in result.stderr


def test_a_backup_never_overwrites_a_directory(app, tmp_path):
    result = app.test_cli_runner().invoke(args=["backup", str(tmp_path)])

    assert "already exists" in result.stderr


def test_verify_reports_intact_records(app, company):
    company.add_record()

    assert app.test_cli_runner().invoke(args=["verify"]).exit_code == 0
