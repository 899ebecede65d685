#include "scoring.h"

#include "orientation.h"

namespace rangeseal {
namespace {

constexpr float kProbeRadiusRadii = 1.6F;
// A hole that just touches a straight outline has this share of ink on the probe circle.
constexpr float kMinInkShare = 0.28F;

// A bullseye's figure is its outer ring.
bool isOnFigure(const SheetAnalysis& analysis, const Disc& disc) {
  const Sheet& sheet = analysis.sheet;
  const Vec2 position = disc.center - sheet.center;
  if (sheet.model.rings.back().getSignedDistance(position) <= disc.radius) return true;
  if (sheet.targetType == TargetType::bullseye) return false;
  int inkCount = 0;
  for (const Vec2 direction : getRayDirections()) {
    const Pixel pixel = sheet.pixels.getOrDefault(
        Cell::fromPoint(disc.center + direction * (kProbeRadiusRadii * disc.radius)));
    inkCount += pixel.alpha != 0 && isInk(pixel.getColor(), analysis.print.zones[0].color);
  }
  return static_cast<float>(inkCount) >= kMinInkShare * kRayCount;
}

}  // namespace

DetectedHole scoreHole(const SheetAnalysis& analysis, const std::vector<Ring>& rings,
                       const Hole& hole) {
  const Homography& toImage = analysis.sheet.model.toImage;
  const Vec2 position = hole.disc.center - analysis.sheet.center;
  const Vec2 imagePosition = toImage.mapPoint(position);
  const auto ring = std::ranges::find_if(rings, [&](const Ring& candidate) {
    return candidate.getSignedDistance(position) <= hole.disc.radius;
  });
  DetectedHole hit;
  hit.x = imagePosition.x;
  hit.y = imagePosition.y;
  hit.radius = hole.disc.radius * toImage.getScale(position);
  hit.confidence = hole.confidence;
  if (ring != rings.end()) hit.ringIndex = static_cast<int>(ring - rings.begin());
  hit.isOnFigure = isOnFigure(analysis, hole.disc);
  return hit;
}

}  // namespace rangeseal
