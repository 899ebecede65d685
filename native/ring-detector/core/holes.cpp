#include "holes.h"

#include "classification.h"
#include "disc_fit.h"
#include "hole_size.h"
#include "rims.h"

namespace rangeseal {
namespace {

constexpr float kMinConfidence = 0.35F;

struct MeasuredBlob {
  Blob blob;
  Disc core;
  HoleFeatures features;
};

MeasuredBlob measureCore(const SheetAnalysis& analysis, Blob blob) {
  const Disc core = fitCoreDisc(blob);
  const HoleFeatures features = measureFeatures(analysis, blob, core, {});
  return {std::move(blob), core, features};
}

RadiusVote castVote(const SheetAnalysis& analysis, const MeasuredBlob& measured) {
  const auto& [blob, core, features] = measured;
  float weight = rateAppearance(analysis, core, features) * (1 - 0.9F * ratePaster(core, features));
  weight *= getRamp(core.radius, 2, 5) * std::sqrt(core.radius) *
            getRamp(core.radius / analysis.sheet.model.getOuterRadius(), 0.14F, 0.1F);
  weight *= std::clamp(core.getArea() / blob.areaPx, 0.3F, 0.8F);
  if (getOutsideRadii(analysis.sheet, core.center) > 0) weight *= 0.2F;
  return {core.radius, weight};
}

// Cuts the pasters out of a blob, which leaves the holes that touch them.
void removePasters(const SheetAnalysis& analysis, MeasuredBlob& measured, float radius) {
  while (measured.core.radius > 1.35F * radius &&
         ratePaster(measured.core, measured.features) > 0.3F) {
    Blob& blob = measured.blob;
    const Disc core = measured.core;
    visitDisc(blob.mask, core.center - blob.origin, 1.45F * core.radius, [&](Cell cell) {
      const Vec2 point = blob.origin + cell.getCenter();
      const Color color = analysis.sheet.pixels.getOrDefault(Cell::fromPoint(point)).getColor();
      if (getDistance(point, core.center) < core.radius + 1 ||
          (color - measured.features.color).getMagnitude() < 15) {
        blob.mask.at(cell) = 0;
      }
    });
    measureBlob(blob);
    if (blob.core.radius < 0.65F * radius) {
      measured.core.radius = 0;
      return;
    }
    measured = measureCore(analysis, std::move(blob));
  }
}

void appendCandidates(const SheetAnalysis& analysis, const MeasuredBlob& measured, float radius,
                      std::vector<Candidate>& candidates) {
  const float coreRatio = measured.core.radius / radius;
  if (coreRatio < 0.3F) return;
  const std::vector<Vec2> centers = splitBlob(measured.blob, radius);
  for (const Vec2 center : centers) {
    const Disc disc{center, radius};
    const HoleFeatures features = measureFeatures(analysis, measured.blob, disc, centers);
    float confidence =
        rateAppearance(analysis, disc, features) * getRamp(features.fill, 0.2F, 0.65F);
    candidates.push_back({disc, features, getCount(centers), coreRatio, confidence});
  }
}

bool areHollow(const std::vector<Candidate>& candidates) {
  return std::ranges::any_of(candidates, [](const Candidate& candidate) {
    const HoleFeatures& features = candidate.features;
    return features.fill > 1.75F && features.markedShare < 0.75F && features.roundness > 0.5F &&
           candidate.confidence > 0.2F &&
           (features.color - features.surroundColor).getMagnitude() < 30;
  });
}

}  // namespace

std::vector<Hole> findHoles(const SheetAnalysis& analysis, const DetectionOptions& options) {
  std::vector<MeasuredBlob> blobs;
  std::vector<RadiusVote> votes;
  for (Blob& blob : findBlobs(analysis.sheet, analysis.evidence)) {
    blobs.push_back(measureCore(analysis, std::move(blob)));
    votes.push_back(castVote(analysis, blobs.back()));
  }
  const std::vector<float> expectedRadii =
      options.caliberInches
          ? listCaliberRadii(analysis.sheet, static_cast<float>(*options.caliberInches))
          : std::vector<float>{};
  const std::optional<float> radius = findCommonRadius(votes, expectedRadii);
  if (!radius) return {};

  std::vector<Candidate> candidates;
  for (MeasuredBlob& measured : blobs) {
    removePasters(analysis, measured, *radius);
    appendCandidates(analysis, measured, *radius, candidates);
  }
  rateConsistency(analysis.sheet, candidates);

  const float bulletRadius = snapRadius(*radius, expectedRadii);
  std::vector<Hole> holes;
  for (const Candidate& c : candidates) {
    if (c.confidence > kMinConfidence)
      holes.push_back({{c.disc.center, bulletRadius}, c.confidence});
  }
  if (areHollow(candidates)) {
    for (const Rim& rim : findRims(analysis.evidence, *radius)) {
      const auto isKnown = [&](const Hole& hole) {
        return getDistance(hole.disc.center, rim.center) < 0.9F * *radius;
      };
      if (std::ranges::any_of(holes, isKnown)) continue;
      holes.push_back({{rim.center, bulletRadius}, rim.confidence});
    }
  }
  std::ranges::stable_sort(holes, std::greater{}, &Hole::confidence);
  return holes;
}

}  // namespace rangeseal
