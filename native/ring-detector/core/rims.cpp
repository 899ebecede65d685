#include "rims.h"

#include "classification.h"
#include "morphology.h"

namespace rangeseal {
namespace {

constexpr float kRimHalfWidthPx = 1;
// Tears grow with the hole, so beyond this radius the widths and distances below grow with it.
constexpr float kMaxUnscaledRadiusPx = 9;
// A rim stands out from the paper this far to either side of it.
constexpr float kFlankDistancePx = 2.8F;
constexpr float kBaseRidgeLevels = 3;
constexpr float kNoiseMultiple = 0.7F;
// A smaller circle cannot be told from noise.
constexpr float kMinRadiusPx = 3.5F;
constexpr float kRidgeLevelsPerLuma = 0.04F;
// Torn fibers are lighter than ink, and the bullet's wipe is darker than paper.
constexpr float kMaxInkLuma = 90;
constexpr float kMinSearchRadiusPx = 5.3F;
constexpr float kMaxRadiusPx = 22;
constexpr float kRadiusStep = 1.17F;

constexpr std::size_t kMaxPeakCount = 220;
constexpr int kSectorRayCount = 4;
constexpr int kMinSectorCount = 2;
constexpr int kPrintHaloPx = 1;
constexpr float kStrayLevelsRatio = 1.5F;
constexpr float kStrayDistancePx = 4;
constexpr float kStrayPenalty = 0.8F;
// These are multiples of the rim's radius.
constexpr float kMinSeparation = 0.85F;
constexpr float kMaxPieceRadius = 0.5F;
constexpr float kMaxPieceDistance = 1.5F;
// These are shares of the circumference.
constexpr float kMinVoteShare = 0.16F;
constexpr float kMaxHiddenShare = 0.45F;
constexpr float kMinCandidateShare = 0.25F;
constexpr float kMinRimShare = 0.5F;
constexpr Ramp kRimShare{0.3F, 0.9F};

float getTearScale(float radiusPx) {
  return std::max(radiusPx / kMaxUnscaledRadiusPx, 1.0F);
}

// Counts for each pixel the directions in which a faint mark lies at `radiusPx`.
ByteGrid countVotes(const ByteGrid& faintMarks, float radiusPx) {
  std::vector<Cell> steps;
  for (const Vec2 direction : getRayDirections())
    steps.push_back(Cell::fromPoint(direction * radiusPx + Vec2{0.5F, 0.5F}));
  ByteGrid votes(faintMarks.width, faintMarks.height);
  visitMarkedCells(faintMarks, [&](Cell cell) {
    for (const Cell step : steps) {
      if (votes.contains(cell + step)) ++votes.at(cell + step);
    }
  });
  return votes;
}

// Returns the cells with the locally most votes.
std::vector<Cell> findPeaks(const ByteGrid& faintMarks, float radiusPx) {
  // Marks on a wider circle count against a center, so that areas full of specks do not win.
  ByteGrid votes = countVotes(faintMarks, radiusPx);
  const ByteGrid strays =
      countVotes(faintMarks, radiusPx + kStrayDistancePx * getTearScale(radiusPx));
  std::ranges::transform(votes.values, strays.values, votes.values.begin(),
                         [](std::uint8_t count, std::uint8_t strayCount) {
                           return std::max(count, strayCount) - strayCount;
                         });
  ByteGrid isHigh = votes;
  for (std::uint8_t& count : isHigh.values)
    count = count > static_cast<std::uint8_t>(kMinVoteShare * kRayCount);
  std::vector<Cell> peaks;
  visitMarkedCells(isHigh, [&](Cell cell) {
    const auto isHigher = [&](Cell step) {
      return votes.getOrDefault(cell + step) > votes.at(cell);
    };

    if (std::ranges::none_of(kNeighborSteps, isHigher)) peaks.push_back(cell);
  });
  std::ranges::stable_sort(peaks, std::greater{}, [&](Cell cell) { return votes.at(cell); });
  peaks.resize(std::min(peaks.size(), kMaxPeakCount));
  return peaks;
}

// Returns the share of the circle that is a ridge of luma, less the marks that stray
// around it. `hidden` pixels are print or belong to another rim.
float measureRimShare(const SheetAnalysis& analysis, const ByteGrid& hidden, Vec2 center,
                      float radiusPx) {
  const float paperLuma =
      analysis.background.colors.getOrDefault(Cell::fromPoint(center * (1.0F / kTileSizePx)))
          .getLuma();
  // Glare lightens the ink, but within the rings the zone's color is known.
  const Zone& zone =
      analysis.print.zones[analysis.print.zoneIndices.getOrDefault(Cell::fromPoint(center))];
  const float inkLuma = isOutsideRings(analysis.sheet, center) ? paperLuma : zone.color.getLuma();
  const float polarity = inkLuma < kMaxInkLuma ? 1.0F : -1.0F;
  const float minLevels = kBaseRidgeLevels + kRidgeLevelsPerLuma * paperLuma +
                          kNoiseMultiple * analysis.evidence.noiseLevels;
  const float flankPx = kFlankDistancePx * std::max(analysis.sheet.blurPx, getTearScale(radiusPx));
  const int halfWidthPx = static_cast<int>(std::lround(kRimHalfWidthPx * getTearScale(radiusPx)));
  const float paperLevel = polarity * paperLuma;
  float ridgeCount = 0;
  float hiddenCount = 0;
  // Opposite sectors share a count. Two parallel lines leave one of the counts at zero.
  std::array<int, kRayCount / 2 / kSectorRayCount> sectorCounts{};
  for (int index = 0; index < kRayCount; ++index) {
    const Vec2 direction = getRayDirections()[index];
    int& sectorCount = sectorCounts[index / kSectorRayCount % sectorCounts.size()];
    const auto getCell = [&](float distance) {
      return Cell::fromPoint(center + direction * distance);
    };
    const auto getLevel = [&](float distance) {
      return polarity * analysis.sheet.pixels.getOrDefault(getCell(distance)).getColor().getLuma();
    };
    if (hidden.getOrDefault(getCell(radiusPx)) != 0) {
      hiddenCount += 1;
      sectorCount += 1;
      continue;
    }
    float crest = -INFINITY;
    for (int offsetPx = -halfWidthPx; offsetPx <= halfWidthPx; ++offsetPx)
      crest = std::max(crest, getLevel(radiusPx + static_cast<float>(offsetPx)));
    const float outerFlank = getLevel(radiusPx + flankPx);
    if (crest - std::max({getLevel(radiusPx - flankPx), outerFlank, paperLevel}) > minLevels) {
      ridgeCount += 1;
      sectorCount += 1;
    }
    const bool isStray = outerFlank - paperLevel > kStrayLevelsRatio * minLevels &&
                         hidden.getOrDefault(getCell(radiusPx + flankPx)) == 0;
    ridgeCount -= isStray ? kStrayPenalty : 0;
  }
  if (std::ranges::min(sectorCounts) < kMinSectorCount) return 0;
  return ridgeCount / (kRayCount - std::min(hiddenCount, kMaxHiddenShare * kRayCount));
}

}  // namespace

std::vector<Rim> findRims(const SheetAnalysis& analysis, float radiusPx) {
  if (radiusPx < kMinRadiusPx) return {};
  const float middlePx = radiusPx - kRimHalfWidthPx;
  ByteGrid hidden = dilateSquare(analysis.evidence.printed, kPrintHaloPx);
  ByteGrid faintMarks = analysis.evidence.strengths;
  std::ranges::transform(faintMarks.values, hidden.values, faintMarks.values.begin(),
                         [](std::uint8_t strength, std::uint8_t isHidden) {
                           return (strength != 0) & (isHidden == 0);
                         });

  std::vector<Rim> candidates;
  for (const Cell peak : findPeaks(faintMarks, middlePx)) {
    Rim best{peak.getCenter(), measureRimShare(analysis, hidden, peak.getCenter(), middlePx)};
    if (best.confidence < kMinCandidateShare) continue;
    for (const Cell step : kNeighborSteps) {
      if (!hidden.contains(peak + step)) continue;
      const Vec2 center = (peak + step).getCenter();
      const float share = measureRimShare(analysis, hidden, center, middlePx);
      if (share > best.confidence) best = {center, share};
    }
    candidates.push_back(best);
  }
  std::ranges::stable_sort(candidates, std::greater{}, &Rim::confidence);

  std::vector<Rim> rims;
  for (const Rim& candidate : candidates) {
    const auto isSame = [&](const Rim& rim) {
      return getDistance(rim.center, candidate.center) < kMinSeparation * radiusPx;
    };
    if (std::ranges::any_of(rims, isSame)) continue;
    const float share = measureRimShare(analysis, hidden, candidate.center, middlePx);
    if (share < kMinRimShare) continue;
    rims.push_back({candidate.center, kRimShare.rate(share)});
    visitDisc(hidden, candidate.center, radiusPx + kRimHalfWidthPx,
              [&](Cell cell) { hidden.at(cell) = 1; });
  }
  return rims;
}

bool isRimPiece(const Disc& disc, const Disc& rim) {
  return disc.radius < kMaxPieceRadius * rim.radius &&
         getDistance(disc.center, rim.center) < kMaxPieceDistance * rim.radius;
}

std::optional<float> findRimRadius(const SheetAnalysis& analysis) {
  std::optional<float> bestRadiusPx;
  float bestScore = 0;
  for (float radiusPx = kMinSearchRadiusPx; radiusPx < kMaxRadiusPx; radiusPx *= kRadiusStep) {
    float score = 0;
    // A small circle fits stray strokes more easily, so a rim counts by its size.
    for (const Rim& rim : findRims(analysis, radiusPx))
      score += rim.confidence * rim.confidence * radiusPx;
    if (score <= bestScore) continue;
    bestScore = score;
    bestRadiusPx = radiusPx;
  }
  return bestRadiusPx;
}

}  // namespace rangeseal
