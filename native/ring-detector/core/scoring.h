// Where each hole scores.
#pragma once

#include <vector>

#include "holes.h"

namespace rangeseal {

// Converts `hole` to image coordinates. `rings` are in sheet pixels.
DetectedHole scoreHole(const SheetAnalysis& analysis, const std::vector<Ring>& rings,
                       const Hole& hole);

}  // namespace rangeseal
