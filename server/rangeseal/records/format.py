"""Record format 1, as docs/record-format.md describes it.

These are msgspec structs because a record has about a thousand values and is validated on every
upload. Lengths count code points, so any text within the phone's UTF-16 limit is accepted.
"""

from datetime import date, datetime
from typing import Annotated, Literal

from msgspec import Meta, Struct

MAX_LINE_LENGTH = 200
MAX_PARAGRAPH_LENGTH = 2000
MAX_SAFE_INTEGER = 2**53 - 1
MAX_COURSE_VERSION = 2**31 - 1

ID_PATTERN = "[0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12}"
SHA256_PATTERN = "[0-9a-f]{64}"
STATE_CODE_PATTERN = "[A-Z]{2}"
TIMESTAMP_PATTERN = (
    "[12][0-9]{3}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])"
    "T([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9][.][0-9]{3}Z"
)

# Each pattern has a `max_length`, because Python's `$` also matches before a final line break.
Id = Annotated[str, Meta(pattern=f"^{ID_PATTERN}$", max_length=36)]
Sha256 = Annotated[str, Meta(pattern=f"^{SHA256_PATTERN}$", max_length=64)]
StateCode = Annotated[str, Meta(pattern=f"^{STATE_CODE_PATTERN}$", max_length=2)]
Timestamp = Annotated[str, Meta(pattern=f"^{TIMESTAMP_PATTERN}$", max_length=24)]
Line = Annotated[str, Meta(max_length=MAX_LINE_LENGTH)]
Paragraph = Annotated[str, Meta(max_length=MAX_PARAGRAPH_LENGTH)]
PositiveInt = Annotated[int, Meta(ge=1, le=MAX_SAFE_INTEGER)]
NonNegativeInt = Annotated[int, Meta(ge=0, le=MAX_SAFE_INTEGER)]
PositiveFloat = Annotated[float, Meta(gt=0)]

FirearmType = Literal["handgun", "shotgun", "rifle"]
TargetType = Literal["silhouette", "bullseye"]
SessionResult = Literal["pass", "fail"]
Signer = Literal["guard", "trainer"]
TerminationType = Literal["disqualified", "withdrawn"]


class RecordPart(Struct, rename="camel", forbid_unknown_fields=True):
    pass


class TimedString(RecordPart):
    round_count: PositiveInt
    time_limit_sec: PositiveInt
    repeat_count: PositiveInt
    instructions: Paragraph


class TargetSheet(RecordPart):
    label: Line
    max_hit_count: PositiveInt


class Stage(RecordPart):
    order: PositiveInt
    distance_yards: PositiveFloat
    rounds: PositiveInt
    time_limit_sec: PositiveInt | None
    position: Line
    instructions: Paragraph
    ring_values: Annotated[list[NonNegativeInt], Meta(min_length=1)]
    silhouette_value: NonNegativeInt
    timed_strings: list[TimedString]
    target_sheets: list[TargetSheet]


class CourseSnapshot(RecordPart):
    id: Id
    version: Annotated[int, Meta(ge=1, le=MAX_COURSE_VERSION)]
    name: Line
    state: StateCode
    firearm_type: FirearmType
    target_type: TargetType
    source_citation: Paragraph | None
    pass_percent: Annotated[float, Meta(gt=0, le=100)]
    max_score: PositiveInt
    requal_months: PositiveInt
    stages: Annotated[list[Stage], Meta(min_length=1)]


class RingTransform(RecordPart):
    xx: float
    xy: float
    yx: float
    yy: float
    wx: float
    wy: float


class Rings(RecordPart):
    shape: Literal["circle", "stadium"]
    cx: float
    cy: float
    radii: Annotated[list[PositiveFloat], Meta(min_length=1)]
    half_heights: Annotated[list[PositiveFloat], Meta(min_length=1)]
    transform: RingTransform


class Hit(RecordPart):
    x: float
    y: float
    radius: PositiveFloat
    value: NonNegativeInt
    is_on_figure: bool
    input_method: Literal["detected", "manual"]
    is_value_overridden: bool


class TargetImage(RecordPart):
    id: Id
    stage_order: PositiveInt
    sheet_index: NonNegativeInt
    raw_hash: Sha256
    annotated_hash: Sha256
    width: PositiveInt
    height: PositiveInt
    rings: Rings
    hits: list[Hit]
    excluded_holes: list[Hit]
    score: NonNegativeInt
    manual: bool
    captured_at: Timestamp
    replacement_reason: Paragraph | None


class CompanySnapshot(RecordPart):
    id: Id
    name: Line


class GuardSnapshot(RecordPart):
    id: Id
    full_name: Line
    employee_no: Line
    license_state: StateCode
    license_no: Line | None
    license_expiry: date | None


class InstructorSnapshot(RecordPart):
    id: Id
    display_name: Line
    instructor_cert_no: Line


class Firearm(RecordPart):
    make: Line
    model: Line
    serial: Line
    caliber: Line


class Alibi(RecordPart):
    string_number: PositiveInt
    round_count: PositiveInt


class Interruption(RecordPart):
    id: Id
    stage_order: PositiveInt
    type: Literal["malfunction", "equipment_failure", "weather", "range_safety_hold", "other"]
    note: Paragraph
    photo_hash: Sha256 | None
    refire: bool
    superseded_target_ids: list[Id]
    alibi: Alibi | None
    at: Timestamp


class Signature(RecordPart):
    id: Id
    signer: Signer
    name: Line
    attestation_text: Paragraph
    png_hash: Sha256
    signed_at: Timestamp


class Termination(RecordPart):
    type: TerminationType
    reason: Paragraph


class SessionRecord(RecordPart):
    format_version: Literal[1]
    id: Id
    company: CompanySnapshot
    guard: GuardSnapshot
    instructor: InstructorSnapshot
    course: CourseSnapshot
    firearm: Firearm
    location: Line
    started_at: Timestamp
    sealed_at: Timestamp
    time_zone: Line
    qualified_on: date
    target_images: list[TargetImage]
    interruptions: list[Interruption]
    signatures: list[Signature]
    corrected_session_id: Id | None
    correction_reason: Paragraph | None
    termination: Termination | None
    remarks: Paragraph | None
    lane_number: PositiveInt | None
    total_score: NonNegativeInt
    percent: Annotated[float, Meta(ge=0, le=100)]
    result: SessionResult

    def __post_init__(self) -> None:
        """Raise ValueError for a day that matches the pattern and does not exist."""
        for timestamp in (
            self.started_at,
            self.sealed_at,
            *(target.captured_at for target in self.target_images),
            *(interruption.at for interruption in self.interruptions),
            *(signature.signed_at for signature in self.signatures),
        ):
            datetime.fromisoformat(timestamp)


class SealedRecord(RecordPart):
    record: SessionRecord
    seal_hash: Sha256
