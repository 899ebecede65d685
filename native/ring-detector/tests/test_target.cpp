#include "test_target.h"

#include <random>
#include <span>

#include "target_layouts.h"

namespace rangeseal {
namespace {

constexpr int kWidthPx = 600;
constexpr int kHeightPx = 760;
constexpr float kLineHalfWidthInches = 0.06F;

std::span<const Stadium> getLayout(TargetType targetType) {
  if (targetType == TargetType::silhouette) return kB27RingsInches;
  return kB8RingsInches;
}

// The distance to a stroke like a "T" at the middle of each outer band, on both sides.
float getDigitDistance(std::span<const Stadium> layout, Vec2 point) {
  float distance = INFINITY;
  for (std::size_t index = 2; index < layout.size(); ++index) {
    const float x =
        std::abs(std::abs(point.x) - (layout[index - 1].halfWidth + layout[index].halfWidth) / 2);
    const float stem = std::max(x - 0.08F, std::abs(point.y) - 0.4F);
    const float bar = std::max(x - 0.3F, std::abs(point.y + 0.35F) - 0.08F);
    distance = std::min({distance, stem, bar});
  }
  return distance;
}

Color getColorAt(const TestTarget& target, Vec2 point) {
  Color color = kPaper;
  // Covers the pixel in proportion to the signed distance, which smooths the outlines.
  const auto paint = [&](float distanceInches, Color fill) {
    color = color + (fill - color) * getRamp(distanceInches * target.pxPerInch, 0.5F, -0.5F);
  };
  const bool isSilhouette = target.targetType == TargetType::silhouette;
  if (isSilhouette) {
    const float halfWidth = point.y < -12.5F ? 3.2F : 10.5F;
    paint(std::max(std::abs(point.x) - halfWidth, std::abs(point.y) - 21), kInk);
  }
  const Color lineColor = isSilhouette ? kPaper : kInk;
  const std::span<const Stadium> layout = getLayout(target.targetType);
  for (const Stadium& ring : layout.subspan(target.firstRingIndex)) {
    paint(std::abs(ring.getSignedDistance(point)) - kLineHalfWidthInches, lineColor);
  }
  if (target.hasDigits) paint(getDigitDistance(layout, point), lineColor);
  for (const Spot& spot : target.spots)
    paint(getDistance(point, spot.center) - spot.radius, spot.color);
  return color;
}

Pixel toPixel(Color color) {
  return {static_cast<std::uint8_t>(color.red), static_cast<std::uint8_t>(color.green),
          static_cast<std::uint8_t>(color.blue), 255};
}

}  // namespace

Homography TestTarget::getToImage() const {
  return Homography::fromTranslation(center) * Homography::fromRotation(rollRadians) *
         Homography{{pxPerInch, 0, 0, 0, pxPerInch, 0, 0, perspective, 1}};
}

RingModel TestTarget::getModel() const {
  RingModel model{getToImage(), {}};
  for (const Stadium& ring : getLayout(targetType)) model.rings.push_back({ring, 1});
  model.scalePlane(pxPerInch);
  return model;
}

ImageView TestImage::getView() const {
  return {reinterpret_cast<const std::uint8_t*>(pixels.values.data()), pixels.width, pixels.height,
          sizeof(Pixel) * pixels.width};
}

TestImage drawTarget(const TestTarget& target) {
  const Homography toPlane = target.getToImage().getInverse();
  TestImage image{{kWidthPx, kHeightPx}};
  for (int y = 0; y < kHeightPx; ++y) {
    for (int x = 0; x < kWidthPx; ++x) {
      image.pixels.at(x, y) = toPixel(getColorAt(target, toPlane.mapPoint(Cell{x, y}.getCenter())));
    }
  }
  return image;
}

TestImage drawNoise(int width, int height, unsigned seed) {
  std::mt19937 random(seed);
  TestImage image{{width, height}};
  for (Pixel& pixel : image.pixels.values)
    pixel = std::bit_cast<Pixel>(static_cast<std::uint32_t>(random()));
  return image;
}

TestImage drawBlank(int width, int height) {
  return {{width, height, toPixel(kPaper)}};
}

SheetAnalysis analyzeTarget(const TestTarget& target) {
  return analyzeSheet(drawTarget(target).getView(), target.getModel(), target.targetType);
}

Vec2 toSheetPoint(const SheetAnalysis& analysis, const TestTarget& target, Vec2 inches) {
  const Sheet& sheet = analysis.sheet;
  return sheet.center +
         inches * (sheet.model.getOuterRadius() / getLayout(target.targetType).back().halfWidth);
}

Blob createDiscUnion(const std::vector<Disc>& discs) {
  Blob blob;
  blob.mask = {100, 100};
  for (const Disc& disc : discs) {
    visitDisc(blob.mask, disc.center, disc.radius, [&](Cell cell) { blob.mask.at(cell) = 1; });
  }
  measureBlob(blob);
  return blob;
}

}  // namespace rangeseal
