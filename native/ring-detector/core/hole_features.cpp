#include "hole_features.h"

namespace rangeseal {
namespace {

constexpr float kOutlineHalfWidthPx = 1.5F;
constexpr float kRimReachShare = 0.4F;
constexpr float kRoundnessTolerancePx = 0.4F;
constexpr float kRegularityTolerancePx = 0.8F;
constexpr float kStepQuantile = 0.35F;
constexpr float kMinUnevenLevels = 12;
constexpr float kUnevenLevelsPerLuma = 0.12F;
// These are multiples of the disc's radius.
constexpr float kInteriorRadius = 0.7F;
constexpr float kRoundnessTolerance = 0.14F;
constexpr std::array<float, 2> kSurroundRadii{1.7F, 2.3F};
constexpr float kSquareTolerance = 0.045F;
constexpr float kFreeRadius = 1.1F;
constexpr float kSiblingRadius = 1.35F;

float getShare(float count, float total) {
  return count / std::max(total, 1.0F);
}

// Returns the mean contrast of the marks in levels.
float measureInterior(const SheetAnalysis& analysis, const Blob& blob, const Disc& disc,
                      HoleFeatures& features) {
  const auto& [sheet, print, background, evidence, labelAxis] = analysis;
  float pixelCount = 0;
  float printedCount = 0;
  float markCount = 0;
  float contrastSum = 0;
  std::vector<Color> colors;
  visitDisc(sheet.pixels, disc.center, disc.radius, [&](Cell cell) {
    pixelCount += 1;
    printedCount += evidence.printed.at(cell);
    features.fill += blob.contains(cell.getCenter());
    if (evidence.printed.at(cell) == 0 &&
        getDistance(cell.getCenter(), disc.center) < kInteriorRadius * disc.radius) {
      colors.push_back(sheet.pixels.at(cell).getColor());
      features.coreMarkedShare += evidence.marks.at(cell);
    }
    if (evidence.marks.at(cell) == 0) return;
    const Color contrast = getContrast(sheet, print, background, cell);
    markCount += 1;
    contrastSum += contrast.getMagnitude();
    features.strength += evidence.strengths.at(cell);
    features.printShare +=
        isPrintColor(contrast, print.zones[print.zoneIndices.at(cell)].printContrast);
  });
  const float contrastLevels = getShare(contrastSum, markCount);
  features.fill = getShare(features.fill, pixelCount);
  features.explainedShare = getShare(printedCount, pixelCount);
  features.markedShare = getShare(markCount, pixelCount - printedCount);
  features.strength = getShare(features.strength, markCount) / kUnitStrength;
  features.printShare = getShare(features.printShare, markCount);
  features.coreMarkedShare = getShare(features.coreMarkedShare, static_cast<float>(colors.size()));
  features.color = getMedianColor(colors);
  for (const Color color : colors) features.texture += (color - features.color).getMagnitude();
  features.texture = getShare(features.texture, contrastLevels * static_cast<float>(colors.size()));
  return contrastLevels;
}

void measureSurround(const SheetAnalysis& analysis, const Disc& disc,
                     const std::vector<Vec2>& siblings, HoleFeatures& features) {
  constexpr float kProbeCount = kRayCount * kSurroundRadii.size();
  std::vector<Color> colors;
  for (const Vec2 direction : getRayDirections()) {
    for (const float radius : kSurroundRadii) {
      const Vec2 point = disc.center + direction * (radius * disc.radius);
      const Cell cell = Cell::fromPoint(point);
      if (isNearAny(siblings, point, kSiblingRadius * disc.radius) ||
          analysis.evidence.printed.getOrDefault(cell) != 0) {
        continue;
      }
      const Pixel pixel = analysis.sheet.pixels.getOrDefault(cell);
      features.clutter += (pixel.alpha == 0 || analysis.evidence.marks.at(cell) != 0) / kProbeCount;
      colors.push_back(pixel.getColor());
    }
  }
  features.surroundColor = getMedianColor(colors);
  const float maxLevels =
      kMinUnevenLevels + kUnevenLevelsPerLuma * features.surroundColor.getLuma();
  for (const Color color : colors) {
    features.unevenness +=
        ((color - features.surroundColor).getMagnitude() > maxLevels) / kProbeCount;
  }
}

// `lengths` are the distances to the outline along getRayDirections().
void measureRegularity(const std::array<float, kRayCount>& lengths, HoleFeatures& features) {
  const auto getShareNearMedian = [](const std::vector<float>& sizes, float toleranceShare) {
    const float median = getMedian(sizes);
    const auto isNear = [=](float size) {
      return std::abs(size - median) < std::max(kRegularityTolerancePx, toleranceShare * median);
    };
    return static_cast<float>(std::ranges::count_if(sizes, isNear)) / kRayCount;
  };
  // The fourth harmonic of a square's outline peaks at its corners.
  Vec2 harmonic;
  for (int index = 0; index < kRayCount; ++index) {
    harmonic = harmonic + getRayDirections()[4 * index % kRayCount] * lengths[index];
  }
  const Vec2 side = Vec2::fromAngle((harmonic.getAngle() + kPi) / 4);
  std::vector<float> halfSides;
  for (int index = 0; index < kRayCount; ++index) {
    const Vec2 end = getRayDirections()[index] * lengths[index];
    halfSides.push_back(std::max(std::abs(end.dot(side)), std::abs(end.cross(side))));
  }
  features.circularity = getShareNearMedian({lengths.begin(), lengths.end()}, 0);
  features.squareness = getShareNearMedian(halfSides, kSquareTolerance);
}

// Returns the typical color step across the outline in levels.
float measureOutline(const SheetAnalysis& analysis, const Blob& blob, const Disc& disc,
                     const std::vector<Vec2>& siblings, HoleFeatures& features) {
  const Sheet& sheet = analysis.sheet;
  const auto getColor = [&](Vec2 point) {
    return sheet.pixels.getOrDefault(Cell::fromPoint(point)).getColor();
  };
  float freeCount = 0;
  std::array<float, kRayCount> lengths;
  std::vector<float> steps;
  for (int index = 0; index < kRayCount; ++index) {
    const Vec2 direction = getRayDirections()[index];
    const float length = blob.castRay(disc.center, direction, 2 * disc.radius);
    lengths[index] = length;
    const Vec2 end = disc.center + direction * length;
    if (isNearAny(siblings, disc.center + direction * (kFreeRadius * disc.radius),
                  0.99F * kFreeRadius * disc.radius))
      continue;
    if (length < (1 + kRoundnessTolerance) * disc.radius &&
        blob.isHidden(end + direction * kRoundnessTolerancePx))
      continue;
    freeCount += 1;
    features.roundness +=
        std::abs(length - disc.radius) < kRoundnessTolerancePx + kRoundnessTolerance * disc.radius;
    const Vec2 reach = direction * (kOutlineHalfWidthPx * sheet.blurPx);
    if (sheet.pixels.contains(Cell::fromPoint(end + reach)) &&
        analysis.print.lineIndices.at(Cell::fromPoint(end + reach)) == 0) {
      // A thin rim lies between the outline and the inner sample.
      const Color outside = getColor(end + reach);
      steps.push_back(std::max((getColor(end - reach) - outside).getMagnitude(),
                               (getColor(end - reach * kRimReachShare) - outside).getMagnitude()));
    }
  }
  features.roundness = (features.roundness + 1) / (freeCount + 2);
  measureRegularity(lengths, features);
  return steps.empty() ? INFINITY : getQuantile(steps, kStepQuantile);
}

}  // namespace

HoleFeatures measureFeatures(const SheetAnalysis& analysis, const Blob& blob, const Disc& disc,
                             const std::vector<Vec2>& siblings) {
  HoleFeatures features;
  const float contrastLevels = measureInterior(analysis, blob, disc, features);
  features.sharpness =
      getShare(measureOutline(analysis, blob, disc, siblings, features), contrastLevels);
  measureSurround(analysis, disc, siblings, features);
  return features;
}

}  // namespace rangeseal
