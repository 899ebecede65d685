#include "disc_fit.h"

namespace rangeseal {
namespace {

constexpr int kAreaProbeCount = 48;
constexpr int kRefinementCount = 4;
// A full circle pulls with half of the center's error.
constexpr float kPullGain = 1.6F;
constexpr int kMinRayCount = 6;
constexpr float kOutlineReachPx = 0.6F;
// An outline point further than this share of the radius from the circle is a tear or a neighbor.
constexpr float kOutlineTolerance = 0.3F;
// These are shares of one disc's radius or area.
constexpr float kMaxSingleArea = 1.3F;
constexpr float kMinCenterDepth = 0.68F;
constexpr float kCenterStride = 0.17F;
constexpr float kMinNewArea = 0.31F;
constexpr float kCoveredRadius = 1.08F;
constexpr float kOutlineProbeRadius = 1.25F;
constexpr int kMaxDiscCount = 80;

// Points spread evenly over the unit disc, on a golden-angle spiral.
const std::array<Vec2, kAreaProbeCount> kAreaProbes = [] {
  constexpr float kGoldenAngleRadians = 2.39996F;
  std::array<Vec2, kAreaProbeCount> probes;
  for (int index = 0; index < kAreaProbeCount; ++index) {
    const auto rank = static_cast<float>(index);
    probes[index] =
        Vec2::fromAngle(rank * kGoldenAngleRadians) * std::sqrt((rank + 0.5F) / kAreaProbeCount);
  }
  return probes;
}();

// Moves `disc` toward the part of the outline that lies near its circle and outside `others`.
Vec2 refineCenter(const Blob& blob, const Disc& disc, const std::vector<Vec2>& others) {
  const float tolerance = kOutlineTolerance * disc.radius + kOutlineReachPx;
  Vec2 pull;
  float weightSum = 1;
  for (const Vec2 direction : getRayDirections()) {
    const float length = blob.castRay(disc.center, direction, disc.radius + 2 * tolerance);
    const float error = (length - disc.radius) / tolerance;
    const Vec2 end = disc.center + direction * length;
    const auto isCloser = [&](Vec2 other) { return getDistance(other, end) < length - 0.01F; };
    if (std::abs(error) >= 1 || blob.isHidden(end + direction * kOutlineReachPx) ||
        std::ranges::any_of(others, isCloser))
      continue;
    const float weight = 1 - error * error;
    pull = pull + direction * (weight * (length - disc.radius));
    weightSum += weight;
  }
  return disc.center + pull * (kPullGain / weightSum);
}

struct Position {
  Vec2 center;
  // The share of the circle that runs along the blob's outline.
  float outlineShare = 0;
  // The share of the disc that lies on pixels that no chosen disc covers.
  float newArea = 0;
};

std::vector<Position> listPositions(const Blob& blob, float radius) {
  const int stride = std::max(static_cast<int>(kCenterStride * radius), 1);
  std::vector<Position> candidates;
  visitMarkedCells(blob.mask, [&](Cell cell) {
    if (cell.x % stride != 0 || cell.y % stride != 0 ||
        blob.depths.at(cell) < kMinCenterDepth * radius)
      return;
    const Vec2 center = blob.origin + cell.getCenter();
    const auto outlineCount = std::ranges::count_if(getRayDirections(), [&](Vec2 direction) {
      return !blob.contains(center + direction * (kOutlineProbeRadius * radius)) &&
             blob.contains(center + direction * (radius / kOutlineProbeRadius));
    });
    candidates.push_back({center, static_cast<float>(outlineCount) / kRayCount});
  });
  return candidates;
}

// Picks discs greedily. The outline breaks ties, so the ends of a chain come before its middle.
std::vector<Vec2> coverBlob(const Blob& blob, float radius) {
  std::vector<Position> candidates = listPositions(blob, radius);
  ByteGrid uncovered = blob.mask;
  std::vector<Vec2> centers;
  while (getCount(centers) < kMaxDiscCount) {
    for (Position& candidate : candidates) {
      if (!centers.empty() &&
          getDistance(candidate.center, centers.back()) > 2 * kCoveredRadius * radius)
        continue;
      const auto newCount = std::ranges::count_if(kAreaProbes, [&](Vec2 probe) {
        return uncovered.getOrDefault(
                   Cell::fromPoint(candidate.center - blob.origin + probe * radius)) != 0;
      });
      candidate.newArea = static_cast<float>(newCount) / kAreaProbeCount;
    }
    std::erase_if(candidates,
                  [](const Position& candidate) { return candidate.newArea < kMinNewArea; });
    if (candidates.empty()) break;
    Vec2 center = std::ranges::max_element(candidates, {}, [](const Position& candidate) {
                    return candidate.newArea + candidate.outlineShare;
                  })->center;
    centers.push_back(center);
    visitDisc(uncovered, center - blob.origin, kCoveredRadius * radius,
              [&](Cell cell) { uncovered.at(cell) = 0; });
  }
  return centers;
}

}  // namespace

Disc fitCoreDisc(const Blob& blob) {
  Disc disc = blob.core;
  for (int iteration = 0; iteration < kRefinementCount; ++iteration) {
    std::vector<float> lengths;
    for (const Vec2 direction : getRayDirections()) {
      const float length = blob.castRay(disc.center, direction, 2 * blob.core.radius);
      if (length < (1 + 2 * kOutlineTolerance) * blob.core.radius &&
          !blob.isHidden(disc.center + direction * (length + kOutlineReachPx)))
        lengths.push_back(length);
    }
    if (getCount(lengths) >= kMinRayCount) disc.radius = std::max(getMedian(lengths), 1.0F);
    disc.center = refineCenter(blob, disc, {});
  }
  return disc;
}

std::vector<Vec2> splitBlob(const Blob& blob, const Disc& core, float radius) {
  std::vector<Vec2> centers;
  if (blob.areaPx > kMaxSingleArea * Disc{{}, radius}.getArea()) centers = coverBlob(blob, radius);
  if (getCount(centers) < 2) centers = {core.center};
  for (int iteration = 0; iteration < kRefinementCount; ++iteration) {
    for (Vec2& center : centers) center = refineCenter(blob, {center, radius}, centers);
  }
  return centers;
}

}  // namespace rangeseal
