#include "holes.h"

#include "candidates.h"
#include "membership.h"
#include "rims.h"

namespace rangeseal {
namespace {

constexpr float kMinConfidence = 0.3F;
// A rim this close to a hole, in hole radii, is that hole.
constexpr float kSameHoleRadii = 0.8F;
constexpr float kFragmentRadii = 1.8F;
constexpr float kMaxFragmentCoreRatio = 0.62F;

// The summed confidence below which the blobs may have missed the holes altogether.
constexpr float kMinConvincingConfidence = 3.5F;
// A .22 hole in a full-size B-27 measures more than this.
constexpr float kMinBulletRadiusPx = 3;
constexpr float kMinRimAdvantage = 1.5F;
// A smaller solid hole takes on the paper's color through blur alone.
constexpr float kMinBlurredRadiusPx = 5;

constexpr float kMinOpeningRadiusPx = 2.5F;
constexpr float kMaxOpeningAreaRatio = 1.8F;
constexpr float kMinOpeningRoundness = 0.55F;
constexpr float kMaxOpeningLumaRatio = 0.6F;
// Low, so that the editor marks the hole for a second look.
constexpr float kMaxOpeningConfidence = 0.5F;

// Among scraps of every color and size, only a dark, round opening is surely a hole.
std::vector<Hole> findDarkOpenings(const SheetAnalysis& analysis,
                                   const std::vector<MeasuredBlob>& blobs) {
  std::vector<Hole> holes;
  for (const auto& [blob, core, features] : blobs) {
    if (core.radius > kMinOpeningRadiusPx && blob.areaPx < kMaxOpeningAreaRatio * core.getArea() &&
        features.roundness > kMinOpeningRoundness &&
        features.color.getLuma() < kMaxOpeningLumaRatio * features.surroundColor.getLuma()) {
      holes.push_back({core, kMaxOpeningConfidence * rateAppearance(analysis, core, features)});
    }
  }
  return holes;
}

void appendRims(const SheetAnalysis& analysis, const Population& population, float radiusPx,
                std::vector<Hole>& holes) {
  for (const Rim& rim : findRims(analysis, radiusPx)) {
    const auto isSame = [&](const Hole& hole) {
      return hole.confidence >= kMinConfidence &&
             getDistance(hole.disc.center, rim.center) < kSameHoleRadii * radiusPx;
    };
    if (std::ranges::none_of(holes, isSame) && isRimExpected(analysis, population, rim.center)) {
      holes.push_back({{rim.center, radiusPx}, rim.confidence});
    }
  }
}

std::vector<Hole> findHolesOfRadius(const SheetAnalysis& analysis,
                                    const std::vector<MeasuredBlob>& blobs, float radiusPx) {
  std::vector<Candidate> candidates;
  for (const MeasuredBlob& blob : blobs) {
    std::ranges::move(findCandidates(analysis, blob, radiusPx), std::back_inserter(candidates));
  }
  const Population population = describePopulation(analysis, candidates);
  if (population.isPatched) return findDarkOpenings(analysis, blobs);

  std::vector<Hole> holes;
  for (const Candidate& candidate : candidates) {
    holes.push_back({candidate.disc,
                     candidate.confidence * rateMembership(analysis, population, candidate),
                     candidate.coreRatio < kMaxFragmentCoreRatio, candidate.siblingCount});
  }

  if (population.isHollow &&
      (radiusPx > kMinBlurredRadiusPx || population.markedShare < kMaxHollowMarkedShare)) {
    appendRims(analysis, population, radiusPx, holes);
  }
  const float bulletRadiusPx = measureBulletRadius(analysis.sheet, population.members, radiusPx);
  for (Hole& hole : holes) hole.disc.radius = bulletRadiusPx;
  return holes;
}

// Sorts by confidence, and drops the torn-off fragments of a clearer hole.
std::vector<Hole> suppressFragments(std::vector<Hole> holes) {
  std::ranges::stable_sort(holes, std::greater{}, &Hole::confidence);
  std::vector<Hole> kept;
  for (const Hole& hole : holes) {
    const float minDistancePx =
        (hole.isFragment ? kFragmentRadii : kSameHoleRadii) * hole.disc.radius;
    const auto isNear = [&](const Hole& other) {
      return getDistance(other.disc.center, hole.disc.center) < minDistancePx;
    };
    if (std::ranges::none_of(kept, isNear)) kept.push_back(hole);
  }
  return kept;
}

// Counts each blob once, so that cutting blobs into many small discs gains nothing.
float sumConfidence(const std::vector<Hole>& holes) {
  float sum = 0;
  for (const Hole& hole : holes) {
    if (hole.confidence >= kMinConfidence && !hole.isFragment &&
        hole.disc.radius > kMinBulletRadiusPx)
      sum += hole.confidence / static_cast<float>(hole.siblingCount);
  }
  return sum;
}

}  // namespace

std::vector<Hole> findHoles(const SheetAnalysis& analysis, const DetectionOptions& options) {
  std::vector<MeasuredBlob> blobs;
  std::vector<RadiusVote> votes;
  for (Blob& blob : findBlobs(analysis.sheet, analysis.evidence)) {
    blobs.push_back(measureCore(analysis, std::move(blob)));
    votes.push_back(castRadiusVote(analysis, blobs.back()));
  }
  std::vector<float> expectedRadii;
  if (options.caliberInches)
    expectedRadii = listCaliberRadii(analysis.sheet, static_cast<float>(*options.caliberInches));

  std::vector<Hole> holes;
  if (const std::optional<float> radiusPx = findCommonRadius(votes, expectedRadii)) {
    holes = findHolesOfRadius(analysis, blobs, *radiusPx);
  }
  // A dark backing behind a black figure can leave only broken rims, which make no good blobs.
  if (options.targetType == TargetType::silhouette &&
      sumConfidence(holes) < kMinConvincingConfidence) {
    if (const std::optional<float> radiusPx = findRimRadius(analysis)) {
      Population inkColored;
      inkColored.color = analysis.print.zones[0].color;
      std::vector<Hole> rims;
      appendRims(analysis, inkColored, *radiusPx, rims);
      if (sumConfidence(rims) > sumConfidence(holes) + kMinRimAdvantage) holes = rims;
    }
  }
  std::erase_if(holes, [](const Hole& hole) { return !(hole.confidence >= kMinConfidence); });
  for (Hole& hole : holes) hole.disc.radius = snapRadius(hole.disc.radius, expectedRadii);
  return suppressFragments(std::move(holes));
}

}  // namespace rangeseal
