"""A report's content for print, apart from its layout."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from typing import Literal, NamedTuple

Tone = Literal["success", "warning", "error"]


class Figure(NamedTuple):
    label: str
    value: str


class ChartBar(NamedTuple):
    label: str
    pass_count: int
    fail_count: int


@dataclass(frozen=True)
class TableColumn:
    title: str
    width_ratio: float = 1
    tones: Mapping[str, Tone] = field(default_factory=dict)
    """The tone of a cell, by the cell's text."""


@dataclass(frozen=True)
class Table:
    title: str
    columns: Sequence[TableColumn]
    rows: Sequence[Sequence[str]]


@dataclass(frozen=True)
class Document:
    title: str
    subtitle: str
    figures: Sequence[Figure]
    note: str
    tables: Sequence[Table]
    chart: Sequence[ChartBar] = ()
