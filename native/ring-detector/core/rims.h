// Holes that show only as a rim, because the backing has the color of the paper around them.
#pragma once

#include <optional>
#include <vector>

#include "blobs.h"
#include "sheet_analysis.h"

namespace rangeseal {

struct Rim {
  Vec2 center;
  // From 0 to 1.
  float confidence = 0;
};

// Finds broken circles of faint marks with the outer radius `radiusPx`, the clearest first.
std::vector<Rim> findRims(const SheetAnalysis& analysis, float radiusPx);

// True when `disc` is so much smaller than `rim`, and so near it, that it is one of its torn
// pieces.
bool isRimPiece(const Disc& disc, const Disc& rim);

// Searches for the radius that gives the most and the clearest rims.
std::optional<float> findRimRadius(const SheetAnalysis& analysis);

}  // namespace rangeseal
