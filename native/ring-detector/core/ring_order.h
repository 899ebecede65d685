// Stage 6: which printed ring each fitted ring is, and the rings that the photo does not show.
#pragma once

#include <optional>
#include <vector>

#include "detector.h"
#include "ring_model.h"

namespace rangeseal {

struct RingOrder {
  // Innermost first.
  std::vector<Ring> rings;
  bool isCertain = false;
  // True when the rings have the proportions of the B-27 or the B-8.
  bool isStandardLayout = false;
};

// Drops what is no ring of the layout, and infers the rings that are shot away or cropped.
// `fittedRings` has at least three rings. Returns nothing for a silhouette that is too blurred.
std::optional<RingOrder> completeRings(const std::vector<Ring>& fittedRings, TargetType targetType);

// Returns exactly `ringCount` rings, lined up with a stage's ring values.
RingOrder selectRings(RingOrder order, TargetType targetType, int ringCount);

}  // namespace rangeseal
