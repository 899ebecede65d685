// Stage 1: smooth edge curves of the photo.
#pragma once

#include <vector>

#include "detector.h"
#include "geometry.h"

namespace rangeseal {

struct EdgePoint {
  Vec2 position;
  // The unit vector toward the brighter side.
  Vec2 normal;
  // In 1/px; positive when the curve bends toward the brighter side.
  float curvature = 0;
};

// The length of curve that one EdgePoint stands for.
inline constexpr float kEdgeSpacingPx = 3.3F;

// Coordinates are those of the image divided by `reduction`.
struct EdgeMap {
  int reduction = 1;
  int width = 0;
  int height = 0;
  std::vector<EdgePoint> points;
};

EdgeMap findEdges(const ImageView& image);

}  // namespace rangeseal
