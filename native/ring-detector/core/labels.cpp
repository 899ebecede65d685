#include "labels.h"

#include "morphology.h"

namespace rangeseal {
namespace {

constexpr float kAxisToleranceRadii = 0.05F;
constexpr float kMaxGlyphRadiusRadii = 0.135F;
constexpr int kMinGlyphAreaPx = 8;
// JPEG keeps the hue of a thick digit and loses that of a thin line.
constexpr float kGlyphColorToleranceShare = 0.45F;
constexpr float kStrokeColorToleranceShare = 0.33F;
// A disc is as deep as its radius; strokes are shallower.
constexpr float kMaxStrokeDepthShare = 0.7F;
// A part that is deeper than the glyph's strokes by this much is a hole over the glyph.
constexpr float kExtraHoleDepthPx = 1.2F;
constexpr float kMinRoundDepthShare = 0.87F;
constexpr float kMaxStrokeDepthRatio = 1.6F;
constexpr int kMaxProbeCount = 40;
constexpr int kSearchRadiusPx = 4;
// Joins the strokes of one digit, and then the two large digits of a silhouette's "10".
constexpr std::array<int, 2> kJoinRadiiPx{1, 3};
constexpr float kMinMatchShare = 0.7F;
constexpr int kMinAxisVoteCount = 6;
constexpr int kEraseRadiusPx = 1;
constexpr std::array<Vec2, 4> kQuarterTurns{{{1, 0}, {0, 1}, {-1, 0}, {0, -1}}};

struct Glyph {
  // In the ring plane.
  Vec2 position;
  // From `position` to each pixel.
  std::vector<Vec2> offsets;
  float strokeDepthPx = 0;
  Color contrast{};
};

struct Placement {
  Vec2 position;
  Vec2 rotation{1, 0};
  float matchShare = 0;
};

struct Label {
  Glyph glyph;
  std::vector<Placement> copies;
};

struct Scene {
  const Sheet& sheet;
  const PrintMap& print;
  const Background& background;

  Color getContrastAt(Cell cell) const { return getContrast(sheet, print, background, cell); }
};

// True for a disc or a circle, also one that a printed line cuts.
bool isRound(const std::vector<Cell>& cells, const ByteGrid& printed) {
  Patch patch = createPatch(cells, 1);
  const ByteGrid lines = cropMask(printed, patch);
  std::ranges::transform(patch.mask.values, lines.values, patch.mask.values.begin(), std::bit_or{});
  const ByteGrid filled = fillEnclosedGaps(patch.mask, getCount(patch.mask.values));
  const auto area = static_cast<float>(std::ranges::count(filled.values, 1));
  return std::ranges::max(computeDepths(filled).values) >
         kMinRoundDepthShare * std::sqrt(area / kPi);
}

// Returns the small groups of strokes in the color of the print.
std::vector<Glyph> findGlyphs(const Scene& scene, const Evidence& evidence, int joinRadiusPx) {
  const ByteGrid& marks = evidence.marks;
  const RingModel& model = scene.sheet.model;
  std::vector<Glyph> glyphs;
  for (std::vector<Cell>& cells : findComponents(dilateSquare(marks, joinRadiusPx))) {
    std::erase_if(cells, [&](Cell cell) { return marks.at(cell) == 0; });
    const Vec2 centroid = getCentroid(cells);
    Glyph glyph{centroid - scene.sheet.center, {}};
    if (getCount(cells) < kMinGlyphAreaPx ||
        model.rings.back().shape.getSignedDistance(glyph.position) >
            kAxisToleranceRadii * model.getOuterRadius()) {
      continue;
    }
    float spread = 0;
    for (const Cell cell : cells) {
      glyph.offsets.push_back(cell.getCenter() - centroid);
      spread += glyph.offsets.back().dot(glyph.offsets.back());
    }
    const auto area = static_cast<float>(cells.size());
    const float radius = std::sqrt(2 * spread / area);
    if (radius > kMaxGlyphRadiusRadii * model.getOuterRadius()) continue;
    glyph.strokeDepthPx = std::ranges::max(computeDepths(createPatch(cells, 1).mask).values);
    if (glyph.strokeDepthPx > kMaxStrokeDepthShare * radius || isRound(cells, evidence.printed))
      continue;
    std::vector<Color> contrasts;
    for (const Cell cell : selectEvenly(cells, kMaxProbeCount))
      contrasts.push_back(scene.getContrastAt(cell));
    glyph.contrast = getMedianColor(contrasts);
    const Zone& zone = scene.print.zones[scene.print.zoneIndices.at(cells.front())];
    // The center mark may have a color of its own.
    const bool isCentered = glyph.position.getLength() < kSearchRadiusPx;
    if (isCentered || isPrintColor(glyph.contrast, zone.printContrast, kGlyphColorToleranceShare))
      glyphs.push_back(std::move(glyph));
  }
  return glyphs;
}

// Returns the position in the same band, a number of quarter turns away.
Vec2 turnPosition(const RingModel& model, Vec2 position, Vec2 turn) {
  const Stadium& outer = model.rings.back().shape;
  const Vec2 turned = position.rotateBy(turn);
  if (turn.y == 0) return turned;
  const float aspect = outer.getHalfHeight() / outer.halfWidth;
  return {turned.x / aspect, turned.y * aspect};
}

// Searches near `guess` for the position where most of the glyph lies on marks.
Placement alignGlyph(const Sheet& sheet, const ByteGrid& marks, const Glyph& glyph,
                     Placement guess) {
  constexpr int kSide = 2 * kSearchRadiusPx + 1;
  std::array<int, kSide * kSide> matchCounts{};
  const std::vector<Vec2> probes = selectEvenly(glyph.offsets, kMaxProbeCount);
  for (const Vec2 offset : probes) {
    const Cell cell =
        Cell::fromPoint(sheet.center + guess.position + offset.rotateBy(guess.rotation));
    const Cell corner{cell.x - kSearchRadiusPx, cell.y - kSearchRadiusPx};
    if (!marks.contains(corner) || !marks.contains(corner.x + kSide, corner.y + kSide)) continue;
    for (int y = 0; y < kSide; ++y) {
      const std::uint8_t* row = &marks.at(corner.x, corner.y + y);
      for (int x = 0; x < kSide; ++x) matchCounts[y * kSide + x] += row[x];
    }
  }
  const auto best = std::ranges::max_element(matchCounts);
  const int index = static_cast<int>(best - matchCounts.begin());
  const Vec2 shift{static_cast<float>(index % kSide - kSearchRadiusPx),
                   static_cast<float>(index / kSide - kSearchRadiusPx)};
  return {guess.position + shift, guess.rotation,
          static_cast<float>(*best) / static_cast<float>(probes.size())};
}

// A copy is upright, like the original, or turned with its position.
std::vector<Placement> findCopies(const Sheet& sheet, const ByteGrid& marks, const Glyph& glyph) {
  std::vector<Placement> copies;
  for (int quarter = 1; quarter < 4; ++quarter) {
    const Vec2 turn = kQuarterTurns[quarter];
    const Vec2 position = turnPosition(sheet.model, glyph.position, turn);
    std::vector<Placement> guesses{{position}, {position, turn}};
    // The left digit of an upright number is on the left at both ends of the figure.
    if (quarter == 2 && std::abs(position.y) > std::abs(position.x))
      guesses.push_back({{glyph.position.x, position.y}});
    for (Placement& guess : guesses) guess = alignGlyph(sheet, marks, glyph, guess);
    const Placement best = std::ranges::max(guesses, {}, &Placement::matchShare);
    if (best.matchShare >= kMinMatchShare) copies.push_back(best);
  }
  return copies;
}

std::optional<Vec2> findAxis(const Sheet& sheet, const std::vector<Label>& labels) {
  if (sheet.targetType == TargetType::silhouette) return Vec2{1, 0};
  std::optional<Vec2> bestAxis;
  auto bestCount = static_cast<std::ptrdiff_t>(kMinAxisVoteCount - 1);
  for (const Label& candidate : labels) {
    const Vec2 axis = candidate.glyph.position.getUnit();
    const auto count = std::ranges::count_if(labels, [&](const Label& label) {
      return isOnLabelAxis(sheet, label.glyph.position, axis);
    });
    if (count > bestCount) {
      bestCount = count;
      bestAxis = axis;
    }
  }
  return bestAxis;
}

// Appends the marks that the placed glyph explains.
void appendStrokes(const Scene& scene, const ByteGrid& marks, const Glyph& glyph,
                   const Placement& placement, std::vector<Cell>& strokes) {
  std::vector<Cell> cells;
  for (const Vec2 offset : glyph.offsets) {
    cells.push_back(Cell::fromPoint(scene.sheet.center + placement.position +
                                    offset.rotateBy(placement.rotation)));
  }
  const float holeDepthPx = glyph.strokeDepthPx + kExtraHoleDepthPx;
  const Patch patch = createPatch(cells, static_cast<int>(2 * holeDepthPx));
  const ByteGrid nearbyMarks = cropMask(marks, patch);
  const ByteGrid holes = openMask(nearbyMarks, holeDepthPx);
  visitMarkedCells(dilateSquare(patch.mask, kEraseRadiusPx), [&](Cell cell) {
    if (nearbyMarks.at(cell) != 0 && holes.at(cell) == 0 &&
        isPrintColor(scene.getContrastAt(patch.corner + cell), glyph.contrast,
                     kStrokeColorToleranceShare)) {
      strokes.push_back(patch.corner + cell);
    }
  });
}

}  // namespace

bool isOnLabelAxis(const Sheet& sheet, Vec2 position, Vec2 axis) {
  return std::min(std::abs(position.dot(axis)), std::abs(position.cross(axis))) <
         kAxisToleranceRadii * sheet.model.getOuterRadius();
}

std::optional<Vec2> eraseLabels(const Sheet& sheet, const PrintMap& print,
                                const Background& background, Evidence& evidence) {
  const Scene scene{sheet, print, background};
  std::vector<Label> labels;
  for (const int joinRadiusPx : kJoinRadiiPx) {
    if (joinRadiusPx > kJoinRadiiPx[0] && sheet.targetType == TargetType::bullseye) break;
    for (const Glyph& glyph : findGlyphs(scene, evidence, joinRadiusPx)) {
      const std::vector<Placement> copies = findCopies(sheet, evidence.marks, glyph);
      if (!copies.empty()) labels.push_back({glyph, copies});
    }
  }
  // Half a hole can pass for a glyph, but it is thicker than the real ones.
  std::vector<float> depths;
  for (const Label& label : labels) depths.push_back(label.glyph.strokeDepthPx);
  const float maxDepthPx = kMaxStrokeDepthRatio * getMedian(depths) + 1;
  std::erase_if(labels, [=](const Label& label) { return label.glyph.strokeDepthPx > maxDepthPx; });
  const std::optional<Vec2> axis = findAxis(sheet, labels);
  std::vector<Cell> strokes;
  for (const auto& [glyph, copies] : labels) {
    if (!isOnLabelAxis(sheet, glyph.position, axis.value_or(Vec2{1, 0}))) continue;
    appendStrokes(scene, evidence.marks, glyph, {glyph.position}, strokes);
    for (const Placement& copy : copies) appendStrokes(scene, evidence.marks, glyph, copy, strokes);
  }
  for (const Cell cell : strokes) {
    evidence.strengths.at(cell) = 0;
    evidence.marks.at(cell) = 0;
    evidence.printed.at(cell) = 1;
  }
  return axis;
}

}  // namespace rangeseal
