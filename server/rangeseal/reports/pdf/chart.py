"""The results report's stacked bar chart."""

from collections.abc import Sequence

from reportlab.graphics.charts.barcharts import VerticalBarChart
from reportlab.graphics.charts.legends import Legend
from reportlab.graphics.shapes import Drawing

from rangeseal.reports.document import ChartBar
from rangeseal.reports.pdf.pages import Pages
from rangeseal.reports.pdf.styles import COLORS, CONTENT_WIDTH, GAP, MARGIN, REGULAR_FONT

HEIGHT = 170
MAX_LABEL_COUNT = 16
# Up to this height every whole number is a tick, which keeps fractions off the axis.
MAX_UNIT_STEP_COUNT = 8

_SERIES = [(COLORS["chart"], "Passed"), (COLORS["error"], "Failed")]


def add_chart(pages: Pages, bars: Sequence[ChartBar]) -> None:
    drawing = Drawing(CONTENT_WIDTH, HEIGHT, initialFontName=REGULAR_FONT)
    drawing.add(_build_chart(bars))
    drawing.add(_build_legend())
    pages.top -= GAP + HEIGHT
    drawing.drawOn(pages.canvas, MARGIN, pages.top)


def _build_chart(bars: Sequence[ChartBar]) -> VerticalBarChart:
    chart = VerticalBarChart()
    chart.x, chart.y, chart.width, chart.height = 34, 16, CONTENT_WIDTH - 34, HEIGHT - 36
    chart.data = [[bar.pass_count for bar in bars], [bar.fail_count for bar in bars]]
    chart.bars.strokeColor = COLORS["paper"]
    for index, (color, _) in enumerate(_SERIES):
        chart.bars[index].fillColor = color

    label_step = 1 + (len(bars) - 1) // MAX_LABEL_COUNT
    chart.categoryAxis.categoryNames = [
        "" if index % label_step else bar.label for index, bar in enumerate(bars)
    ]
    chart.categoryAxis.style = "stacked"
    chart.valueAxis.valueMin = 0
    chart.valueAxis.rangeRound = "ceiling"
    chart.valueAxis.visibleGrid = True
    chart.valueAxis.gridStrokeColor = COLORS["border"]
    if max(bar.pass_count + bar.fail_count for bar in bars) <= MAX_UNIT_STEP_COUNT:
        chart.valueAxis.valueStep = 1
    for axis in (chart.categoryAxis, chart.valueAxis):
        axis.visibleAxis = axis.visibleTicks = False
        axis.labels.fontName, axis.labels.fontSize = REGULAR_FONT, 7.5
        axis.labels.fillColor = COLORS["secondary"]
    return chart


def _build_legend() -> Legend:
    legend = Legend()
    legend.x, legend.y = CONTENT_WIDTH - 110, HEIGHT
    legend.colorNamePairs = _SERIES
    legend.alignment, legend.columnMaximum = "right", 1
    legend.dx, legend.dy, legend.deltax, legend.dxTextSpace = 7, 7, 58, 4
    legend.fontName, legend.fontSize = REGULAR_FONT, 7.5
    legend.fillColor, legend.strokeColor = COLORS["secondary"], None
    return legend
