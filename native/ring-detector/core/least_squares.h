#pragma once

#include <array>
#include <vector>

#include "geometry.h"

namespace rangeseal {

// A small change of the ring plane has these parameters: translation (2), linear map (4) and
// perspective (2). It moves a point q by t + E q - q (h . q).
inline constexpr int kPoseParameterCount = 8;
using PoseRow = std::array<float, kPoseParameterCount>;

// Returns the derivatives of `direction` . (movement of `point`) by the pose parameters.
inline PoseRow getMovementRow(Vec2 point, Vec2 direction) {
  const float along = direction.dot(point);
  return {direction.x,           direction.y,           direction.x * point.x,
          direction.x * point.y, direction.y * point.x, direction.y * point.y,
          -along * point.x,      -along * point.y};
}

// Returns the change of the plane that the first parameters of `step` describe.
Homography getPoseChange(const std::vector<double>& step);

// The normal equations of a weighted linear least-squares problem.
class NormalEquations {
 public:
  explicit NormalEquations(int parameterCount);

  // Adds the observation `residual` + row . step = 0. Entries of `row` beyond the pose belong to
  // the parameters from `extraIndex` on.
  template <std::size_t kSize>
  void addObservation(const std::array<float, kSize>& row, float residual, float weight,
                      int extraIndex = kPoseParameterCount) {
    const auto getIndex = [&](int entry) {
      return entry < kPoseParameterCount ? entry : entry - kPoseParameterCount + extraIndex;
    };
    for (int first = 0; first < static_cast<int>(kSize); ++first) {
      const double weighted = weight * row[first];
      double* matrixRow = matrix_.data() + getIndex(first) * size_;
      for (int second = 0; second <= first; ++second) {
        matrixRow[getIndex(second)] += weighted * row[second];
      }
      vector_[getIndex(first)] -= weighted * residual;
    }
  }

  // Returns the damped step. Parameters that no observation constrains stay near zero.
  std::vector<double> solveStep() const;

 private:
  int size_;
  // Lower triangle only.
  std::vector<double> matrix_;
  std::vector<double> vector_;
};

}  // namespace rangeseal
