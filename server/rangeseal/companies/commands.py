"""`flask create-company`."""

import click
from flask.cli import with_appcontext
from marshmallow import ValidationError, fields
from sqlalchemy.exc import IntegrityError

from rangeseal.api.fields import Email, Line, validate_time_zone
from rangeseal.api.schemas import RequestSchema
from rangeseal.auth.passwords import hash_password, validate_new_password
from rangeseal.companies.models import DEFAULT_TIME_ZONE, Company
from rangeseal.database import db
from rangeseal.users.models import User


class _OptionsSchema(RequestSchema):
    name = Line(required=True, data_key="name")
    time_zone = fields.String(data_key="time_zone", validate=validate_time_zone)
    admin_name = Line(required=True, data_key="admin_name")
    admin_email = Email(required=True, data_key="admin_email")
    password = fields.String(validate=validate_new_password)


@click.command("create-company")
@click.option("--name", prompt="Company name")
@click.option("--time-zone", default=DEFAULT_TIME_ZONE, show_default=True)
@click.option("--admin-name", prompt="Admin's name")
@click.option("--admin-email", prompt="Admin's email")
@click.password_option()
@with_appcontext
def create_company_command(**raw_options: str) -> None:
    """Create a company and its first admin."""
    try:
        options = _OptionsSchema().load(raw_options)
    except ValidationError as error:
        problems = [
            f"--{name.replace('_', '-')}: {messages[0]}"
            for name, messages in error.messages_dict.items()
        ]
        raise click.UsageError("\n".join(problems)) from error

    admin = User(
        company=Company(name=options["name"], time_zone=options["time_zone"]),
        email=options["admin_email"],
        display_name=options["admin_name"],
        role="admin",
        password_hash=hash_password(options["password"]),
    )
    db.session.add(admin)
    try:
        db.session.commit()
    except IntegrityError as error:
        raise click.ClickException(f"{options['admin_email']} already has an account.") from error
    click.echo(f"Created {options['name']}. {admin.email} can sign in to the console.")
