#pragma once

#include <cstdint>

#include "detector.h"
#include "grid.h"

namespace rangeseal {

// Sobel derivatives of the smoothed luma; a step of one level has a magnitude of about 3.
struct Gradient {
  Grid<std::int16_t> x;
  Grid<std::int16_t> y;
  Grid<std::int16_t> magnitude;
};

// `reduction` is 1, or 2 to average blocks of 2 x 2 pixels first.
Gradient computeGradient(const ImageView& image, int reduction);

}  // namespace rangeseal
