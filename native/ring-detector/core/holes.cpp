#include "holes.h"

#include "candidates.h"
#include "membership.h"
#include "profile_search.h"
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
constexpr float kMinCredibility = 0.1F;
constexpr float kMaxDoubtfulCredibility = 0.8F;
// No backing has the color of a blue or green figure.
constexpr float kMaxBlackChromaLevels = 12;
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

// Rates a population, which may also consist of pasters or of the pieces of broken rims.
float rateCredibility(const Population& population) {
  std::vector<float> pasterRatings;
  for (const Candidate& member : population.members)
    pasterRatings.push_back(ratePaster(member.disc, member.features));
  return std::max(population.coherence * population.coherence * (1 - getMedian(pasterRatings)),
                  kMinCredibility);
}

struct HoleSet {
  std::vector<Hole> holes;
  // From 0 to 1.
  float credibility = kMinCredibility;
  // The holes are dark openings among scraps, and share no radius.
  bool isPatched = false;
};

HoleSet findHolesOfRadius(const SheetAnalysis& analysis, const std::vector<MeasuredBlob>& blobs,
                          float radiusPx) {
  std::vector<Candidate> candidates;
  for (const MeasuredBlob& blob : blobs) {
    std::ranges::move(findCandidates(analysis, blob, radiusPx), std::back_inserter(candidates));
  }
  const Population population = describePopulation(analysis, candidates);
  if (population.isPatched) return {findDarkOpenings(analysis, blobs), kMinCredibility, true};

  std::vector<Hole> holes;
  for (const Candidate& candidate : candidates) {
    holes.push_back({candidate.disc,
                     candidate.confidence * rateMembership(analysis, population, candidate),
                     candidate.coreRatio < kMaxFragmentCoreRatio, candidate.siblingCount,
                     rateLabel(analysis, candidate.disc, candidate.features) > 0});
  }

  if (population.isHollow &&
      (radiusPx > kMinBlurredRadiusPx || population.markedShare < kMaxHollowMarkedShare)) {
    appendRims(analysis, population, radiusPx, holes);
  }
  const float bulletRadiusPx =
      measureBulletRadius(analysis.sheet, listCenters(population.members), radiusPx);
  for (Hole& hole : holes) hole.disc.radius = bulletRadiusPx;
  return {holes, rateCredibility(population)};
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

// A dark backing behind a black figure can leave only broken rims, which make no good blobs.
std::vector<Hole> findRimHoles(const SheetAnalysis& analysis) {
  Population inkColored;
  inkColored.color = analysis.print.zones[0].color;
  if (inkColored.color.getChroma().getMagnitude() > kMaxBlackChromaLevels) return {};
  const std::optional<float> radiusPx = findRimRadius(analysis);
  if (!radiusPx) return {};
  std::vector<Hole> holes;
  appendRims(analysis, inkColored, *radiusPx, holes);
  return holes;
}

// Returns the rims instead of `found` when they are clearly the better explanation.
HoleSet preferRims(const SheetAnalysis& analysis, HoleSet found) {
  if (found.credibility > kMaxDoubtfulCredibility &&
      found.credibility * sumConfidence(found.holes) >= kMinConvincingConfidence)
    return found;
  std::vector<Hole> rims = findRimHoles(analysis);
  const float rimConfidence = sumConfidence(rims);
  float rivalConfidence = sumConfidence(found.holes);
  // Creases and digits make a few rims too, so only convincing ones profit from doubt in the blobs.
  if (rimConfidence > kMinConvincingConfidence) {
    std::vector<Hole> rivals = found.holes;
    for (const Hole& rim : rims)
      std::erase_if(rivals, [&](const Hole& hole) { return isRimPiece(hole.disc, rim.disc); });
    rivalConfidence = found.credibility * sumConfidence(rivals);
  }
  if (rimConfidence <= rivalConfidence + kMinRimAdvantage) return found;
  const float radiusPx = measureRimRadius(analysis.sheet, listCenters(rims), rims[0].disc.radius);
  for (Hole& hole : rims) hole.disc.radius = radiusPx;
  return {rims};
}

// The first measurement starts from the blobs' centers and outlines, which tears distort.
void remeasureRadius(const Sheet& sheet, std::vector<Hole>& holes) {
  if (holes.empty()) return;
  const float radiusPx = measureEdgeRadius(sheet, listCenters(holes), holes[0].disc.radius);
  for (Hole& hole : holes) hole.disc.radius = radiusPx;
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

  const bool isSilhouette = options.targetType == TargetType::silhouette;
  const std::optional<float> radiusPx = findCommonRadius(votes, expectedRadii);
  HoleSet found = radiusPx ? findHolesOfRadius(analysis, blobs, *radiusPx) : HoleSet{};
  if (isSilhouette) found = preferRims(analysis, std::move(found));
  std::erase_if(found.holes, [](const Hole& hole) { return !(hole.confidence >= kMinConfidence); });
  std::vector<Hole> holes = suppressFragments(std::move(found.holes));
  if (isSilhouette && !found.isPatched) {
    holes = matchProfile(analysis, std::move(holes));
    remeasureRadius(analysis.sheet, holes);
  }
  for (Hole& hole : holes) hole.disc.radius = snapRadius(hole.disc.radius, expectedRadii);
  return holes;
}

}  // namespace rangeseal
