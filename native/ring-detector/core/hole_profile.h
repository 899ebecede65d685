// The color of a sheet's holes as a function of the distance from their center.
#pragma once

#include <array>
#include <vector>

#include "sheet_analysis.h"

namespace rangeseal {

// Multiples of the hole's radius.
inline constexpr std::array<float, 8> kProfileRadii{0.15F, 0.35F, 0.55F, 0.72F,
                                                    0.88F, 1.04F, 1.22F, 1.5F};

struct ProfileLevel {
  // The color minus the paper's.
  Color contrast;
  // The inverse of its variance.
  float weight = 1;

  // Returns the squared distance of `sample` from `gain * contrast` in variances. It is capped, so
  // that a tear or a digit is one outlier and no more.
  float measureMisfit(Color sample, float gain) const {
    constexpr float kMaxMisfit = 9;
    const Color residual = sample - contrast * gain;
    const float misfit = weight * residual.dot(residual) * (1.0F / 3);
    return misfit < kMaxMisfit ? misfit : kMaxMisfit;
  }
};

struct HoleProfile {
  float radiusPx = 0;
  // One for each of `kProfileRadii`.
  std::array<ProfileLevel, kProfileRadii.size()> levels{};
};

struct ProfileFit {
  // The contrast of the median ray and of a weak ray, as multiples of the profile's.
  float gain = 0;
  float weakRayGain = 0;
  // The mean misfit of all samples, and of those in the opening.
  float misfit = 0;
  float openingMisfit = 0;
  // The mean misfit of unshot paper, minus `misfit`.
  float advantage = 0;
  // The share of the opening that is explained as print.
  float printedShare = 0;
};

// Returns the median profile of the holes at `centers`.
HoleProfile learnProfile(const SheetAnalysis& analysis, const std::vector<Vec2>& centers,
                         float radiusPx);

// `neighbors` are the centers of holes that may overlap this one; `center` itself is skipped.
ProfileFit fitProfile(const SheetAnalysis& analysis, const HoleProfile& profile, Vec2 center,
                      const std::vector<Vec2>& neighbors);

}  // namespace rangeseal
