import pytest

from tests.support.builders import build_course_draft, build_stage_draft
from tests.support.roster import list_invalid_fields


def build_sheets(*hit_counts):
    return [
        {"label": f"Target {index}", "maxHitCount": hit_count}
        for index, hit_count in enumerate(hit_counts)
    ]


def publish_stage(admin, course=None, **stage):
    draft = build_course_draft(stages=[build_stage_draft(**stage)], **(course or {}))
    return admin.post("/courses", json=draft)


IMPOSSIBLE_STAGES = {
    "no target": ({"targetSheets": []}, "targetSheets"),
    "more hits than rounds": ({"targetSheets": build_sheets(6, 5)}, "targetSheets"),
    "fewer hits than rounds": ({"targetSheets": build_sheets(9)}, "targetSheets"),
    "two targets of one name": ({"targetSheets": build_sheets(5) * 2}, "targetSheets.1.label"),
    "strings that miss the round count": (
        {"timedStrings": [{"roundCount": 3, "repeatCount": 3, "timeLimitSec": 5}]},
        "rounds",
    ),
    "no points": ({"ringValues": [0, 0]}, "ringValues"),
    "an outer ring worth more": ({"ringValues": [9, 10]}, "ringValues"),
    "a figure on a bullseye": ({"silhouetteValue": 3}, "silhouetteValue"),
    "no rounds": ({"rounds": 0}, "rounds"),
    "a distance under one foot": ({"distanceYards": 0.1}, "distanceYards"),
    "a position too long to seal": ({"position": "🎯" * 101}, "position"),
    "instructions too long to seal": ({"instructions": "x" * 2001}, "instructions"),
}


@pytest.mark.parametrize("name", IMPOSSIBLE_STAGES)
def test_refuses_an_impossible_stage_at_its_field(admin, name):
    stage, field = IMPOSSIBLE_STAGES[name]

    assert list_invalid_fields(publish_stage(admin, **stage)) == [f"stages.0.{field}"]


def test_refuses_a_sixth_ring_on_a_silhouette(admin):
    response = publish_stage(admin, {"targetType": "silhouette"}, ringValues=[5] * 6)

    assert list_invalid_fields(response) == ["stages.0.ringValues"]


def test_refuses_a_figure_worth_more_than_the_outer_ring(admin):
    response = publish_stage(admin, {"targetType": "silhouette"}, silhouetteValue=8)

    assert list_invalid_fields(response) == ["stages.0.silhouetteValue"]


def test_a_shotgun_target_takes_more_hits_than_rounds(admin):
    response = publish_stage(admin, {"firearmType": "shotgun"}, targetSheets=build_sheets(90))

    assert response.json["maxScore"] == 900


def test_shared_sheets_take_the_rounds_of_earlier_stages(company):
    stages = [
        build_stage_draft(targetSheets=[]),
        build_stage_draft(targetSheets=build_sheets(12, 8)),
    ]

    assert company.add_course(stages=stages)["maxScore"] == 200


@pytest.mark.parametrize(
    "stage",
    [build_stage_draft(rounds=21), build_stage_draft(instructions="射" * 2000)],
    ids=["hits", "text"],
)
def test_refuses_a_course_too_large_for_a_record(admin, stage):
    response = admin.post("/courses", json=build_course_draft(stages=[stage] * 50))

    assert list_invalid_fields(response) == ["stages"]


def test_a_refused_course_is_not_stored(admin):
    publish_stage(admin, targetSheets=[])

    assert admin.get("/overview").json["hasCourse"] is False
