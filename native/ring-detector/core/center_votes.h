// Stage 2: candidate ring centers. Circles and stadiums are both symmetric about their center, so
// two arcs that face each other with parallel tangents vote for their midpoint.
#pragma once

#include <vector>

#include "edges.h"

namespace rangeseal {

struct CenterCandidate {
  Vec2 position;
  // The mean distance of the arcs that voted for it.
  float reachPx = 0;
};

// Returns the strongest candidates first.
std::vector<CenterCandidate> findCenterCandidates(const EdgeMap& edges);

}  // namespace rangeseal
