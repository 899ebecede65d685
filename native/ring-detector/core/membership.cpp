#include "membership.h"

namespace rangeseal {
namespace {

constexpr float kMaxPenalty = 0.8F;

// These rate ratios to the population's median.
constexpr Ramp kSimilarMarkedShare{0.5F, 0.8F};
constexpr Ramp kSimilarRoundness{0.45F, 0.75F};
constexpr Ramp kStrokeShare{0.9F, 0.72F};
constexpr Ramp kFlapShare{0.85F, 0.65F};
// Keeps a ratio of shares finite for a hollow population.
constexpr float kShareFloor = 0.1F;

constexpr float kMaxGlareLevels = 70;
constexpr float kMinAgreeingShare = 1.0F / 3;
constexpr float kMinSolidCoreRatio = 0.9F;
constexpr Ramp kSolidShare{0.75F, 0.9F};
constexpr Ramp kRoundShare{0.55F, 0.8F};

constexpr float kTwinTolerancePx = 4;
constexpr Ramp kStrokeRoundness{0.6F, 0.4F};
// Where the holes are torn, they have gaps like a digit.
constexpr Ramp kSolidPopulation{0.2F, 0.88F};

constexpr int kMinComparableCount = 2;
constexpr float kMinCoherenceOutside = 0.7F;
constexpr int kMaxSiblingCountOutside = 3;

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
  const float neededCount =
      std::max(kMinAgreeingShare * static_cast<float>(population.members.size()), 1.0F);
  return std::min(colorRating / neededCount, 1.0F) *
         kSimilarMarkedShare.rate(features.markedShare / population.markedShare) *
         (candidate.coreRatio < kMinSolidCoreRatio
              ? kSimilarRoundness.rate(features.roundness / population.roundness)
              : 1);
}

// Rates the disc as a printed digit, or as a torn flap between merged holes. Both have gaps.
float rateLabelOrFlap(const SheetAnalysis& analysis, const Population& population,
                      const Candidate& candidate) {
  const HoleFeatures& features = candidate.features;
  const float solidity =
      (features.coreMarkedShare + kShareFloor) / (population.coreMarkedShare + kShareFloor);
  float strokes = std::max(kStrokeShare.rate(solidity),
                           kStrokeRoundness.rate(features.roundness) * population.coherence);
  if (!population.members.empty()) strokes *= kSolidPopulation.rate(population.markedShare);
  if (hasLabelTwin(analysis.sheet, population, candidate.disc.center)) strokes = 1;
  const float flap = candidate.siblingCount > 1
                         ? kFlapShare.rate(solidity) * (1 - kRoundShare.rate(features.roundness))
                         : 0;
  return std::max(rateLabel(analysis, candidate.disc, features) * strokes, flap);
}

// A lone, solid, round disc is a hole in any color: the backing may be shot away behind it.
float rateUnmistakable(const SheetAnalysis& analysis, const Candidate& candidate) {
  if (candidate.siblingCount > 1) return 0;
  const HoleFeatures& features = candidate.features;
  return kSolidShare.rate(features.markedShare) * kRoundShare.rate(features.roundness) *
         (1 - rateLabel(analysis, candidate.disc, features)) *
         (1 - ratePaster(candidate.disc, features));
}

// A hole in ink does not look like a hole in bare paper.
bool hasMembersInZone(const PrintMap& print, const Population& population,
                      const Candidate& candidate) {
  const auto getZone = [&](const Candidate& other) {
    return print.zoneIndices.getOrDefault(Cell::fromPoint(other.disc.center));
  };
  return std::ranges::count(population.members, getZone(candidate), getZone) >= kMinComparableCount;
}

}  // namespace

float rateMembership(const SheetAnalysis& analysis, const Population& population,
                     const Candidate& candidate) {
  const bool isOutside = isOutsideRings(analysis.sheet, candidate.disc.center);
  const int maxSiblingCount = population.members.empty() ? 1 : kMaxSiblingCountOutside;
  if (isOutside && candidate.siblingCount > maxSiblingCount) return 0;
  const float factor = 1 - kMaxPenalty * rateLabelOrFlap(analysis, population, candidate);
  if (population.members.empty()) return factor;

  const float fit =
      std::max(rateSimilarity(population, candidate), rateUnmistakable(analysis, candidate));
  const bool isComparable = analysis.sheet.targetType == TargetType::silhouette ||
                            hasMembersInZone(analysis.print, population, candidate);
  const float coherence =
      std::max(isComparable ? population.coherence : 0, isOutside ? kMinCoherenceOutside : 0);
  return factor * (1 - kMaxPenalty * coherence * (1 - fit));
}

}  // namespace rangeseal
