#include "ring_fit.h"

#include "center_votes.h"
#include "contours.h"
#include "grid.h"
#include "pose_fit.h"
#include "statistics.h"
#include "target_layouts.h"

namespace rangeseal {
namespace {

// The two contours of one line are at most this far apart.
constexpr float kMaxLineWidthPx = 5;
constexpr float kMaxLineWidthPerOuterRadius = 0.035F;
// Closer rings are one ring on bent paper.
constexpr float kMinRingRatio = 1.045F;
// Wide enough for the X ring of the B-27, which is rounder than the others.
constexpr float kMaxElongationError = 0.27F;
// A stadium seen at a slant resembles a circle, and the reverse, so such a view tries both.
constexpr float kAmbiguousForeshortening = 1.12F;
constexpr int kMinRingCount = 3;
constexpr int kMinClearRingCount = 2;
constexpr float kClearCoverage = 0.6F;
// With rings this complete, no other candidate center inside them is tried.
constexpr float kCertainCoverage = 0.75F;
constexpr float kMinOuterRadiusPerShortSide = 0.06F;
constexpr float kBaseWarpPx = 1.5F;
constexpr float kMaxWarpPerRadius = 0.06F;
constexpr int kMinWarpSampleCount = 6;
constexpr int kMaxWarpHalfWindowSectors = 8;

// Joins the two contours of each line, the closest pairs first.
std::vector<Ring> mergeContours(const std::vector<Contour>& contours) {
  std::vector<Ring> rings;
  if (contours.empty()) return rings;
  const auto getGap = [&](int index) {
    const bool isPair = index >= 0 && index + 1 < getCount(contours) &&
                        contours[index].isBrightOutside != contours[index + 1].isBrightOutside;
    return isPair ? contours[index + 1].shape.halfWidth - contours[index].shape.halfWidth
                  : INFINITY;
  };
  const float maxGap =
      std::max(kMaxLineWidthPx, kMaxLineWidthPerOuterRadius * contours.back().shape.halfWidth);
  for (int index = 0; index < getCount(contours); ++index) {
    const Contour& inner = contours[index];
    if (getGap(index) < maxGap && getGap(index) <= getGap(index + 1)) ++index;
    const Contour& outer = contours[index];
    const Ring ring{Stadium{inner.shape.halfWidth + outer.shape.halfWidth,
                            inner.shape.halfStraight + outer.shape.halfStraight} *
                        0.5F,
                    std::max(inner.coverage, outer.coverage),
                    std::max(inner.supportLengthPx, outer.supportLengthPx),
                    &inner == &outer ? INFINITY : outer.shape.halfWidth - inner.shape.halfWidth};
    if (rings.empty() || ring.shape.halfWidth > kMinRingRatio * rings.back().shape.halfWidth) {
      rings.push_back(ring);
    } else if (ring.coverage > rings.back().coverage) {
      rings.back() = ring;
    }
  }
  return rings;
}

std::ptrdiff_t countRings(const std::vector<Ring>& rings, float minCoverage) {
  return std::ranges::count_if(rings,
                               [=](const Ring& ring) { return ring.coverage > minCoverage; });
}

bool isConvincing(const std::vector<Ring>& rings, const EdgeMap& edges) {
  return getCount(rings) >= kMinRingCount &&
         countRings(rings, kClearCoverage) >= kMinClearRingCount &&
         rings.back().shape.halfWidth >
             kMinOuterRadiusPerShortSide * static_cast<float>(std::min(edges.width, edges.height));
}

// Of two targets in one photo, the instructor means the larger and more central one.
float rateProminence(const std::vector<Ring>& rings, Vec2 center, const EdgeMap& edges) {
  const Vec2 imageCenter = Cell{edges.width, edges.height}.getCenter() * 0.5F;
  float supportLengthPx = 0;
  for (const Ring& ring : rings) supportLengthPx += ring.supportLengthPx;
  return supportLengthPx * (1 - getDistance(center, imageCenter) / imageCenter.getLength());
}

// Sets each ring's warp to the median offset of its edges around each sector.
void measureWarp(std::vector<Ring>& rings, const ContourFit& fit, const EdgeMap& edges) {
  Grid<std::vector<float>> offsets(kWarpSectorCount, getCount(rings));
  for (const EdgePoint& point : mapEdgePoints(edges.points, fit.toPlane)) {
    const ContourMatch match = matchContour(point, fit.contours);
    if (match.index < 0) continue;
    const float halfWidth = fit.contours[match.index].shape.halfWidth;
    if (std::abs(match.distancePx) > kBaseWarpPx + kMaxWarpPerRadius * halfWidth) continue;
    const auto ring = std::ranges::min_element(
        rings, {}, [&](const Ring& other) { return std::abs(other.shape.halfWidth - halfWidth); });
    const int sector = getAngleBin(point.position.getAngle(), kWarpSectorCount);
    offsets.at(sector, static_cast<int>(ring - rings.begin())).push_back(match.distancePx);
  }
  for (int index = 0; index < offsets.height; ++index) {
    for (int sector = 0; sector < kWarpSectorCount; ++sector) {
      std::vector<float> window = offsets.at(sector, index);
      for (int reach = 1; reach <= kMaxWarpHalfWindowSectors; ++reach) {
        for (const int other : {sector + reach, sector + kWarpSectorCount - reach}) {
          const std::vector<float>& more = offsets.at(other % kWarpSectorCount, index);
          window.insert(window.end(), more.begin(), more.end());
        }
        if (getCount(window) < kMinWarpSampleCount) continue;
        rings[index].warp[sector] = getMedian(window);
        break;
      }
    }
  }
}

struct RingFit {
  CenterCandidate center;
  ContourFit contourFit;
  std::vector<Ring> rings;
  // Zero unless the rings are convincing.
  float prominence = 0;
};

RingFit fitCandidate(const EdgeMap& edges, const CenterCandidate& center, float elongation) {
  const std::optional<Homography> toPlane = fitPose(edges, center, elongation);
  if (!toPlane) return {};
  ContourFit fit = fitContours(edges, *toPlane, elongation);
  std::erase_if(fit.contours, [=](const Contour& contour) {
    return std::abs(contour.shape.halfStraight / contour.shape.halfWidth - elongation) >
           kMaxElongationError;
  });
  const std::vector<Ring> rings = mergeContours(fit.contours);
  return {center, fit, rings,
          isConvincing(rings, edges) ? rateProminence(rings, center.position, edges) : 0};
}

bool isSettled(const RingFit& fit, Vec2 point) {
  return countRings(fit.rings, kCertainCoverage) >= kMinRingCount &&
         fit.rings.back().shape.getSignedDistance(fit.contourFit.toPlane.mapPoint(point)) < 0;
}

}  // namespace

std::optional<RingModel> fitRings(const EdgeMap& edges, TargetType targetType) {
  const float elongation = targetType == TargetType::silhouette ? kSilhouetteElongation : 0;
  RingFit best;
  for (const CenterCandidate& center : findCenterCandidates(edges)) {
    if (isSettled(best, center.position)) continue;
    RingFit fit = fitCandidate(edges, center, elongation);
    if (fit.prominence > best.prominence) best = std::move(fit);
  }
  const Homography& toPlane = best.contourFit.toPlane;
  if (best.prominence <= 0 ||
      (measureForeshortening(toPlane) > kAmbiguousForeshortening &&
       fitCandidate(edges, best.center, kSilhouetteElongation - elongation).prominence >
           best.prominence)) {
    return std::nullopt;
  }

  measureWarp(best.rings, best.contourFit, edges);
  const auto reduction = static_cast<float>(edges.reduction);
  RingModel model{Homography::fromScale(reduction) * toPlane.getInverse(), best.rings};
  model.scalePlane(reduction);
  return model;
}

}  // namespace rangeseal
