"""The printed reports' page, fonts and colors, which are those of the console's light theme."""

from pathlib import Path

from reportlab import rl_config
from reportlab.lib.colors import HexColor
from reportlab.lib.pagesizes import LETTER, landscape
from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.ttfonts import TTFont

# Lengths are in points, measured from the page's bottom left corner.
PAGE_WIDTH, PAGE_HEIGHT = map(int, landscape(LETTER))
MARGIN = 40
CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN
CONTENT_TOP = PAGE_HEIGHT - 72
CONTENT_BOTTOM = 50
GAP = 12

REGULAR_FONT = "Montserrat-Medium"
BOLD_FONT = "Montserrat-Bold"

COLORS = {
    "text": HexColor("#141938"),
    "secondary": HexColor("#55617A"),
    "primary": HexColor("#0F3460"),
    "border": HexColor("#DDE1EC"),
    "panel": HexColor("#F4F5FA"),
    "paper": HexColor("#FFFFFF"),
    "chart": HexColor("#5B7BEA"),
    "success": HexColor("#0B7040"),
    "warning": HexColor("#855B00"),
    "error": HexColor("#BE2238"),
}

# Compressed streams stay binary; ASCII85 would cost time and add a quarter to their size.
rl_config.useA85 = 0

FONTS = {
    name: TTFont(name, Path(__file__).parent / "fonts" / f"{name}.ttf")
    for name in (REGULAR_FONT, BOLD_FONT)
}
for _font in FONTS.values():
    pdfmetrics.registerFont(_font)
