#include "rectification.h"

#include "resampling.h"
#include "target_layouts.h"

namespace rangeseal {
namespace {

// At this radius a .22 hole in a full-size B-27 has a radius of 3.4 px.
constexpr float kMaxSilhouetteRadiusPx = 240;
constexpr float kMaxBullseyeRadiusPx = 310;
constexpr float kMaxMagnification = 1.5F;
constexpr float kBullseyeExtentRadii = 1.25F;
// Below this magnification, interpolation would skip pixels and break thin lines into dots.
constexpr float kMinDirectMagnification = 0.62F;
constexpr int kBoundsProbeCount = 48;

struct Bounds {
  Vec2 min;
  Vec2 max;
};

// Returns the part of the plane within `halfSize` that the photo shows.
Bounds findVisibleBounds(const ImageView& image, const Homography& toImage, Vec2 halfSize) {
  const Vec2 step = halfSize * (1.0F / kBoundsProbeCount);
  Bounds bounds;
  for (int row = 1 - kBoundsProbeCount; row < kBoundsProbeCount; ++row) {
    for (int column = 1 - kBoundsProbeCount; column < kBoundsProbeCount; ++column) {
      const Vec2 point{step.x * static_cast<float>(column), step.y * static_cast<float>(row)};
      if (!isInsideImage(image, toImage.mapPoint(point))) continue;
      bounds.min = {std::min(bounds.min.x, point.x), std::min(bounds.min.y, point.y)};
      bounds.max = {std::max(bounds.max.x, point.x), std::max(bounds.max.y, point.y)};
    }
  }
  return {bounds.min - step, bounds.max + step};
}

// Returns how far from the plane's y axis holes are looked for, at the plane's `y`.
float getSearchHalfWidth(const Sheet& sheet, float y) {
  const float radius = sheet.model.getOuterRadius();
  if (sheet.targetType == TargetType::bullseye) {
    const float extent = kBullseyeExtentRadii * radius;
    return std::sqrt(std::max(extent * extent - y * y, 0.0F));
  }
  const float pxPerInch = radius / kB27RingsInches.back().halfWidth;
  const bool isBesideHead = y < kB27HeadCornerInches.y * pxPerInch;
  return (isBesideHead ? kB27HeadCornerInches.x : kB27HalfExtentInches.x) * pxPerInch;
}

void resampleImage(const ImageView& image, const Homography& toImage, Sheet& sheet) {
  for (int y = 0; y < sheet.pixels.height; ++y) {
    const float halfWidth = getSearchHalfWidth(sheet, static_cast<float>(y) - sheet.center.y);
    const int startX = std::max(static_cast<int>(sheet.center.x - halfWidth), 0);
    const int endX = std::min(static_cast<int>(sheet.center.x + halfWidth), sheet.pixels.width);
    resampleRow(image, toImage, {startX, y}, endX - startX, sheet.pixels);
  }
}

}  // namespace

Sheet rectifySheet(const ImageView& image, RingModel model, TargetType targetType) {
  const bool isSilhouette = targetType == TargetType::silhouette;
  const float maxRadiusPx = isSilhouette ? kMaxSilhouetteRadiusPx : kMaxBullseyeRadiusPx;
  const float magnification = std::min(kMaxMagnification, maxRadiusPx / model.getOuterRadius());
  model.scalePlane(magnification);

  const Vec2 extentRadii = isSilhouette
                               ? kB27HalfExtentInches * (1 / kB27RingsInches.back().halfWidth)
                               : Vec2{kBullseyeExtentRadii, kBullseyeExtentRadii};
  const Bounds bounds =
      findVisibleBounds(image, model.toImage, extentRadii * model.getOuterRadius());
  const Cell lastTile = Cell::fromPoint((bounds.max - bounds.min) * (1.0F / kTileSizePx));
  Sheet sheet{targetType,
              {(lastTile.x + 1) * kTileSizePx, (lastTile.y + 1) * kTileSizePx},
              bounds.min * -1,
              model,
              std::max(magnification, 1.0F)};
  const Homography toImage = model.toImage * Homography::fromTranslation(bounds.min);
  if (magnification >= kMinDirectMagnification) {
    resampleImage(image, toImage, sheet);
    return sheet;
  }
  const Grid<std::uint32_t> halved = halveImage(image);
  const ImageView view{reinterpret_cast<const std::uint8_t*>(halved.values.data()), halved.width,
                       halved.height, sizeof(std::uint32_t) * halved.width};
  resampleImage(view, Homography::fromScale(0.5F) * toImage, sheet);
  return sheet;
}

}  // namespace rangeseal
