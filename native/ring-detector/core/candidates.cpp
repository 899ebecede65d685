#include "candidates.h"

#include "disc_fit.h"

namespace rangeseal {
namespace {

constexpr Ramp kMeasurableRadiusPx{2.3F, 5};
// A .45 hole in a B-29 has 0.09 of the outer ring's half-width.
constexpr Ramp kPlausibleRadiusRadii{0.115F, 0.095F};
constexpr Ramp kStrongContrast{0.5F, 4.5F};
constexpr Ramp kCompactAreaShare{-0.3F, 0.8F};
constexpr float kBaseRoundnessWeight = 0.1F;
constexpr float kPasterVotePenalty = 0.9F;
constexpr float kLabelVotePenalty = 0.7F;
constexpr float kOutsideVoteWeight = 0.2F;

// These are multiples of the holes' radius.
constexpr float kMinCoreRatio = 0.3F;
constexpr float kMinPasterRatio = 1.35F;
constexpr float kMinRemainderRatio = 0.65F;

constexpr float kMinPasterRating = 0.3F;
constexpr float kPasterCornerRadii = 1.45F;
constexpr float kPasterColorLevels = 15;
constexpr Ramp kFilledShare{0.1F, 0.55F};
// The marks of a torn hole may lie in several blobs.
constexpr float kScatterGain = 1.5F;
// A large, faint blob is shading, unless its outline is made of arcs.
constexpr int kMinClusterSize = 3;
constexpr Ramp kClusterRoundness{0.6F, 0.8F};
constexpr Ramp kClusterStrength{1.6F, 2.4F};

// Clears the core and, for a square paster, the corners of the same color.
void erasePaster(const Sheet& sheet, MeasuredBlob& measured) {
  Blob& blob = measured.blob;
  const Disc core = measured.core;
  visitDisc(blob.mask, core.center - blob.origin, kPasterCornerRadii * core.radius, [&](Cell cell) {
    const Vec2 point = blob.origin + cell.getCenter();
    const Color color = sheet.pixels.getOrDefault(Cell::fromPoint(point)).getColor();
    if (getDistance(point, core.center) < core.radius + 1 ||
        (color - measured.features.color).getMagnitude() < kPasterColorLevels) {
      blob.mask.at(cell) = 0;
    }
  });
  measureBlob(blob);
}

}  // namespace

MeasuredBlob measureCore(const SheetAnalysis& analysis, Blob blob) {
  const Disc core = fitCoreDisc(blob);
  const HoleFeatures features = measureFeatures(analysis, blob, core, {});
  return {std::move(blob), core, features};
}

RadiusVote castRadiusVote(const SheetAnalysis& analysis, const MeasuredBlob& measured) {
  const auto& [blob, core, features] = measured;
  const float size =
      kMeasurableRadiusPx.rate(core.radius) * core.radius *
      kPlausibleRadiusRadii.rate(core.radius / analysis.sheet.model.getOuterRadius());
  const float shape = (kBaseRoundnessWeight + features.roundness * features.roundness) *
                      kCompactAreaShare.rate(core.getArea() / blob.areaPx);
  const float look = kStrongContrast.rate(features.strength) *
                     rateAppearance(analysis, core, features) *
                     (1 - kPasterVotePenalty * ratePaster(core, features)) *
                     (1 - rateSquarePaster(core, features)) *
                     (1 - kLabelVotePenalty * rateLabel(analysis, core, features));
  return {core.radius, size * shape * look *
                           (isOutsideRings(analysis.sheet, core.center) ? kOutsideVoteWeight : 1)};
}

std::vector<Candidate> findCandidates(const SheetAnalysis& analysis, MeasuredBlob measured,
                                      float radiusPx) {
  while (measured.core.radius > kMinPasterRatio * radiusPx &&
         ratePaster(measured.core, measured.features) > kMinPasterRating) {
    const float areaPx = measured.blob.areaPx;
    erasePaster(analysis.sheet, measured);
    if (measured.blob.core.radius < kMinRemainderRatio * radiusPx || measured.blob.areaPx == areaPx)
      return {};
    measured = measureCore(analysis, std::move(measured.blob));
  }
  const float coreRatio = measured.core.radius / radiusPx;
  if (coreRatio < kMinCoreRatio) return {};

  const std::vector<Vec2> centers = splitBlob(measured.blob, measured.core, radiusPx);
  std::vector<Candidate> candidates;
  for (const Vec2 center : centers) {
    const Disc disc{center, radiusPx};
    const HoleFeatures features = measureFeatures(analysis, measured.blob, disc, centers);
    float confidence =
        rateAppearance(analysis, disc, features) *
        kFilledShare.rate(std::max(features.fill, kScatterGain * features.markedShare));
    if (getCount(centers) >= kMinClusterSize) {
      confidence *= std::max(kClusterStrength.rate(features.strength),
                             kClusterRoundness.rate(features.roundness));
    }
    candidates.push_back({disc, features, getCount(centers), coreRatio, confidence});
  }
  return candidates;
}

}  // namespace rangeseal
