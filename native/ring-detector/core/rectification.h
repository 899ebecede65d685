// Stage 7: the sheet as seen from straight ahead, at a bounded resolution.
#pragma once

#include <cstdint>

#include "color.h"
#include "detector.h"
#include "grid.h"
#include "ring_model.h"

namespace rangeseal {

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

// A sheet's width and height are multiples of this.
inline constexpr int kTileSizePx = 8;

struct Sheet {
  TargetType targetType = TargetType::silhouette;
  Grid<Pixel> pixels;
  // The ring center in `pixels`.
  Vec2 center;
  // One unit of its plane is one of `pixels`.
  RingModel model;
  // The size of a photo pixel in sheet pixels, but at least 1.
  float blurPx = 1;
};

Sheet rectifySheet(const ImageView& image, RingModel model, TargetType targetType);

}  // namespace rangeseal
