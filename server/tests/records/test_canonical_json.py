import json

import msgspec
import rfc8785
from hypothesis import example, given, settings
from hypothesis import strategies as st

from rangeseal.records.format import SessionRecord
from rangeseal.records.seal import serialize_record
from tests.support.cases import load_cases

RECORD = load_cases("sealed-record")["record"]


@settings(derandomize=True, max_examples=500, deadline=None)
@given(
    number=st.floats(allow_nan=False, allow_infinity=False) | st.floats(-5000, 5000),
    text=st.text(st.characters(codec="utf-8")),
)
@example(number=-0.0, text='"x":70.0,')
@example(number=1e-6, text="\x7f\u2028\0")
@example(number=1e-7, text="\\")
@example(number=1e16, text="1e16")
@example(number=1e21, text="😀")
def test_any_number_and_text_serialize_as_rfc_8785_specifies(number, text):
    record = json.loads(json.dumps(RECORD))
    record["targetImages"][0]["hits"][0]["x"] = number
    record["remarks"] = text

    assert serialize_record(msgspec.convert(record, SessionRecord)) == rfc8785.dumps(record)
