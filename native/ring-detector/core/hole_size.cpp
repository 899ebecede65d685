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
constexpr float kPaperRadius = 1.4F;
constexpr float kProfileStep = 0.02F;
constexpr float kMinCrestLevels = 3;
constexpr int kMaxProfileHoleCount = 12;

float getDifference(float first, float second) {
  return std::abs(std::log(first / second));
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

float measureBulletRadius(const Sheet& sheet, const std::vector<Candidate>& holes,
                          float outlineRadiusPx) {
  const std::vector<Candidate> samples = selectEvenly(holes, kMaxProfileHoleCount);
  const auto sumLuma = [&](float radiusPx) {
    float sum = 0;
    for (const Candidate& hole : samples) {
      for (const Vec2 direction : getRayDirections()) {
        sum += sheet.pixels.getOrDefault(Cell::fromPoint(hole.disc.center + direction * radiusPx))
                   .getColor()
                   .getLuma();
      }
    }
    return sum;
  };
  const float minRise = kMinCrestLevels * static_cast<float>(samples.size() * kRayCount);
  float crestSum = std::max(sumLuma(kMinCrestRadius * outlineRadiusPx),
                            sumLuma(kPaperRadius * outlineRadiusPx)) +
                   minRise;
  float crestRadiusPx = outlineRadiusPx;
  for (float share = kMinCrestRadius; share < 1; share += kProfileStep) {
    const float sum = sumLuma(share * outlineRadiusPx);
    if (sum <= crestSum) continue;
    crestSum = sum;
    crestRadiusPx = share * outlineRadiusPx;
  }
  return crestRadiusPx;
}

float snapRadius(float radiusPx, const std::vector<float>& expectedRadii) {
  const auto match = std::ranges::find_if(expectedRadii, [=](float expected) {
    return getDifference(expected, radiusPx) < kMaxSnapDifference;
  });
  return match == expectedRadii.end() ? radiusPx : *match;
}

}  // namespace rangeseal
