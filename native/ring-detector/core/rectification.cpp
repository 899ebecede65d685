#include "rectification.h"

#include <bit>

#include "pixel_access.h"
#include "target_layouts.h"

namespace rangeseal {
namespace {

// At this radius a .22 hole in a full-size B-27 has a radius of 3.4 px.
constexpr float kMaxSilhouetteRadiusPx = 240;
constexpr float kMaxBullseyeRadiusPx = 360;
constexpr float kMaxMagnification = 1.5F;
constexpr float kBullseyeExtentRadii = 1.25F;
// Below this magnification, interpolation would skip pixels and break thin lines into dots.
constexpr float kMinDirectMagnification = 0.62F;
constexpr int kBoundsProbeCount = 48;
constexpr int kFractionBitCount = 8;
constexpr int kFractionOne = 1 << kFractionBitCount;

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

// Spreads a pixel's four bytes over 16-bit lanes, so that one multiplication scales them all.
std::uint64_t loadLanes(const std::uint8_t* pixel) {
  const std::uint32_t bytes = loadPixel(pixel);
  return (bytes | static_cast<std::uint64_t>(bytes) << 24) & 0x00FF00FF00FF00FF;
}

std::uint64_t blendLanes(std::uint64_t first, std::uint64_t second, int fraction) {
  const std::uint64_t sum = first * (kFractionOne - fraction) + second * fraction;
  return sum >> kFractionBitCount & 0x00FF00FF00FF00FF;
}

// `x` and `y` are fixed-point offsets from the center of the first pixel.
Pixel interpolatePixel(const ImageView& image, int x, int y) {
  const std::uint8_t* upper =
      image.pixels + image.rowStrideBytes * (y >> kFractionBitCount) + 4 * (x >> kFractionBitCount);
  const std::uint8_t* lower = upper + image.rowStrideBytes;
  const int fractionX = x & (kFractionOne - 1);
  const std::uint64_t lanes = blendLanes(
      blendLanes(loadLanes(upper), loadLanes(upper + 4), fractionX),
      blendLanes(loadLanes(lower), loadLanes(lower + 4), fractionX), y & (kFractionOne - 1));
  return std::bit_cast<Pixel>(static_cast<std::uint32_t>(lanes | lanes >> 24) | 0xFF000000);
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

void resampleImage(const ImageView& image, const Homography toImage, Sheet& sheet) {
  Grid<Pixel>& pixels = sheet.pixels;
  const int width = pixels.width;
  std::vector<int> sourceX(width);
  std::vector<int> sourceY(width);
  for (int y = 0; y < pixels.height; ++y) {
    const float halfWidth = getSearchHalfWidth(sheet, static_cast<float>(y) - sheet.center.y);
    const int startX = std::max(static_cast<int>(sheet.center.x - halfWidth), 0);
    const int endX = std::min(static_cast<int>(sheet.center.x + halfWidth), width);
    for (int x = startX; x < endX; ++x) {
      const Vec2 source = toImage.mapPoint(Cell{x, y}.getCenter());
      const auto toFixedPoint = [](float value) {
        constexpr float kLimit = kMaxImageSidePx;
        return static_cast<int>(std::min(kLimit, std::max(-1.0F, value - 0.5F)) * kFractionOne);
      };
      sourceX[x] = toFixedPoint(source.x);
      sourceY[x] = toFixedPoint(source.y);
    }
    const ImageView source = image;
    const unsigned limitX = (source.width - 1) * kFractionOne;
    const unsigned limitY = (source.height - 1) * kFractionOne;
    Pixel* row = pixels.getRow(y);
    for (int x = startX; x < endX; ++x) {
      if (static_cast<unsigned>(sourceX[x]) < limitX &&
          static_cast<unsigned>(sourceY[x]) < limitY) {
        row[x] = interpolatePixel(source, sourceX[x], sourceY[x]);
      }
    }
  }
}

// Averages each block of 2 x 2 pixels.
Grid<std::uint32_t> halveImage(const ImageView& image) {
  const auto average = [](std::uint32_t first, std::uint32_t second) {
    return (first & second) + ((first ^ second) >> 1 & 0x7F7F7F7F);
  };
  const int width = image.width / 2;
  Grid<std::uint32_t> halved(width, image.height / 2);
  for (int y = 0; y < halved.height; ++y) {
    const std::uint8_t* upper = image.pixels + image.rowStrideBytes * 2 * y;
    const std::uint8_t* lower = upper + image.rowStrideBytes;
    std::uint32_t* row = halved.getRow(y);
    for (int x = 0; x < width; ++x) {
      row[x] = average(average(loadPixel(upper + 8 * x), loadPixel(upper + 8 * x + 4)),
                       average(loadPixel(lower + 8 * x), loadPixel(lower + 8 * x + 4)));
    }
  }
  return halved;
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
