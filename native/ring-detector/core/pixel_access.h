#pragma once

#include <bit>
#include <cstdint>
#include <cstring>

#include "color.h"
#include "detector.h"
#include "geometry.h"

namespace rangeseal {

static_assert(std::endian::native == std::endian::little, "red must be a pixel's lowest byte");

struct Pixel {
  std::uint8_t red = 0;
  std::uint8_t green = 0;
  std::uint8_t blue = 0;
  // Zero where the photo does not show the sheet.
  std::uint8_t alpha = 0;

  Color getColor() const {
    return {static_cast<float>(red), static_cast<float>(green), static_cast<float>(blue)};
  }
};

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
