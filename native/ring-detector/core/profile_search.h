// Compares the sheet with the profile of its clearest holes. That finds the holes which make no
// good blob: faint ones, and small ones on a line or a digit.
#pragma once

#include <vector>

#include "holes.h"

namespace rangeseal {

// Returns `holes` recentered, without the discs cut from a paster or a digit, and with further
// matches. Both lists are sorted by confidence, and their holes have one radius.
std::vector<Hole> matchProfile(const SheetAnalysis& analysis, std::vector<Hole> holes);

}  // namespace rangeseal
