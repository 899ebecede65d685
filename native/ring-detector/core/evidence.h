// Stage 10: the pixels that neither the paper nor a printed line explains.
#pragma once

#include <cstdint>

#include "background.h"

namespace rangeseal {

// An entry of `Evidence::strengths` that is at the threshold of visibility.
inline constexpr int kUnitStrength = 16;

struct Evidence {
  // The unexplained contrast of each pixel.
  ByteGrid strengths;
  // 1 for a pixel that differs from the unshot target.
  ByteGrid marks;
  // 1 for a pixel that looks like the print there, which a hole can look like too.
  ByteGrid printed;
  // The median contrast of plain paper.
  float noiseLevels = 0;
};

Evidence findEvidence(const Sheet& sheet, const PrintMap& print, const Background& background);

// Returns the color of `cell` minus the nearest color of its background.
Color getContrast(const Sheet& sheet, const PrintMap& print, const Background& background,
                  Cell cell);

// True when `contrast` is a blend of the background with print of `printContrast`.
bool isPrintColor(Color contrast, Color printContrast, float toleranceShare = 0.2F);

}  // namespace rangeseal
