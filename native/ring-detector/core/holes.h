// Runs the stages from blobs to classification.
#pragma once

#include <vector>

#include "blobs.h"
#include "detector.h"
#include "sheet_analysis.h"

namespace rangeseal {

struct Hole {
  // In sheet coordinates.
  Disc disc;
  float confidence = 0;
  // Its blob is much smaller than the disc.
  bool isFragment = false;
  // The number of discs in its blob.
  int siblingCount = 1;
  // It has the position and the color of a digit.
  bool isLabelLike = false;
};

// Returns the holes, the most confident first.
std::vector<Hole> findHoles(const SheetAnalysis& analysis, const DetectionOptions& options);

}  // namespace rangeseal
