#include "population.h"

namespace rangeseal {
namespace {

constexpr float kClearConfidence = 0.5F;
constexpr float kSameColorRating = 0.5F;
constexpr Ramp kStrongContrast{0.9F, 5};
constexpr float kBaseWeight = 0.25F;
constexpr Ramp kCoherentShare{0.45F, 0.7F};
constexpr Ramp kCoherentCount{1, 3};
// Torn holes mix the backing with paper, so their color says little.
constexpr Ramp kCoherentRoundness{0.55F, 0.75F};
constexpr float kMaxHollowMarkedShare = 0.65F;
constexpr float kMaxCamouflageLevels = 28;
constexpr float kMaxRimOutsideRadii = 0.25F;

constexpr float kMinPatchCount = 11;
constexpr float kMaxPatchedColorShare = 0.75F;
constexpr float kMaxPatchedTypicalShare = 0.45F;
constexpr float kMaxPatchedRoundness = 0.8F;
constexpr float kSameSizeTolerance = 0.2F;

// A ratio to the population's median.
constexpr Ramp kSimilarMarkedShare{0.5F, 0.8F};

constexpr Ramp kSimilarRoundness{0.45F, 0.75F};
constexpr float kMinSolidCoreRatio = 0.9F;
constexpr float kTwinTolerancePx = 4;
constexpr Ramp kStrokeShare{0.9F, 0.72F};
// Where the holes are torn, they have gaps like a digit.
constexpr Ramp kSolidPopulation{0.2F, 0.88F};
constexpr Ramp kFlapShare{0.85F, 0.65F};
constexpr float kShareFloor = 0.1F;
constexpr Ramp kStrokeRoundness{0.6F, 0.4F};
// A solid round disc is a hole in any color: the backing may be shot away behind it.
constexpr Ramp kSolidShare{0.75F, 0.9F};
constexpr Ramp kRoundShare{0.55F, 0.8F};
constexpr float kMaxGlareLevels = 70;
constexpr float kOutlierPenalty = 0.8F;
constexpr float kMinCoherenceOutside = 0.7F;
constexpr int kMinComparableCount = 2;
constexpr int kMaxSiblingCountOutside = 3;

// Isolated, strong, round discs count the most.
float getWeight(const Candidate& candidate) {
  return candidate.confidence * kStrongContrast.rate(candidate.features.strength) *
         (kBaseWeight + candidate.features.roundness) / static_cast<float>(candidate.siblingCount);
}

std::vector<Candidate> selectSameColor(std::vector<Candidate> candidates, Color color) {
  std::erase_if(candidates, [&](const Candidate& other) {
    return rateSameColor(color, other.features.color) < kSameColorRating;
  });
  return candidates;
}

float sumWeights(const std::vector<Candidate>& candidates) {
  float sum = 0;
  for (const Candidate& candidate : candidates) sum += getWeight(candidate);
  return sum;
}

template <typename Getter>
float getMedianOf(const std::vector<Candidate>& candidates, Getter getValue) {
  std::vector<float> values;
  for (const Candidate& candidate : candidates) values.push_back(getValue(candidate.features));
  return getMedian(values);
}

float countBlobs(const std::vector<Candidate>& candidates) {
  float count = 0;
  for (const Candidate& candidate : candidates)
    count += 1 / static_cast<float>(candidate.siblingCount);
  return count;
}

bool isPatched(const std::vector<Candidate>& clear, const Population& population) {
  std::vector<Candidate> typical = population.members;
  std::erase_if(typical, [](const Candidate& member) {
    return std::abs(member.coreRatio - 1) > kSameSizeTolerance;
  });
  return countBlobs(clear) >= kMinPatchCount &&
         countBlobs(typical) < kMaxPatchedTypicalShare * countBlobs(clear) &&
         countBlobs(population.members) < kMaxPatchedColorShare * countBlobs(clear) &&
         population.roundness < kMaxPatchedRoundness;
}

bool isCamouflaged(const Population& population, Color paperColor) {
  return (population.color - paperColor).getMagnitude() < kMaxCamouflageLevels;
}

// Small, bold digits blur into discs, but they still come in pairs about the center.
bool hasLabelTwin(const Sheet& sheet, const Population& population, Vec2 center) {
  const Vec2 mirrored = sheet.center * 2 - center;
  return getDistance(center, mirrored) > 2 * kTwinTolerancePx &&
         std::ranges::any_of(population.labelCenters, [&](Vec2 other) {
           return getDistance(other, mirrored) < kTwinTolerancePx;
         });
}

float rateSimilarity(const Population& population, const Candidate& candidate) {
  const HoleFeatures& features = candidate.features;
  float colorRating = 0;
  for (const Candidate& member : population.members) {
    // Glare adds the same light to a hole and to the paper around it.
    const float glare =
        features.surroundColor.getMinChannel() - member.features.surroundColor.getMinChannel();
    const Color veiled = member.features.color +
                         Color{1, 1, 1} * std::clamp(glare, -kMaxGlareLevels, kMaxGlareLevels);
    colorRating += std::max(rateSameColor(features.color, member.features.color),
                            rateSameColor(features.color, veiled));
  }
  // One vote may be the candidate's own.
  const float neededCount = std::max(static_cast<float>(population.members.size()) / 3, 1.0F);
  return std::min(colorRating / neededCount, 1.0F) *
         kSimilarMarkedShare.rate(features.markedShare / population.markedShare) *
         (candidate.coreRatio < kMinSolidCoreRatio
              ? kSimilarRoundness.rate(features.roundness / population.roundness)
              : 1);
}

}  // namespace

Population describePopulation(const SheetAnalysis& analysis,
                              const std::vector<Candidate>& candidates) {
  std::vector<Candidate> clear = candidates;
  std::erase_if(clear, [&](const Candidate& candidate) {
    return candidate.confidence < kClearConfidence ||
           isOutsideRings(analysis.sheet, candidate.disc.center) ||
           rateLabel(analysis, candidate.disc, candidate.features) > 0;
  });
  Population population;
  for (const Candidate& candidate : candidates) {
    if (rateLabel(analysis, candidate.disc, candidate.features) > 0)
      population.labelCenters.push_back(candidate.disc.center);
  }
  for (const Candidate& candidate : clear) {
    std::vector<Candidate> group = selectSameColor(clear, candidate.features.color);
    if (sumWeights(group) > sumWeights(population.members)) population.members = std::move(group);
  }
  const std::vector<Candidate>& members = population.members;
  if (members.empty()) return population;

  const float colorShare = sumWeights(members) / sumWeights(clear);
  population.markedShare =
      getMedianOf(members, [](const HoleFeatures& features) { return features.markedShare; });
  population.coreMarkedShare =
      getMedianOf(members, [](const HoleFeatures& features) { return features.coreMarkedShare; });
  population.roundness =
      getMedianOf(members, [](const HoleFeatures& features) { return features.roundness; });
  std::vector<Color> colors;
  for (const Candidate& member : members) colors.push_back(member.features.color);
  population.color = getMedianColor(colors);
  population.coherence = kCoherentShare.rate(colorShare) *
                         kCoherentCount.rate(static_cast<float>(members.size())) *
                         kCoherentRoundness.rate(population.roundness);
  population.isPatched = isPatched(clear, population);
  population.isHollow =
      (population.coherence > 0 || population.markedShare < kMaxHollowMarkedShare) &&
      std::ranges::any_of(analysis.print.zones,
                          [&](const Zone& zone) { return isCamouflaged(population, zone.color); });
  return population;
}

bool isRimExpected(const SheetAnalysis& analysis, const Population& population, Vec2 point) {
  const Color background =
      analysis.background.colors.getOrDefault(Cell::fromPoint(point * (1.0F / kTileSizePx)));
  const bool isSilhouette = analysis.sheet.targetType == TargetType::silhouette;
  return getOutsideRadii(analysis.sheet, point) < (isSilhouette ? kMaxRimOutsideRadii : 0) &&
         rateSameColor(background, population.color) > 0;
}

float rateMembership(const SheetAnalysis& analysis, const Population& population,
                     const Candidate& candidate) {
  const HoleFeatures& features = candidate.features;
  const bool isOutside = isOutsideRings(analysis.sheet, candidate.disc.center);
  if (isOutside && candidate.siblingCount > kMaxSiblingCountOutside) return 0;
  const float label = rateLabel(analysis, candidate.disc, features);
  const float coreRatio =
      (features.coreMarkedShare + kShareFloor) / (population.coreMarkedShare + kShareFloor);
  const float strokes =
      std::max(kStrokeShare.rate(coreRatio),
               kStrokeRoundness.rate(features.roundness) * population.coherence) *
      (population.members.empty() ? 1 : kSolidPopulation.rate(population.markedShare));
  // Torn flaps between merged holes have gaps too.
  const float flap = candidate.siblingCount > 1
                         ? kFlapShare.rate(coreRatio) * (1 - kRoundShare.rate(features.roundness))
                         : 0;
  const bool hasTwin = hasLabelTwin(analysis.sheet, population, candidate.disc.center);
  const float labelFactor = 1 - kOutlierPenalty * std::max(label * (hasTwin ? 1 : strokes), flap);
  if (population.members.empty()) return isOutside && candidate.siblingCount > 1 ? 0 : labelFactor;
  const float evidence = kSolidShare.rate(features.markedShare) *
                         kRoundShare.rate(features.roundness) * (1 - label) *
                         (1 - ratePaster(candidate.disc, features)) * (candidate.siblingCount == 1);
  const float rating = std::max(rateSimilarity(population, candidate), evidence);
  // A hole in ink does not look like a hole in bare paper.
  const auto getZone = [&](const Candidate& other) {
    return analysis.print.zoneIndices.getOrDefault(Cell::fromPoint(other.disc.center));
  };
  const bool isComparable =
      std::ranges::count(population.members, getZone(candidate), getZone) >= kMinComparableCount;
  const float coherence =
      std::max(isComparable ? population.coherence : 0, isOutside ? kMinCoherenceOutside : 0);
  return labelFactor * (1 - kOutlierPenalty * coherence * (1 - rating));
}

}  // namespace rangeseal
