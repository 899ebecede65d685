#include "pose_fit.h"

#include "least_squares.h"
#include "stadium.h"
#include "statistics.h"

namespace rangeseal {
namespace {

constexpr int kMaxSampleCount = 700;
constexpr int kRollStepCount = 12;
constexpr float kMinRadiusPx = 8;
constexpr float kMinDepth = 0.3F;
// A tilt of 50 degrees gives 1.56.
constexpr float kMaxForeshortening = 1.6F;
// A lens with a field of view of 90 degrees stays below this change of depth per long side.
constexpr float kMaxDepthChange = 1.6F;

// The fit starts near the center with a wide tolerance, then takes in more edges and tightens.
struct FitRound {
  float reachMultiple;
  float toleranceRadians;
  int iterationCount;
};
constexpr std::array<FitRound, 3> kFitRounds{{{1.5F, 0.25F, 3}, {2, 0.12F, 3}, {3.5F, 0.06F, 4}}};

std::vector<EdgePoint> selectSamples(const EdgeMap& edges, Vec2 center, float radiusPx) {
  std::vector<EdgePoint> samples;
  for (const EdgePoint& point : edges.points) {
    if (getDistance(point.position, center) < radiusPx) samples.push_back(point);
  }
  return selectEvenly(samples, kMaxSampleCount);
}

// The Geman-McClure weight.
float getRobustWeight(float residual, float tolerance) {
  const float spread = 1 + residual * residual / (tolerance * tolerance);
  return 1 / (spread * spread);
}

float findRoll(const std::vector<EdgePoint>& samples, Vec2 center, float elongation) {
  float bestRoll = 0;
  float bestScore = 0;
  for (int step = 0; step < kRollStepCount; ++step) {
    const float roll = kPi * static_cast<float>(step) / kRollStepCount;
    const Vec2 rotation = Vec2::fromAngle(roll);
    float score = 0;
    for (const EdgePoint& sample : samples) {
      const Vec2 point = (sample.position - center).rotateBy(rotation);
      const Vec2 normal = Stadium::fromPoint(point, elongation).getRadial(point).getUnit();
      score += getRobustWeight(normal.cross(sample.normal.rotateBy(rotation)),
                               kFitRounds[0].toleranceRadians);
    }
    if (score > bestScore) {
      bestScore = score;
      bestRoll = roll;
    }
  }
  return bestRoll;
}

// One Gauss-Newton step on the angles between the edges and the rings through them.
Homography computePoseChange(const std::vector<EdgePoint>& planePoints, float elongation,
                             float toleranceRadians) {
  NormalEquations equations(kPoseParameterCount);
  for (const EdgePoint& edge : planePoints) {
    const Vec2 point = edge.position;
    const Stadium ring = Stadium::fromPoint(point, elongation);
    if (ring.halfWidth < kMinRadiusPx) continue;
    const Vec2 normal = ring.getRadial(point).getUnit();
    const Vec2 tangent = normal.getPerpendicular();
    const float residual = normal.cross(edge.normal) * (normal.dot(edge.normal) > 0 ? -1.0F : 1.0F);

    // Moving the point across rays turns the ring's normal; the linear part turns the edge.
    const float curvature = std::abs(point.y) < ring.halfStraight ? 0 : 1 / ring.halfWidth;
    const float support = normal.dot(point);
    PoseRow row =
        getMovementRow(point, (tangent - normal * (tangent.dot(point) / support)) * curvature);
    row[2] += normal.x * tangent.x;
    row[3] += normal.x * tangent.y;
    row[4] += normal.y * tangent.x;
    row[5] += normal.y * tangent.y;
    row[6] -= support * tangent.x;
    row[7] -= support * tangent.y;
    equations.addObservation(row, residual, getRobustWeight(residual, toleranceRadians));
  }
  return getPoseChange(equations.solveStep());
}

}  // namespace

std::vector<EdgePoint> mapEdgePoints(const std::vector<EdgePoint>& points,
                                     const Homography& toPlane) {
  const float centerDepth = toPlane.getDepth(toPlane.getInverse().mapPoint({}));
  std::vector<EdgePoint> mapped;
  mapped.reserve(points.size());
  for (const EdgePoint& point : points) {
    if (!(toPlane.getDepth(point.position) / centerDepth > kMinDepth)) continue;
    const Vec2 tangent = toPlane.mapDirection(point.position, point.normal.getPerpendicular());
    mapped.push_back({toPlane.mapPoint(point.position), tangent.getPerpendicular().getUnit() * -1});
  }
  return mapped;
}

float measureForeshortening(const Homography& toPlane) {
  const Vec2 center = toPlane.getInverse().mapPoint({});
  const Vec2 axisX = toPlane.mapDirection(center, {1, 0});
  const Vec2 axisY = toPlane.mapDirection(center, {0, 1});
  const float area = axisX.cross(axisY);
  if (!(area > 0)) return INFINITY;
  // For scale factors a and b, the squared norm over the area is a / b + b / a.
  const float halfSum = (axisX.dot(axisX) + axisY.dot(axisY)) / area / 2;
  return halfSum + std::sqrt(std::max(halfSum * halfSum - 1, 0.0F));
}

bool isPlausiblePose(const Homography& toPlane, const EdgeMap& edges) {
  const Vec2 center = toPlane.getInverse().mapPoint({});
  const float depthChange = Vec2{toPlane.m[6], toPlane.m[7]}.getLength() /
                            std::abs(toPlane.getDepth(center)) *
                            static_cast<float>(std::max(edges.width, edges.height));
  return center.x > 0 && center.y > 0 && center.x < static_cast<float>(edges.width) &&
         center.y < static_cast<float>(edges.height) && depthChange < kMaxDepthChange &&
         measureForeshortening(toPlane) < kMaxForeshortening;
}

std::optional<Homography> fitPose(const EdgeMap& edges, const CenterCandidate& center,
                                  float elongation) {
  Homography toPlane = Homography::fromTranslation(center.position * -1);
  for (const FitRound& round : kFitRounds) {
    const std::vector<EdgePoint> samples =
        selectSamples(edges, center.position, round.reachMultiple * center.reachPx);
    if (elongation > 0 && &round == kFitRounds.data()) {
      toPlane = Homography::fromRotation(findRoll(samples, center.position, elongation)) * toPlane;
    }
    for (int iteration = 0; iteration < round.iterationCount; ++iteration) {
      const std::vector<EdgePoint> planePoints = mapEdgePoints(samples, toPlane);
      toPlane = computePoseChange(planePoints, elongation, round.toleranceRadians) * toPlane;
    }
    if (!isPlausiblePose(toPlane, edges)) return std::nullopt;
    toPlane =
        Homography::fromScale(1 / toPlane.getScale(toPlane.getInverse().mapPoint({}))) * toPlane;
  }
  return toPlane;
}

}  // namespace rangeseal
