import pytest

from rangeseal.course_templates.routes import load_templates
from rangeseal.course_templates.schemas import CourseTemplateSchema
from rangeseal.records.scoring import compute_percent
from tests.support.companies import get_created


@pytest.fixture(params=load_templates(), ids=lambda template: template["id"])
def template(request):
    return request.param


def test_has_the_documented_shape(template):
    assert CourseTemplateSchema().validate(template) == {}


def test_publishes_unchanged_so_strings_sheets_and_maximum_score_agree(admin, template):
    published = get_created(admin.post("/courses", json=template["course"]))

    assert {key: published[key] for key in template["course"]} == template["course"]


def test_stages_add_up_to_the_rounds_of_the_source(template):
    assert sum(stage["rounds"] for stage in template["course"]["stages"]) == template["roundCount"]


def test_the_pass_percent_gives_the_passing_score_of_the_source(template):
    course, passing_score = template["course"], template["passingScore"]

    assert compute_percent(passing_score, course["maxScore"]) >= course["passPercent"]
    assert compute_percent(passing_score - 1, course["maxScore"]) < course["passPercent"]


def test_has_a_citation_and_notes(template):
    assert template["course"]["sourceCitation"]
    assert template["notes"]


def test_the_list_has_each_template_once(admin):
    ids = [template["id"] for template in admin.get("/course-templates").json["items"]]

    assert "florida-class-g-handgun" in ids
    assert len(ids) == len(set(ids))
