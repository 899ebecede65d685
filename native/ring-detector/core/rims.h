// Holes that show only as a rim, because the backing has the color of the paper around them.
#pragma once

#include <vector>

#include "blobs.h"

namespace rangeseal {

struct Rim {
  Vec2 center;
  // From 0 to 1.
  float confidence = 0;
};

// Finds broken circles of faint marks with the outer radius `radiusPx`, the clearest first.
std::vector<Rim> findRims(const Evidence& evidence, float radiusPx);

}  // namespace rangeseal
