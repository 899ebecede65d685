import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from rangeseal.config import ConfigError, load_config
from rangeseal.database import Model, db
from tests.support.accounts import log_in
from tests.support.companies import PASSWORD


def create_company(app, email="Jo@Example.com", password=PASSWORD, time_zone="America/Chicago"):
    options = [
        "--name=Acme",
        "--admin-name=Jo",
        f"--admin-email={email}",
        f"--time-zone={time_zone}",
    ]
    return app.test_cli_runner().invoke(args=["create-company", *options, f"--password={password}"])


@pytest.mark.parametrize("variables", [{}, {"SECRET_KEY": "short"}], ids=["absent", "short"])
def test_the_server_refuses_to_start_without_a_secret_key(variables):
    with pytest.raises(ConfigError, match="SECRET_KEY"):
        load_config(variables)


@pytest.mark.parametrize("public_url", ["", "rangeseal.example"], ids=["absent", "no scheme"])
def test_the_server_refuses_to_start_without_a_public_url(environment, public_url):
    with pytest.raises(ConfigError, match="PUBLIC_URL"):
        load_config({**environment, "PUBLIC_URL": public_url})


def test_the_migration_matches_the_models(app):
    with app.app_context(), db.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Model.metadata) == []


def test_health_needs_no_token(client):
    assert client.get("/health").json == {"status": "ok"}


def test_create_company_makes_an_admin_who_can_sign_in(app, client):
    create_company(app)

    login = log_in(client, "jo@example.com").json

    assert (login["user"]["role"], login["company"]["name"]) == ("admin", "Acme")


def test_create_company_refuses_an_email_in_use(app, admin):
    assert "already has an account" in create_company(app, email=admin.user["email"]).stderr


@pytest.mark.parametrize(
    ("options", "option_name"),
    [({"password": "short"}, "--password"), ({"time_zone": "Eastern"}, "--time-zone")],
)
def test_create_company_names_an_invalid_option(app, options, option_name):
    assert f"{option_name}:" in create_company(app, **options).stderr
