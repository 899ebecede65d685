"""Fits text to the report's font and to a width."""

import textwrap
import unicodedata

from reportlab.pdfbase.pdfmetrics import stringWidth

from rangeseal.reports.pdf.styles import FONTS, REGULAR_FONT

MISSING_GLYPH = "□"

_PRINTABLE_CHARACTERS = frozenset(map(chr, FONTS[REGULAR_FONT].face.charToGlyph))


def convert_to_printable(text: str) -> str:
    """Compose accents, which ReportLab cannot position, and mark what the font lacks."""
    composed = unicodedata.normalize("NFC", text)
    if _PRINTABLE_CHARACTERS.issuperset(composed):
        return composed
    return "".join(
        character if character in _PRINTABLE_CHARACTERS else MISSING_GLYPH for character in composed
    )


def wrap_text(text: str, font_size: float, width: float) -> list[str]:
    """Break at spaces and hyphens, and inside a word that is wider than `width`."""
    printable = convert_to_printable(text)
    lines, line_length = [printable], len(printable)
    while (widest := max(stringWidth(line, REGULAR_FONT, font_size) for line in lines)) > width:
        line_length = int(line_length * width / widest)
        lines = textwrap.wrap(printable, line_length) or [""]
    return lines
