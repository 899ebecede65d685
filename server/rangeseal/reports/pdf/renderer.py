from collections.abc import Sequence
from threading import Lock

from rangeseal.reports.document import Document, Figure
from rangeseal.reports.pdf.chart import add_chart
from rangeseal.reports.pdf.pages import Pages
from rangeseal.reports.pdf.styles import COLORS, CONTENT_WIDTH, GAP, MARGIN
from rangeseal.reports.pdf.tables import add_table
from rangeseal.reports.pdf.text import MISSING_GLYPH, convert_to_printable

FIGURE_HEIGHT = 52

_MISSING_GLYPH_NOTE = (
    "A box stands for a character that can’t be printed. The CSV has the full text."
)

# ReportLab's fonts are global, and subsetting one moves its shared read position.
_FONT_LOCK = Lock()


def render_pdf(document: Document, company_name: str, byline: str) -> bytes:
    pages = Pages(f"{document.title} · {document.subtitle}", company_name, byline)
    pages.add_paragraph(document.title, 20, is_bold=True)
    pages.add_paragraph(document.subtitle, 10, "secondary")
    _add_figures(pages, document.figures)
    pages.add_paragraph(document.note, 7.5, "secondary")
    table_text = "".join("".join(row) for table in document.tables for row in table.rows)
    if MISSING_GLYPH in convert_to_printable(table_text):
        pages.add_paragraph(_MISSING_GLYPH_NOTE, 7.5, "secondary")
    if any(bar.pass_count or bar.fail_count for bar in document.chart):
        add_chart(pages, document.chart)
    for table in document.tables:
        add_table(pages, table)
    with _FONT_LOCK:
        return pages.save_document()


def _add_figures(pages: Pages, figures: Sequence[Figure]) -> None:
    width = (CONTENT_WIDTH + GAP) / len(figures) - GAP
    bottom = pages.top - GAP - FIGURE_HEIGHT
    for index, figure in enumerate(figures):
        left = MARGIN + index * (width + GAP)
        pages.canvas.setFillColor(COLORS["panel"])
        pages.canvas.roundRect(left, bottom, width, FIGURE_HEIGHT, 8, stroke=0, fill=1)
        pages.set_style(7.5, "secondary", is_bold=True)
        pages.canvas.drawString(left + GAP, bottom + 36, figure.label.upper())
        pages.set_style(18, is_bold=True)
        pages.canvas.drawString(left + GAP, bottom + 13, figure.value)
    pages.top = bottom - 8
