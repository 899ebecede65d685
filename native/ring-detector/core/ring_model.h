#pragma once

#include <array>
#include <vector>

#include "stadium.h"

namespace rangeseal {

inline constexpr int kWarpSectorCount = 72;

// The middle of a printed line, or the boundary between two colors.
struct Ring {
  Stadium shape;
  // Zero for a ring that is inferred and was not seen.
  float coverage = 0;
  float supportLengthPx = 0;
  // Including blur; infinite for a boundary between two colors.
  float lineWidth = 0;
  // How far the printed ring lies outside `shape` in each sector, because the paper is bent.
  std::array<float, kWarpSectorCount> warp{};

  // Interpolates `warp` in the direction `radians` from the center.
  float getWarp(float radians) const {
    const float position = (radians / (2 * kPi) + 1) * kWarpSectorCount - 0.5F;
    const int sector = static_cast<int>(position);
    const float share = position - static_cast<float>(sector);
    return warp[sector % kWarpSectorCount] * (1 - share) +
           warp[(sector + 1) % kWarpSectorCount] * share;
  }

  // The distance to the printed ring; negative inside.
  float getSignedDistance(Vec2 point) const {
    return shape.getSignedDistance(point) - getWarp(point.getAngle());
  }

  void scaleBy(float factor) {
    shape = shape * factor;
    lineWidth *= factor;
    for (float& offset : warp) offset *= factor;
  }
};

struct RingModel {
  // From the ring plane to the image.
  Homography toImage;
  // Innermost first.
  std::vector<Ring> rings;

  float getOuterRadius() const { return rings.back().shape.halfWidth; }

  // Changes the plane's unit, so that every length in it is multiplied by `factor`.
  void scalePlane(float factor) {
    toImage = toImage * Homography::fromScale(1 / factor);
    for (Ring& ring : rings) ring.scaleBy(factor);
  }
};

}  // namespace rangeseal
