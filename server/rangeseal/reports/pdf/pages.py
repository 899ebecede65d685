"""A canvas that is filled from top to bottom, with a header and a footer on every page."""

import io

from reportlab.pdfgen.canvas import Canvas

from rangeseal.reports.pdf import styles
from rangeseal.reports.pdf.styles import BOLD_FONT, COLORS, MARGIN, REGULAR_FONT
from rangeseal.reports.pdf.text import wrap_text

_STATEMENT = (
    "This is the employer’s training record. It is not a state license and does not issue one."
)
_PAGE_COUNT_FORM = "page_count"
_RIGHT_EDGE = styles.PAGE_WIDTH - MARGIN


class Pages:
    def __init__(self, title: str, company_name: str, byline: str) -> None:
        self._output = io.BytesIO()
        self._title = title
        self._company_name = company_name
        self._byline = byline
        self.canvas = Canvas(
            self._output,
            pagesize=(styles.PAGE_WIDTH, styles.PAGE_HEIGHT),
            initialFontName=REGULAR_FONT,
            lang="en-US",
        )
        self.canvas.setTitle(title)
        self.canvas.setAuthor(company_name)
        self.canvas.setCreator("RangeSeal")
        self.top: float = styles.CONTENT_TOP
        """The upper edge of the free space on the current page."""
        self._draw_frame()

    def has_room(self, height: float) -> bool:
        return self.top - height >= styles.CONTENT_BOTTOM

    def start_page(self) -> None:
        self.canvas.showPage()
        self.top = styles.CONTENT_TOP
        self._draw_frame()

    def set_style(self, font_size: float, color: str = "text", *, is_bold: bool = False) -> None:
        self.canvas.setFont(BOLD_FONT if is_bold else REGULAR_FONT, font_size)
        self.canvas.setFillColor(COLORS[color])

    def add_paragraph(
        self, text: str, font_size: float, color: str = "text", *, is_bold: bool = False
    ) -> None:
        self.set_style(font_size, color, is_bold=is_bold)
        for line in wrap_text(text, font_size, styles.CONTENT_WIDTH):
            self.canvas.drawString(MARGIN, self.top - font_size, line)
            self.top -= font_size * 1.45

    def save_document(self) -> bytes:
        page_count = self.canvas.getPageNumber()
        self.canvas.showPage()
        self.canvas.beginForm(_PAGE_COUNT_FORM)
        self.set_style(7.5, "secondary")
        self.canvas.drawString(_RIGHT_EDGE - 16, 30, str(page_count))
        self.canvas.endForm()
        self.canvas.save()
        return self._output.getvalue()

    def _draw_frame(self) -> None:
        baseline = styles.PAGE_HEIGHT - 46
        self.set_style(10, "primary", is_bold=True)
        self.canvas.drawString(MARGIN, baseline, wrap_text(self._company_name, 10, 360)[0])
        self.set_style(7.5, "secondary")
        self.canvas.drawRightString(_RIGHT_EDGE, baseline, wrap_text(self._title, 7.5, 320)[0])
        self.canvas.setStrokeColor(COLORS["primary"])
        self.canvas.line(MARGIN, baseline - 10, _RIGHT_EDGE, baseline - 10)

        self.canvas.drawString(MARGIN, 30, _STATEMENT)
        self.canvas.drawString(MARGIN, 20, wrap_text(self._byline, 7.5, 600)[0])
        self.canvas.drawRightString(_RIGHT_EDGE - 18, 30, f"Page {self.canvas.getPageNumber()} of")
        # The form is defined last, once the count is known.
        self.canvas.doForm(_PAGE_COUNT_FORM)
