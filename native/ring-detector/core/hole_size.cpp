#include "hole_size.h"

#include "target_layouts.h"

namespace rangeseal {
namespace {

// These are natural logarithms of a ratio of radii.
constexpr float kFullAgreement = 0.05F;
constexpr float kNoAgreement = 0.3F;
constexpr float kMaxSnapDifference = 0.17F;
// One clear hole of the smallest caliber weighs more than this; staples and creases weigh less.
constexpr float kMinSupport = 0.45F;
constexpr float kExpectedRadiusBonus = 2;
// These are multiples of the outline's radius.
constexpr float kMinCrestRadius = 0.7F;
constexpr float kMinRimCrestRadius = 0.5F;
constexpr float kPaperRadius = 1.4F;
constexpr float kProfileStep = 0.02F;
constexpr float kMinCrestLevels = 3;
constexpr int kMaxProfileHoleCount = 12;
// In a smaller hole, blur merges the edges of the opening and of the torn paper.
constexpr float kMinResolvedRadiusPx = 8;
constexpr float kEdgeStep = 0.05F;

float getDifference(float first, float second) {
  return std::abs(std::log(first / second));
}

Color measureCircleColor(const Sheet& sheet, const std::vector<Vec2>& centers, float radiusPx) {
  Color sum;
  for (const Vec2 center : centers) {
    for (const Vec2 direction : getRayDirections())
      sum = sum +
            sheet.pixels.getOrDefault(Cell::fromPoint(center + direction * radiusPx)).getColor();
  }
  return sum * (1 / static_cast<float>(centers.size() * kRayCount));
}

std::optional<float> findCrestRadius(const Sheet& sheet, const std::vector<Vec2>& centers,
                                     float outlineRadiusPx, float minShare) {
  const auto getLuma = [&](float share) {
    return measureCircleColor(sheet, centers, share * outlineRadiusPx).getLuma();
  };
  float crestLuma = std::max(getLuma(minShare), getLuma(kPaperRadius)) + kMinCrestLevels;
  std::optional<float> crestRadiusPx;
  for (float share = minShare; share < 1; share += kProfileStep) {
    const float luma = getLuma(share);
    if (luma <= crestLuma) continue;
    crestLuma = luma;
    crestRadiusPx = share * outlineRadiusPx;
  }
  return crestRadiusPx;
}

}  // namespace

std::vector<float> listCaliberRadii(const Sheet& sheet, float caliberInches) {
  std::vector<float> radii;
  if (sheet.targetType != TargetType::silhouette) return radii;
  const float pxPerInch = sheet.model.getOuterRadius() / kB27RingsInches.back().halfWidth;
  for (const float printScale : kSilhouettePrintScales)
    radii.push_back(caliberInches / 2 / printScale * pxPerInch);
  return radii;
}

std::optional<float> findCommonRadius(const std::vector<RadiusVote>& votes,
                                      const std::vector<float>& expectedRadii) {
  std::optional<float> bestRadius;
  float bestSupport = kMinSupport;
  for (const RadiusVote& vote : votes) {
    float support = 0;
    float radiusSum = 0;
    for (const RadiusVote& other : votes) {
      const float weight = other.weight * getRamp(getDifference(other.radiusPx, vote.radiusPx),
                                                  kNoAgreement, kFullAgreement);
      support += weight;
      radiusSum += weight * other.radiusPx;
    }
    const bool isExpected = snapRadius(vote.radiusPx, expectedRadii) != vote.radiusPx;
    const float bonus = isExpected ? kExpectedRadiusBonus : 1;
    if (support * bonus <= bestSupport) continue;
    bestSupport = support * bonus;
    bestRadius = radiusSum / support;
  }
  return bestRadius;
}

float measureBulletRadius(const Sheet& sheet, const std::vector<Vec2>& centers,
                          float outlineRadiusPx) {
  const std::vector<Vec2> samples = selectEvenly(centers, kMaxProfileHoleCount);
  if (samples.empty()) return outlineRadiusPx;
  if (const std::optional<float> radiusPx =
          findCrestRadius(sheet, samples, outlineRadiusPx, kMinCrestRadius))
    return *radiusPx;
  return outlineRadiusPx < kMinResolvedRadiusPx
             ? outlineRadiusPx
             : measureEdgeRadius(sheet, samples, outlineRadiusPx);
}

// The bullet's edge lies between that of the opening and that of the torn paper. The square root
// keeps the stronger of the two color steps from dominating their mean.
float measureEdgeRadius(const Sheet& sheet, const std::vector<Vec2>& centers,
                        float estimatedRadiusPx) {
  const std::vector<Vec2> samples = selectEvenly(centers, kMaxProfileHoleCount);
  float weightSum = 0;
  float shareSum = 0;
  Color inner = measureCircleColor(sheet, samples, kMinCrestRadius * estimatedRadiusPx);
  for (float share = kMinCrestRadius + kEdgeStep; share < kPaperRadius - kEdgeStep / 2;
       share += kEdgeStep) {
    const Color outer = measureCircleColor(sheet, samples, share * estimatedRadiusPx);
    const float weight = std::sqrt((outer - inner).getMagnitude());
    weightSum += weight;
    shareSum += weight * (share - kEdgeStep / 2);
    inner = outer;
  }
  return weightSum > 0 ? estimatedRadiusPx * shareSum / weightSum : estimatedRadiusPx;
}

float measureRimRadius(const Sheet& sheet, const std::vector<Vec2>& centers, float searchRadiusPx) {
  return findCrestRadius(sheet, selectEvenly(centers, kMaxProfileHoleCount), searchRadiusPx,
                         kMinRimCrestRadius)
      .value_or(searchRadiusPx);
}

float snapRadius(float radiusPx, const std::vector<float>& expectedRadii) {
  const auto match = std::ranges::find_if(expectedRadii, [=](float expected) {
    return getDifference(expected, radiusPx) < kMaxSnapDifference;
  });
  return match == expectedRadii.end() ? radiusPx : *match;
}

}  // namespace rangeseal
