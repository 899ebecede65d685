#pragma once

#include <bit>
#include <cstdint>
#include <cstring>

#include "detector.h"
#include "geometry.h"

namespace rangeseal {

static_assert(std::endian::native == std::endian::little, "red must be a pixel's lowest byte");

inline std::uint32_t loadPixel(const std::uint8_t* pixel) {
  std::uint32_t rgba = 0;
  std::memcpy(&rgba, pixel, sizeof rgba);
  return rgba;
}

inline bool isInsideImage(const ImageView& image, Vec2 point) {
  return point.x >= 0 && point.y >= 0 && point.x < static_cast<float>(image.width) &&
         point.y < static_cast<float>(image.height);
}

}  // namespace rangeseal
