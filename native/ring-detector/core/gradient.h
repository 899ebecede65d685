#pragma once

#include <cstdint>

#include "detector.h"
#include "grid.h"

namespace rangeseal {

// Sobel derivatives of the smoothed luma; a step of one level has a magnitude of about 3.
struct Gradient {
  ByteGrid luma;
  // The lowest bit is set where the gradient is closer to the x axis than to the y axis.
  Grid<std::int16_t> magnitude;

  // `cell` is not on the border.
  Vec2 getVector(Cell cell) const;
};

inline std::int16_t getSobelX(const std::uint8_t* level, int stride) {
  return level[1 - stride] - level[-1 - stride] + 2 * (level[1] - level[-1]) + level[1 + stride] -
         level[-1 + stride];
}

inline std::int16_t getSobelY(const std::uint8_t* level, int stride) {
  return level[stride - 1] - level[-stride - 1] + 2 * (level[stride] - level[-stride]) +
         level[stride + 1] - level[-stride + 1];
}

inline Vec2 Gradient::getVector(Cell cell) const {
  return {static_cast<float>(getSobelX(&luma.at(cell), luma.width)),
          static_cast<float>(getSobelY(&luma.at(cell), luma.width))};
}

// `reduction` is 1, or 2 to average blocks of 2 x 2 pixels first.
Gradient computeGradient(const ImageView& image, int reduction);

}  // namespace rangeseal
