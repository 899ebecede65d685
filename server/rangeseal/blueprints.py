"""Every blueprint of the API."""

from rangeseal.audit.routes import blueprint as audit_blueprint
from rangeseal.auth.console_routes import blueprint as console_auth_blueprint
from rangeseal.auth.routes import blueprint as auth_blueprint
from rangeseal.certifications.routes import blueprint as certifications_blueprint
from rangeseal.companies.routes import blueprint as companies_blueprint
from rangeseal.course_templates.routes import blueprint as course_templates_blueprint
from rangeseal.courses.routes import blueprint as courses_blueprint
from rangeseal.deletion_requests.routes import blueprint as deletion_requests_blueprint
from rangeseal.exports.routes import blueprint as exports_blueprint
from rangeseal.files.routes import blueprint as files_blueprint
from rangeseal.guards.routes import blueprint as guards_blueprint
from rangeseal.health.routes import blueprint as health_blueprint
from rangeseal.licenses.routes import blueprint as licenses_blueprint
from rangeseal.overview.routes import blueprint as overview_blueprint
from rangeseal.password_links.routes import blueprint as password_links_blueprint
from rangeseal.reports.routes import blueprint as reports_blueprint
from rangeseal.roster_files.routes import blueprint as roster_files_blueprint
from rangeseal.sessions.routes import blueprint as sessions_blueprint
from rangeseal.users.routes import blueprint as users_blueprint

BLUEPRINTS = [
    audit_blueprint,
    auth_blueprint,
    certifications_blueprint,
    companies_blueprint,
    console_auth_blueprint,
    course_templates_blueprint,
    courses_blueprint,
    deletion_requests_blueprint,
    exports_blueprint,
    files_blueprint,
    guards_blueprint,
    health_blueprint,
    licenses_blueprint,
    overview_blueprint,
    password_links_blueprint,
    reports_blueprint,
    roster_files_blueprint,
    sessions_blueprint,
    users_blueprint,
]
