// Stage 5: the rings that the photo shows, from the best of the candidate centers.
#pragma once

#include <optional>

#include "detector.h"
#include "edges.h"
#include "ring_model.h"

namespace rangeseal {

// One unit of the model's plane is one pixel of the unreduced image at the center.
// Returns nothing unless several concentric rings agree on one pose.
std::optional<RingModel> fitRings(const EdgeMap& edges, TargetType targetType);

}  // namespace rangeseal
