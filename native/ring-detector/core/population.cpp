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

constexpr float kMaxCamouflageLevels = 28;
constexpr float kMaxRimOutsideRadii = 0.25F;

constexpr float kMinPatchCount = 11;
constexpr float kMaxPatchedColorShare = 0.75F;
constexpr float kMaxPatchedTypicalShare = 0.45F;
constexpr float kMaxPatchedRoundness = 0.8F;
constexpr int kMaxPatchedRoundCount = 3;
constexpr float kSameSizeTolerance = 0.2F;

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
  const auto roundCount = std::ranges::count_if(typical, [](const Candidate& member) {
    return member.features.roundness > kMaxPatchedRoundness && member.siblingCount == 1;
  });
  return roundCount <= kMaxPatchedRoundCount && countBlobs(clear) >= kMinPatchCount &&
         countBlobs(typical) < kMaxPatchedTypicalShare * countBlobs(clear) &&
         countBlobs(population.members) < kMaxPatchedColorShare * countBlobs(clear) &&
         population.roundness < kMaxPatchedRoundness;
}

bool isCamouflaged(const Population& population, Color paperColor) {
  return (population.color - paperColor).getMagnitude() < kMaxCamouflageLevels;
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

}  // namespace rangeseal
