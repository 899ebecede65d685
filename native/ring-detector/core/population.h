// Stage 16: the holes of one sheet show one backing and tear alike, so each candidate is compared
// with the clearest ones.
#pragma once

#include <vector>

#include "classification.h"

namespace rangeseal {

inline constexpr float kMaxHollowMarkedShare = 0.65F;

struct Population {
  // The clear candidates that share the most common color.
  std::vector<Candidate> members;
  // The centers of the candidates that have the position and the color of a digit.
  std::vector<Vec2> labelCenters;
  // From 0 to 1: how well `members` stand for all clear candidates.
  float coherence = 0;
  float markedShare = 0;
  float coreMarkedShare = 1;
  float roundness = 0;
  Color color;
  // The backing has the color of some zone, where only the holes' rims show.
  bool isHollow = false;
  // Scraps of many colors and sizes cover the sheet.
  bool isPatched = false;
};

Population describePopulation(const SheetAnalysis& analysis,
                              const std::vector<Candidate>& candidates);

// True when a hole at `point` would show only its rim.
bool isRimExpected(const SheetAnalysis& analysis, const Population& population, Vec2 point);

}  // namespace rangeseal
