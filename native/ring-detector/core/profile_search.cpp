#include "profile_search.h"

#include "profile_seeds.h"

namespace rangeseal {
namespace {

constexpr int kMinReferenceCount = 3;
constexpr int kMaxReferenceCount = 16;
constexpr int kMaxReferenceSiblingCount = 2;

// Misfits and advantages are in variances. Below this, the references share no profile.
constexpr float kMinTypicalAdvantage = 0.4F;
constexpr float kMaxSeedMisfit = 4;
constexpr float kMinOutlierMisfit = 4;
constexpr float kMinRecenteringSaving = 0.1F;
constexpr int kMinPasterSiblingCount = 3;
// The score that one variance of misfit above the typical one costs.
constexpr float kMisfitPenalty = 0.4F;
constexpr float kAdvantageWeight = 0.5F;
constexpr float kMinScore = 0.38F;
// Stays below 0.6, so that the editor marks the hole for a second look.
constexpr Ramp kScoreConfidence{-0.3F, 1.9F};

// These are multiples of the profile's contrast.
constexpr float kMinGain = 0.4F;
constexpr float kMinWeakRayGain = 0.38F;

// A thick line or digit is as solid as a small hole over a backing of the print's color.
constexpr float kMaxPrintedShare = 0.72F;
constexpr float kMinOnPrintShare = 0.5F;

// These are multiples of the hole's radius.
constexpr float kMinSeparation = 1.05F;
constexpr float kMinSeedSeparation = 0.7F;
constexpr std::array<float, 4> kRefinementSteps{0.2F, 0.1F, 0.1F, 0.05F};
constexpr std::array<Vec2, 4> kRefinementDirections{{{1, 0}, {-1, 0}, {0, 1}, {0, -1}}};

struct Match {
  Vec2 center;
  ProfileFit fit;

  float getCost() const { return fit.misfit - kAdvantageWeight * fit.advantage; }
};

// The profile, and the median fit of the holes that it was learned from.
struct Reference {
  HoleProfile profile;
  float misfit = 0;
  float advantage = 0;

  // Returns 1 for a fit as good as the median, and about 0 for unshot paper.
  float scoreFit(const ProfileFit& fit) const {
    return std::min(fit.advantage / advantage, 1.0F) -
           kMisfitPenalty * std::max(fit.misfit - misfit, 0.0F);
  }
};

std::optional<Reference> learnReference(const SheetAnalysis& analysis, std::vector<Hole> holes) {
  const std::vector<Vec2> neighbors = listCenters(holes);
  std::erase_if(holes, [](const Hole& hole) {
    return hole.isFragment || hole.siblingCount > kMaxReferenceSiblingCount;
  });
  if (getCount(holes) < kMinReferenceCount) return std::nullopt;
  holes.resize(std::min(getCount(holes), kMaxReferenceCount));
  const HoleProfile profile = learnProfile(analysis, listCenters(holes), holes[0].disc.radius);
  std::vector<float> misfits;
  std::vector<float> advantages;
  for (const Hole& hole : holes) {
    const ProfileFit fit = fitProfile(analysis, profile, hole.disc.center, neighbors);
    misfits.push_back(fit.misfit);
    advantages.push_back(fit.advantage);
  }
  const Reference reference{profile, getMedian(misfits), getMedian(advantages)};
  if (reference.advantage < kMinTypicalAdvantage) return std::nullopt;
  return reference;
}

// Drops the discs that were cut from a paster or a digit. Any other disc may show another backing.
void eraseOutliers(const SheetAnalysis& analysis, const HoleProfile& profile,
                   std::vector<Hole>& holes) {
  const std::vector<Vec2> centers = listCenters(holes);
  std::erase_if(holes, [&](const Hole& hole) {
    if (hole.siblingCount < kMinPasterSiblingCount && !hole.isLabelLike) return false;
    const ProfileFit fit = fitProfile(analysis, profile, hole.disc.center, centers);
    return fit.gain > kMinGain && fit.openingMisfit > kMinOutlierMisfit;
  });
}

Match refineMatch(const SheetAnalysis& analysis, const HoleProfile& profile, Match best,
                  const std::vector<Vec2>& neighbors) {
  for (const float step : kRefinementSteps) {
    for (const Vec2 direction : kRefinementDirections) {
      const Vec2 center = best.center + direction * (step * profile.radiusPx);
      const Match match{center, fitProfile(analysis, profile, center, neighbors)};
      if (match.getCost() < best.getCost()) best = match;
    }
  }
  return best;
}

// A tear, a line or a neighbor pulls a blob's disc off the hole's center.
void recenterHoles(const SheetAnalysis& analysis, const Reference& reference,
                   std::vector<Hole>& holes) {
  for (Hole& hole : holes) {
    std::vector<Vec2> neighbors = listCenters(holes);
    neighbors.erase(neighbors.begin() + (&hole - holes.data()));
    Vec2& center = hole.disc.center;
    const Match start{center, fitProfile(analysis, reference.profile, center, neighbors)};
    const Match best = refineMatch(analysis, reference.profile, start, neighbors);
    if (start.getCost() - best.getCost() > kMinRecenteringSaving &&
        reference.scoreFit(best.fit) > kMinScore)
      center = best.center;
  }
}

// Returns the credible matches away from `centers`, the best first.
std::vector<Match> findMatches(const SheetAnalysis& analysis, const Reference& reference,
                               const std::vector<Vec2>& centers) {
  const HoleProfile& profile = reference.profile;
  std::vector<Match> matches;
  for (const Vec2 seed : findProfileSeeds(analysis, profile)) {
    if (isNearAny(centers, seed, kMinSeedSeparation * profile.radiusPx)) continue;
    const ProfileFit fit = fitProfile(analysis, profile, seed, centers);
    if (fit.misfit > kMaxSeedMisfit || fit.gain < kMinGain) continue;
    const Match match = refineMatch(analysis, profile, {seed, fit}, centers);
    if (reference.scoreFit(match.fit) > kMinScore && match.fit.weakRayGain > kMinWeakRayGain &&
        match.fit.printedShare < kMaxPrintedShare)
      matches.push_back(match);
  }
  // More matches on print than there are known holes mean that the print resembles the profile.
  const auto isOnPrint = [](const Match& match) {
    return match.fit.printedShare > kMinOnPrintShare;
  };
  if (std::ranges::count_if(matches, isOnPrint) > getCount(centers))
    std::erase_if(matches, isOnPrint);
  std::ranges::stable_sort(matches, {}, &Match::getCost);
  return matches;
}

}  // namespace

std::vector<Hole> matchProfile(const SheetAnalysis& analysis, std::vector<Hole> holes) {
  const std::optional<Reference> reference = learnReference(analysis, holes);
  if (!reference) return holes;
  const float radiusPx = reference->profile.radiusPx;
  eraseOutliers(analysis, reference->profile, holes);
  recenterHoles(analysis, *reference, holes);
  for (const auto& [center, fit] : findMatches(analysis, *reference, listCenters(holes))) {
    if (!isNearAny(listCenters(holes), center, kMinSeparation * radiusPx))
      holes.push_back({{center, radiusPx}, kScoreConfidence.rate(reference->scoreFit(fit))});
  }
  std::ranges::stable_sort(holes, std::greater{}, &Hole::confidence);
  return holes;
}

}  // namespace rangeseal
