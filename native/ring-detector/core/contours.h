// Stage 4: the concentric edges of the printed rings. A thin line has two, of opposite polarity.
#pragma once

#include <vector>

#include "edges.h"
#include "stadium.h"

namespace rangeseal {

struct Contour {
  Stadium shape;
  bool isBrightOutside = false;
  // The share of the contour's visible length that edges support.
  float coverage = 0;
  float supportLengthPx = 0;
};

struct ContourFit {
  // From the edge map to the ring plane.
  Homography toPlane;
  // Innermost first.
  std::vector<Contour> contours;
};

// Finds the contours under the pose `toPlane`, and refines the pose and their sizes together.
ContourFit fitContours(const EdgeMap& edges, const Homography& toPlane, float elongation);

struct ContourMatch {
  // -1 when no contour runs along the edge.
  int index = -1;
  // Positive when the edge lies outside the contour.
  float distancePx = 0;
};

// Returns the nearest contour that has the direction and polarity of `planePoint`.
ContourMatch matchContour(const EdgePoint& planePoint, const std::vector<Contour>& contours);

}  // namespace rangeseal
