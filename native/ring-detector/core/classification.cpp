#include "classification.h"

#include "labels.h"

namespace rangeseal {
namespace {

// A rating is 0 at the first value of a ramp and 1 at the second.
struct Ramp {
  float zeroAt;
  float oneAt;

  float rate(float value) const { return getRamp(value, zeroAt, oneAt); }
};

constexpr Ramp kVisibleStrength{1.1F, 1.9F};
constexpr Ramp kSharpOutline{0.25F, 0.45F};
constexpr Ramp kPrintColorShare{0.7F, 0.9F};
constexpr Ramp kStrokeMarkedShare{0.9F, 0.75F};
constexpr float kLabelPenalty = 0.8F;
constexpr Ramp kLowClutter{0.6F, 0.2F};
// Beyond the rings stand text, tables, staples and the sheet's edge, so the rules are stricter.
constexpr float kOutsideRadii = 0.03F;
constexpr Ramp kLowClutterOutside{0.2F, 0.05F};
constexpr Ramp kEvenPaper{0.25F, 0.1F};
constexpr int kMaxSiblingCountOutside = 3;

constexpr Ramp kFlatTexture{0.2F, 0.1F};
constexpr Ramp kRegularOutline{0.45F, 0.65F};
constexpr Ramp kPasterRadiusPx{8, 11};

constexpr float kMaxLightRatio = 1.6F;
constexpr Ramp kSameColorLevels{32, 16};
constexpr float kClearConfidence = 0.6F;
constexpr float kUnlikePenalty = 0.75F;

float rateAgreement(const Candidate& candidate, const std::vector<Candidate>& others) {
  float sum = 0;
  for (const Candidate& other : others)
    sum += rateSameColor(candidate.features.color, other.features.color);
  return sum;
}

}  // namespace

float getOutsideRadii(const Sheet& sheet, Vec2 point) {
  return sheet.model.rings.back().shape.getSignedDistance(point - sheet.center) /
         sheet.model.getOuterRadius();
}

float rateAppearance(const SheetAnalysis& analysis, const Disc& disc,
                     const HoleFeatures& features) {
  const Sheet& sheet = analysis.sheet;
  const bool isOutside = getOutsideRadii(sheet, disc.center) > kOutsideRadii;
  float rating = kVisibleStrength.rate(features.strength) * kSharpOutline.rate(features.sharpness) *
                 (isOutside ? kLowClutterOutside : kLowClutter).rate(features.clutter);
  if (isOnLabelAxis(sheet, disc.center - sheet.center, analysis.labelAxis.value_or(Vec2{1, 0}))) {
    rating *= 1 - kLabelPenalty * kPrintColorShare.rate(features.printShare) *
                      kStrokeMarkedShare.rate(features.markedShare);
  }
  if (isOutside && sheet.targetType == TargetType::bullseye) {
    rating *= kEvenPaper.rate(features.unevenness) *
              rateSameColor(features.surroundColor, analysis.print.zones[0].color);
  }
  return rating;
}

float ratePaster(const Disc& core, const HoleFeatures& features) {
  return kFlatTexture.rate(features.texture) * kRegularOutline.rate(features.regularity) *
         kPasterRadiusPx.rate(core.radius);
}

float rateSameColor(Color first, Color second) {
  const auto [darker, brighter] =
      std::minmax(first, second, [](Color a, Color b) { return a.getLuma() < b.getLuma(); });
  const Color lit = darker * brighter.projectOnto(darker, 1, kMaxLightRatio);
  return kSameColorLevels.rate((brighter - lit).getMagnitude() +
                               (brighter - lit).getChroma().getMagnitude());
}

void rateConsistency(const Sheet& sheet, std::vector<Candidate>& candidates) {
  std::vector<Candidate> clear;
  for (const Candidate& candidate : candidates) {
    if (candidate.confidence > kClearConfidence &&
        getOutsideRadii(sheet, candidate.disc.center) < kOutsideRadii) {
      clear.push_back(candidate);
    }
  }
  float bestAgreement = 0;
  float sizeAgreement = 0;
  for (const Candidate& candidate : clear) {
    bestAgreement = std::max(bestAgreement, rateAgreement(candidate, clear));
    sizeAgreement += std::abs(candidate.coreRatio - 1) < 0.2F;
  }
  const auto clearCount = static_cast<float>(clear.size());
  const bool isPatched =
      clearCount >= 12 && bestAgreement < 0.55F * clearCount && sizeAgreement < 0.55F * clearCount;
  for (Candidate& candidate : candidates) {
    const HoleFeatures& features = candidate.features;
    const bool isOutside = getOutsideRadii(sheet, candidate.disc.center) > kOutsideRadii;
    if (isOutside && candidate.siblingCount > kMaxSiblingCountOutside) candidate.confidence = 0;
    if (isPatched) {
      candidate.confidence *= candidate.siblingCount == 1 &&
                              features.color.getLuma() < 0.6F * features.surroundColor.getLuma();
    } else if (isOutside && !clear.empty()) {
      candidate.confidence *=
          1 - kUnlikePenalty * (1 - std::min(rateAgreement(candidate, clear), 1.0F));
    }
  }
}

}  // namespace rangeseal
