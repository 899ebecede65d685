#include "contours.h"

#include "least_squares.h"
#include "pose_fit.h"
#include "statistics.h"

namespace rangeseal {
namespace {

constexpr float kMinAlignmentCosine = 0.97F;
constexpr float kMinHalfWidthPx = 5;
constexpr float kBinsPerPx = 2;
// Paper is never flat, so the tolerance grows with the ring.
constexpr float kBaseTolerancePx = 1;
constexpr float kTolerancePerRadius = 0.012F;
// Edges within this many tolerances of a contour belong to it.
constexpr float kCaptureTolerances = 2.5F;
constexpr float kMinSeedCoverage = 0.2F;
constexpr float kMinCoverage = 0.35F;
constexpr float kMinVisibleShare = 0.3F;
constexpr int kVisibilitySampleCount = 48;
constexpr int kMaxContourCount = 40;
constexpr int kMaxSampleCount = 1100;
constexpr int kSearchRoundCount = 2;
constexpr int kIterationCount = 3;

float getTolerance(float halfWidth) {
  return kBaseTolerancePx + kTolerancePerRadius * halfWidth;
}

// Returns the length of `shape` inside the image, but no less than kMinVisibleShare of it.
float measureVisibleLength(const Stadium& shape, const Homography& toImage, const EdgeMap& edges) {
  float visibleShare = 0;
  for (int index = 0; index < kVisibilitySampleCount; ++index) {
    const Vec2 point =
        toImage.mapPoint(shape.getPoint(static_cast<float>(index) / kVisibilitySampleCount));
    if (point.x > 0 && point.y > 0 && point.x < static_cast<float>(edges.width) &&
        point.y < static_cast<float>(edges.height)) {
      visibleShare += 1.0F / kVisibilitySampleCount;
    }
  }
  return std::max(visibleShare, kMinVisibleShare) * shape.getPerimeter();
}

// Returns the edge length within the tolerance of each bin of half-width.
std::vector<float> measureSupport(const std::vector<EdgePoint>& planePoints, int binCount,
                                  float elongation, bool isBrightOutside) {
  std::vector<float> lengths(binCount);
  for (const EdgePoint& point : planePoints) {
    const Stadium shape = Stadium::fromPoint(point.position, elongation);
    const float alignment = shape.getRadial(point.position).getUnit().dot(point.normal);
    const int bin = static_cast<int>(shape.halfWidth * kBinsPerPx);
    if ((isBrightOutside ? alignment : -alignment) > kMinAlignmentCosine && bin < binCount) {
      lengths[bin] += kEdgeSpacingPx;
    }
  }
  std::vector<float> support(binCount);
  for (int bin = 0; bin < binCount; ++bin) {
    const float reach = getTolerance(static_cast<float>(bin) / kBinsPerPx) * kBinsPerPx;
    const int last = std::min(bin + static_cast<int>(reach), binCount - 1);
    for (int other = std::max(bin - static_cast<int>(reach), 0); other <= last; ++other) {
      const float offset = static_cast<float>(other - bin) / (reach + 1);
      support[bin] += lengths[other] * (1 - offset * offset);
    }
  }
  return support;
}

std::vector<Contour> findSeeds(const EdgeMap& edges, const Homography& toPlane, float elongation) {
  const std::vector<EdgePoint> planePoints = mapEdgePoints(edges.points, toPlane);
  const Homography toImage = toPlane.getInverse();
  const int binCount = static_cast<int>(kBinsPerPx) * std::max(edges.width, edges.height);
  std::vector<Contour> seeds;
  for (const bool isBrightOutside : {false, true}) {
    const std::vector<float> support =
        measureSupport(planePoints, binCount, elongation, isBrightOutside);
    for (int bin = static_cast<int>(kMinHalfWidthPx * kBinsPerPx); bin < binCount; ++bin) {
      const float halfWidth = (static_cast<float>(bin) + 0.5F) / kBinsPerPx;
      const Stadium shape{halfWidth, elongation * halfWidth};
      if (support[bin] < kMinSeedCoverage * kMinVisibleShare * shape.getPerimeter()) continue;
      const int reach = static_cast<int>(kCaptureTolerances * getTolerance(halfWidth) * kBinsPerPx);
      const auto peak = std::max_element(support.begin() + std::max(bin - reach, 0),
                                         support.begin() + std::min(bin + reach + 1, binCount));
      if (peak == support.begin() + bin && getCount(seeds) < kMaxContourCount &&
          support[bin] > kMinSeedCoverage * measureVisibleLength(shape, toImage, edges)) {
        seeds.push_back({shape, isBrightOutside});
      }
    }
  }
  return seeds;
}

// One Gauss-Newton step on the distances from the edges to their contours.
void refineFit(ContourFit& fit, const std::vector<EdgePoint>& samples) {
  NormalEquations equations(kPoseParameterCount + 2 * getCount(fit.contours));
  for (const EdgePoint& point : mapEdgePoints(samples, fit.toPlane)) {
    const ContourMatch match = matchContour(point, fit.contours);
    if (match.index < 0) continue;
    const Stadium& shape = fit.contours[match.index].shape;
    const float offset = match.distancePx / (kCaptureTolerances * getTolerance(shape.halfWidth));
    if (std::abs(offset) >= 1) continue;
    const Vec2 normal = shape.getRadial(point.position).getUnit();
    std::array<float, kPoseParameterCount + 2> row{};
    std::ranges::copy(getMovementRow(point.position, normal), row.begin());
    // Scaling the plane and all contours together must not appear to reduce the residual.
    row[2] -= match.distancePx / 2;
    row[5] -= match.distancePx / 2;
    row[kPoseParameterCount] = -1;
    row[kPoseParameterCount + 1] = shape.halfStraight > 0 ? -std::abs(normal.y) : 0;
    const float tukeyRoot = (1 - offset * offset) / getTolerance(shape.halfWidth);
    equations.addObservation(row, match.distancePx, tukeyRoot * tukeyRoot,
                             kPoseParameterCount + 2 * match.index);
  }
  const std::vector<double> step = equations.solveStep();
  fit.toPlane = getPoseChange(step) * fit.toPlane;
  const float rescale = 1 / fit.toPlane.getScale(fit.toPlane.getInverse().mapPoint({}));
  fit.toPlane = Homography::fromScale(rescale) * fit.toPlane;
  auto change = step.begin() + kPoseParameterCount;
  for (Contour& contour : fit.contours) {
    const float halfWidth = contour.shape.halfWidth + static_cast<float>(*change++);
    const float halfStraight = contour.shape.halfStraight + static_cast<float>(*change++);
    contour.shape = Stadium{std::max(halfWidth, 1.0F), std::max(halfStraight, 0.0F)} * rescale;
  }
}

void measureCoverage(ContourFit& fit, const EdgeMap& edges) {
  for (const EdgePoint& point : mapEdgePoints(edges.points, fit.toPlane)) {
    const ContourMatch match = matchContour(point, fit.contours);
    if (match.index < 0) continue;
    Contour& contour = fit.contours[match.index];
    if (std::abs(match.distancePx) < getTolerance(contour.shape.halfWidth)) {
      contour.supportLengthPx += kEdgeSpacingPx;
    }
  }
  const Homography toImage = fit.toPlane.getInverse();
  for (Contour& contour : fit.contours) {
    contour.coverage =
        contour.supportLengthPx / measureVisibleLength(contour.shape, toImage, edges);
  }
}

}  // namespace

ContourMatch matchContour(const EdgePoint& planePoint, const std::vector<Contour>& contours) {
  const bool isBrightOutside = planePoint.normal.dot(planePoint.position) > 0;
  ContourMatch match{-1, INFINITY};
  for (int index = 0; index < getCount(contours); ++index) {
    if (contours[index].isBrightOutside != isBrightOutside) continue;
    const float distancePx = contours[index].shape.getSignedDistance(planePoint.position);
    if (std::abs(distancePx) < std::abs(match.distancePx)) match = {index, distancePx};
  }
  if (match.index < 0) return {};
  const Vec2 normal = contours[match.index].shape.getRadial(planePoint.position).getUnit();
  return std::abs(normal.dot(planePoint.normal)) > kMinAlignmentCosine ? match : ContourMatch{};
}

ContourFit fitContours(const EdgeMap& edges, const Homography& toPlane, float elongation) {
  const std::vector<EdgePoint> samples = selectEvenly(edges.points, kMaxSampleCount);
  ContourFit fit{toPlane, {}};
  for (int round = 0; round < kSearchRoundCount; ++round) {
    fit.contours = findSeeds(edges, fit.toPlane, elongation);
    if (fit.contours.empty()) return fit;
    for (int iteration = 0; iteration < kIterationCount; ++iteration) {
      refineFit(fit, samples);
      if (!isPlausiblePose(fit.toPlane, edges)) return {toPlane, {}};
    }
  }
  measureCoverage(fit, edges);
  std::erase_if(fit.contours,
                [](const Contour& contour) { return contour.coverage < kMinCoverage; });
  std::ranges::sort(fit.contours, {},
                    [](const Contour& contour) { return contour.shape.halfWidth; });
  return fit;
}

}  // namespace rangeseal
