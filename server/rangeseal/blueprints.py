"""Every blueprint of the API."""

from rangeseal.auth.routes import blueprint as auth_blueprint
from rangeseal.courses.routes import blueprint as courses_blueprint
from rangeseal.files.routes import blueprint as files_blueprint
from rangeseal.guards.routes import blueprint as guards_blueprint
from rangeseal.health.routes import blueprint as health_blueprint
from rangeseal.licenses.routes import blueprint as licenses_blueprint
from rangeseal.sessions.routes import blueprint as sessions_blueprint

BLUEPRINTS = [
    auth_blueprint,
    courses_blueprint,
    files_blueprint,
    guards_blueprint,
    health_blueprint,
    licenses_blueprint,
    sessions_blueprint,
]
