#include "detector.h"

#include <stdexcept>
#include <string>

#include "edges.h"
#include "holes.h"
#include "orientation.h"
#include "ring_fit.h"
#include "ring_order.h"
#include "scoring.h"

namespace rangeseal {
namespace {

constexpr int kMaxRingCount = 100;

void validateInput(const ImageView& image, const DetectionOptions& options) {
  if (image.pixels == nullptr || std::min(image.width, image.height) < 1 ||
      std::max(image.width, image.height) > kMaxImageSidePx) {
    throw std::invalid_argument("image must have pixels and sides from 1 to " +
                                std::to_string(kMaxImageSidePx) + " px");
  }
  if (image.rowStrideBytes < static_cast<std::size_t>(image.width) * 4) {
    throw std::invalid_argument("rowStrideBytes must be at least 4 * width");
  }
  if (options.ringCount.value_or(1) < 1 || options.ringCount.value_or(1) > kMaxRingCount) {
    throw std::invalid_argument("ringCount must be from 1 to " + std::to_string(kMaxRingCount));
  }
  if (!(options.caliberInches.value_or(1) > 0) || options.maxHitCount.value_or(1) < 1) {
    throw std::invalid_argument("caliberInches and maxHitCount must be positive");
  }
}

Rings describeRings(const Homography& toImage, const std::vector<Ring>& rings,
                    TargetType targetType) {
  const Vec2 center = toImage.mapPoint({});
  const Vec2 axisU = toImage.mapDirection({}, {1, 0});
  const Vec2 axisV = toImage.mapDirection({}, {0, 1});
  Rings description;
  description.shape = targetType == TargetType::silhouette ? RingShape::stadium : RingShape::circle;
  description.cx = center.x;
  description.cy = center.y;
  description.transform = {
      axisU.x, axisV.x, axisU.y, axisV.y, toImage.m[6] / toImage.m[8], toImage.m[7] / toImage.m[8]};
  for (const Ring& ring : rings) {
    description.radii.push_back(ring.shape.halfWidth);
    description.halfHeights.push_back(ring.shape.getHalfHeight());
  }
  return description;
}

}  // namespace

std::optional<Detection> detectRings(const ImageView& image, const DetectionOptions& options) {
  validateInput(image, options);
  std::optional<RingModel> model = fitRings(findEdges(image), options.targetType);
  if (!model) return std::nullopt;
  std::optional<RingOrder> completeOrder = completeRings(model->rings, options.targetType);
  if (!completeOrder) return std::nullopt;
  RingOrder& order = *completeOrder;
  model->rings = order.rings;
  orientPlane(*model, image, options.targetType);
  order.rings = model->rings;
  if (options.ringCount) order = selectRings(order, options.targetType, *options.ringCount);
  Detection detection{
      describeRings(model->toImage, order.rings, options.targetType), order.isCertain, {}};

  const SheetAnalysis analysis = analyzeSheet(image, *model, options.targetType);
  for (Ring& ring : order.rings) {
    ring.scaleBy(analysis.sheet.model.getOuterRadius() / model->getOuterRadius());
  }
  for (const Hole& hole : findHoles(analysis, options)) {
    detection.hits.push_back(scoreHole(analysis, order.rings, hole));
  }
  return detection;
}

}  // namespace rangeseal
