"""Draws a table across pages.

ReportLab's own `Table` takes over ten seconds for 10,000 rows, so this draws on the canvas.
"""

from collections.abc import Sequence
from functools import cache
from itertools import accumulate

from rangeseal.reports.document import Table
from rangeseal.reports.pdf.pages import Pages
from rangeseal.reports.pdf.styles import COLORS, CONTENT_WIDTH, GAP, MARGIN, REGULAR_FONT
from rangeseal.reports.pdf.text import wrap_text

FONT_SIZE = 8
LINE_HEIGHT = 11
CELL_PADDING = 3
HEADER_HEIGHT = 17
# The title, the header and a few rows stay together.
MIN_START_HEIGHT = 95

Row = tuple[float, Sequence[str], list[list[str]]]
"""A row's upper edge, its cells, and the lines of each cell."""


def add_table(pages: Pages, table: Table) -> None:
    ratio_sum = sum(column.width_ratio for column in table.columns)
    widths = [CONTENT_WIDTH * column.width_ratio / ratio_sum for column in table.columns]
    lefts = list(accumulate(widths[:-1], initial=MARGIN + CELL_PADDING))
    wrap_cell = cache(lambda text, width: wrap_text(text, FONT_SIZE, width - 2 * CELL_PADDING))

    pages.top -= GAP
    if not pages.has_room(MIN_START_HEIGHT):
        pages.start_page()
    pages.add_paragraph(table.title, 11, "primary", is_bold=True)
    if not table.rows:
        pages.add_paragraph("Nothing matches.", FONT_SIZE, "secondary")
        return

    _add_header(pages, table, lefts)
    page_rows: list[Row] = []
    for cells in table.rows:
        cell_lines = list(map(wrap_cell, cells, widths))
        height = max(map(len, cell_lines)) * LINE_HEIGHT + 2 * CELL_PADDING
        if not pages.has_room(height):
            _draw_rows(pages, table, lefts, page_rows)
            page_rows = []
            pages.start_page()
            _add_header(pages, table, lefts)
        page_rows.append((pages.top, cells, cell_lines))
        pages.top -= height
    _draw_rows(pages, table, lefts, page_rows)


def _add_header(pages: Pages, table: Table, lefts: list[float]) -> None:
    pages.top -= HEADER_HEIGHT
    pages.canvas.setFillColor(COLORS["panel"])
    pages.canvas.rect(MARGIN, pages.top, CONTENT_WIDTH, HEADER_HEIGHT, stroke=0, fill=1)
    pages.set_style(7.5, "secondary", is_bold=True)
    for column, left in zip(table.columns, lefts, strict=True):
        pages.canvas.drawString(left, pages.top + 6, column.title)


def _draw_rows(pages: Pages, table: Table, lefts: list[float], rows: list[Row]) -> None:
    text = pages.canvas.beginText()
    text.setFont(REGULAR_FONT, FONT_SIZE, LINE_HEIGHT)
    current_color = None
    for top, cells, cell_lines in rows:
        for column, left, cell, lines in zip(table.columns, lefts, cells, cell_lines, strict=True):
            color = column.tones.get(cell, "text")
            if color != current_color:
                text.setFillColor(COLORS[color])
                current_color = color
            text.setTextOrigin(left, top - CELL_PADDING - FONT_SIZE)
            for line in lines:
                text.textLine(line)
    pages.canvas.drawText(text)

    pages.canvas.setStrokeColor(COLORS["border"])
    pages.canvas.setLineWidth(0.5)
    edges = [*(top for top, _, _ in rows), pages.top]
    pages.canvas.lines([(MARGIN, edge, MARGIN + CONTENT_WIDTH, edge) for edge in edges])
