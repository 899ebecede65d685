// One firearm made all holes of a sheet, so they share one radius.
#pragma once

#include <optional>
#include <vector>

#include "classification.h"

namespace rangeseal {

struct RadiusVote {
  float radiusPx = 0;
  float weight = 0;
};

// Returns the radii in sheet pixels that `caliberInches` has on the standard print sizes.
std::vector<float> listCaliberRadii(const Sheet& sheet, float caliberInches);

// Returns the radius that the most weight agrees on, preferring those near `expectedRadii`.
std::optional<float> findCommonRadius(const std::vector<RadiusVote>& votes,
                                      const std::vector<float>& expectedRadii);

// Returns the middle of the light rim of torn fibers around the holes at `centers`, whose outline
// has the radius `outlineRadiusPx`. Without such a rim, returns the middle of the change from
// opening to paper.
float measureBulletRadius(const Sheet& sheet, const std::vector<Vec2>& centers,
                          float outlineRadiusPx);

// Returns the middle of the change from opening to paper, near `estimatedRadiusPx`, around the
// holes at `centers`, at least one.
float measureEdgeRadius(const Sheet& sheet, const std::vector<Vec2>& centers,
                        float estimatedRadiusPx);

// Returns the middle of the rims at `centers`, at least one, that a search at `searchRadiusPx`
// found.
float measureRimRadius(const Sheet& sheet, const std::vector<Vec2>& centers, float searchRadiusPx);

// Returns the expected radius that `radiusPx` is a measurement of, or else `radiusPx`.
float snapRadius(float radiusPx, const std::vector<float>& expectedRadii);

}  // namespace rangeseal
