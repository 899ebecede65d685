// Turns blobs into discs of the holes' common radius.
#pragma once

#include <vector>

#include "classification.h"
#include "hole_size.h"

namespace rangeseal {

struct MeasuredBlob {
  Blob blob;
  Disc core;
  HoleFeatures features;
};

MeasuredBlob measureCore(const SheetAnalysis& analysis, Blob blob);

// Round, isolated, hole-like blobs inside the rings weigh the most.
RadiusVote castRadiusVote(const SheetAnalysis& analysis, const MeasuredBlob& measured);

// Returns the rated discs of `radiusPx` in the blob, apart from its pasters.
std::vector<Candidate> findCandidates(const SheetAnalysis& analysis, MeasuredBlob measured,
                                      float radiusPx);

}  // namespace rangeseal
