// Stage 7: the sheet as seen from straight ahead, at a bounded resolution.
#pragma once

#include "detector.h"
#include "grid.h"
#include "pixel_access.h"
#include "ring_model.h"

namespace rangeseal {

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
