"""Request bodies. Overrides use the API's camelCase keys."""

from itertools import count

_employee_numbers = count(1001)


def build_guard_draft(**overrides):
    return {
        "fullName": "Marcus Bell",
        "employeeNo": f"E-{next(_employee_numbers)}",
        "licenseState": "FL",
        "licenseNo": "G 2100417",
        "licenseExpiry": "2099-06-30",
        **overrides,
    }


def build_stage_draft(**overrides):
    return {
        "distanceYards": 7,
        "rounds": 10,
        "timeLimitSec": 30,
        "position": "Standing",
        "instructions": "Draw and fire ten rounds.",
        "ringValues": [10, 9, 8, 7],
        **overrides,
    }


def build_course_draft(**overrides):
    """Three stages of ten rounds: 300 points, 70% to pass."""
    return {
        "name": "Annual handgun",
        "state": "FL",
        "passPercent": 70,
        "requalMonths": 12,
        "stages": [build_stage_draft() for _ in range(3)],
        **overrides,
    }
