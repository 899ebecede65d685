#include "orientation.h"

#include "grid.h"
#include "pixel_access.h"
#include "target_layouts.h"

namespace rangeseal {
namespace {

constexpr float kMaxInkGain = 1.3F;
constexpr float kMaxInkOffsetLevels = 45;
// This area is paper above the shoulders and ink at the hips.
constexpr Vec2 kProbeStartInches{5, 12.5F};
constexpr Vec2 kProbeEndInches{9.6F, 19.6F};
constexpr float kProbeStepInches = 0.5F;
constexpr int kMinProbeCount = 6;
constexpr float kUnseenInkShare = 0.7F;
constexpr float kMinInkShareDifference = 0.2F;
// Midway between the two outer rings.
constexpr float kInkPathRadii = 0.87F;
constexpr int kInkSampleCount = 64;

void appendColor(std::vector<Color>& colors, const ImageView& image, Vec2 point) {
  if (!isInsideImage(image, point)) return;
  const Cell cell = Cell::fromPoint(point);
  const std::uint8_t* pixel = image.pixels + image.rowStrideBytes * cell.y + 4 * cell.x;
  colors.push_back(
      {static_cast<float>(pixel[0]), static_cast<float>(pixel[1]), static_cast<float>(pixel[2])});
}

// `sign` selects the end of the figure.
float measureInkShare(const RingModel& model, const ImageView& image, Color inkColor, float sign) {
  const float unitsPerInch = model.getOuterRadius() / kB27RingsInches.back().halfWidth;
  std::vector<Color> colors;
  for (float y = kProbeStartInches.y; y < kProbeEndInches.y; y += kProbeStepInches) {
    for (float x = kProbeStartInches.x; x < kProbeEndInches.x; x += kProbeStepInches) {
      for (const float side : {-x, x}) {
        appendColor(colors, image, model.toImage.mapPoint(Vec2{side, sign * y} * unitsPerInch));
      }
    }
  }
  if (getCount(colors) < kMinProbeCount) return kUnseenInkShare;
  const auto inkCount =
      std::ranges::count_if(colors, [&](Color color) { return isInk(color, inkColor); });
  return static_cast<float>(inkCount) / static_cast<float>(colors.size());
}

bool isUpsideDown(const RingModel& model, const ImageView& image) {
  std::vector<Color> colors;
  const Stadium path = model.rings.back().shape * kInkPathRadii;
  for (int index = 0; index < kInkSampleCount; ++index) {
    const Vec2 point = path.getPoint(static_cast<float>(index) / kInkSampleCount);
    appendColor(colors, image, model.toImage.mapPoint(point));
  }
  const Color inkColor = getMedianColor(colors);
  const float difference =
      measureInkShare(model, image, inkColor, -1) - measureInkShare(model, image, inkColor, 1);
  if (std::abs(difference) > kMinInkShareDifference) return difference > 0;
  return model.toImage.mapDirection({}, {0, 1}).y < 0;
}

}  // namespace

bool isInk(Color color, Color inkColor) {
  return color.getMinChannel() < kMaxInkGain * inkColor.getMinChannel() + kMaxInkOffsetLevels;
}

void orientPlane(RingModel& model, const ImageView& image, TargetType targetType) {
  if (targetType == TargetType::bullseye || !isUpsideDown(model, image)) return;
  model.toImage = model.toImage * Homography::fromScale(-1);
  for (Ring& ring : model.rings) {
    std::ranges::rotate(ring.warp, ring.warp.begin() + kWarpSectorCount / 2);
  }
}

}  // namespace rangeseal
