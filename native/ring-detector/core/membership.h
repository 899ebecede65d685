// Stage 17: how well a candidate fits the sheet's other holes.
#pragma once

#include "population.h"

namespace rangeseal {

// Returns the factor, from 0 to 1, for the candidate's confidence.
float rateMembership(const SheetAnalysis& analysis, const Population& population,
                     const Candidate& candidate);

}  // namespace rangeseal
