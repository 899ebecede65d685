// Stage 9: the color that the unshot paper has in each tile, under the photo's light.
#pragma once

#include "print_map.h"

namespace rangeseal {

struct Background {
  // One entry for each tile of the sheet.
  ByteGrid zoneIndices;
  Grid<Color> colors;
};

Background estimateBackground(const Sheet& sheet, const PrintMap& print);

// The colors from `darkest` to `darkest + span` are all paper.
struct ColorRange {
  Color darkest;
  Color span;
};

// Returns the range of the background of zone `zoneIndex` in and around `tile`.
ColorRange getBackgroundRange(const Background& background, const PrintMap& print, Cell tile,
                              int zoneIndex);

}  // namespace rangeseal
