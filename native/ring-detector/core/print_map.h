// Stage 8: what the printed rings look like, so that they are not taken for holes.
#pragma once

#include <cstdint>
#include <vector>

#include "rectification.h"

namespace rangeseal {

// A run of adjacent bands of one color. Zone 0 extends beyond the rings.
struct Zone {
  Color color;
  // The color of the lines and digits printed on it, minus `color`.
  Color printContrast;
  // The strongest contrast of those lines and of its boundaries.
  Color peakContrast;
};

struct PrintMap {
  std::vector<Zone> zones;
  // The index in `zones` of each pixel of the sheet.
  ByteGrid zoneIndices;
  // The index in `lineContrasts` of each pixel; zero away from the lines.
  Grid<std::uint16_t> lineIndices;
  // How far a nearby line can move a pixel's color from that of its zone.
  std::vector<Color> lineContrasts;
};

PrintMap mapPrint(const Sheet& sheet);

}  // namespace rangeseal
