// Stage 9: the color that the unshot paper has in each tile, under the photo's light.
#pragma once

#include "print_map.h"

namespace rangeseal {

// The colors from `darkest` to `darkest + span` are all paper.
struct ColorRange {
  Color darkest;
  Color span;
};

// One entry for each tile of the sheet.
struct Background {
  ByteGrid zoneIndices;
  Grid<Color> colors;
  // The range of `colors` in and around the tile, within the tile's zone.
  Grid<ColorRange> ranges;
};

Background estimateBackground(const Sheet& sheet, const PrintMap& print);

// Returns the range for the pixels of `tile` that belong to the zone `zoneIndex`.
ColorRange getBackgroundRange(const Background& background, const PrintMap& print, Cell tile,
                              int zoneIndex);

}  // namespace rangeseal
