// A fast scan of the sheet for the positions that are worth a fit of the hole profile.
#pragma once

#include <vector>

#include "hole_profile.h"

namespace rangeseal {

// Returns positions in sheet coordinates, the most promising first.
std::vector<Vec2> findProfileSeeds(const SheetAnalysis& analysis, const HoleProfile& profile);

}  // namespace rangeseal
