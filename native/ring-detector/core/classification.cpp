#include "classification.h"

#include "labels.h"

namespace rangeseal {
namespace {

constexpr Ramp kVisibleStrength{1.4F, 2.2F};
// A faint disc still counts when it is solid and round, as shading never is.
constexpr Ramp kPlainlyRound{0.5F, 0.8F};
constexpr Ramp kSolidShare{0.5F, 0.78F};
constexpr Ramp kSharpOutline{0.22F, 0.42F};
constexpr Ramp kBeyondShadingStrength{4, 6};
constexpr Ramp kVisibleOutline{0.1F, 0.22F};
constexpr Ramp kTornTexture{0.28F, 0.42F};
constexpr Ramp kPrintColorShare{0.7F, 0.9F};

// JPEG leaves specks of false color on both sides of a line.
constexpr Ramp kUnexplainedShare{0.68F, 0.48F};
constexpr Ramp kLowClutter{0.6F, 0.2F};
// Beyond the rings stand text, tables, staples and the sheet's edge, so the rules are stricter.
constexpr float kOutsideRadii = 0.01F;
constexpr Ramp kLowClutterOutside{0.2F, 0.05F};
constexpr Ramp kRoundOutside{0.3F, 0.6F};
constexpr Ramp kStrongContrast{2.3F, 3.3F};
constexpr Ramp kEvenPaper{0.25F, 0.1F};

constexpr Ramp kFlatTexture{0.2F, 0.1F};
constexpr Ramp kRegularOutline{0.45F, 0.65F};
// The squareness minus the circularity.
constexpr Ramp kSquareOutline{0.1F, 0.3F};
constexpr Ramp kFilledPaster{0.2F, 0.5F};
constexpr Ramp kPasterRadiusPx{8, 11};

constexpr float kMaxLightRatio = 1.6F;
constexpr Ramp kSameColorLevels{32, 16};

}  // namespace

float getOutsideRadii(const Sheet& sheet, Vec2 point) {
  return sheet.model.rings.back().shape.getSignedDistance(point - sheet.center) /
         sheet.model.getOuterRadius();
}

bool isOutsideRings(const Sheet& sheet, Vec2 point) {
  return getOutsideRadii(sheet, point) > kOutsideRadii;
}

float rateLabel(const SheetAnalysis& analysis, const Disc& disc, const HoleFeatures& features) {
  const Sheet& sheet = analysis.sheet;
  const bool isOnAxis =
      isOnLabelAxis(sheet, disc.center - sheet.center, analysis.labelAxis.value_or(Vec2{1, 0}));
  return isOnAxis ? kPrintColorShare.rate(features.printShare) : 0;
}

float rateAppearance(const SheetAnalysis& analysis, const Disc& disc,
                     const HoleFeatures& features) {
  const Sheet& sheet = analysis.sheet;
  const bool isOutside = isOutsideRings(sheet, disc.center);
  float rating =
      std::max(kVisibleStrength.rate(features.strength),
               kPlainlyRound.rate(features.roundness) * kSolidShare.rate(features.markedShare)) *
      std::max({kSharpOutline.rate(features.sharpness), kTornTexture.rate(features.texture),
                kBeyondShadingStrength.rate(features.strength) *
                    kVisibleOutline.rate(features.sharpness)}) *
      (isOutside ? kLowClutterOutside : kLowClutter).rate(features.clutter);

  rating *= kUnexplainedShare.rate(features.explainedShare);
  if (isOutside)
    rating *=
        kRoundOutside.rate(features.roundness) *
        std::max(kEvenPaper.rate(features.unevenness), kStrongContrast.rate(features.strength));
  if (isOutside && sheet.targetType == TargetType::bullseye) {
    rating *= kEvenPaper.rate(features.unevenness) *
              rateSameColor(features.surroundColor, analysis.print.zones[0].color);
  }
  return rating;
}

float ratePaster(const Disc& core, const HoleFeatures& features) {
  return kFlatTexture.rate(features.texture) *
         kRegularOutline.rate(std::max(features.circularity, features.squareness)) *
         kPasterRadiusPx.rate(core.radius) * kFilledPaster.rate(features.coreMarkedShare);
}

float rateSquarePaster(const Disc& core, const HoleFeatures& features) {
  return ratePaster(core, features) *
         kSquareOutline.rate(features.squareness - features.circularity);
}

float rateSameColor(Color first, Color second) {
  const auto [darker, brighter] =
      std::minmax(first, second, [](Color a, Color b) { return a.getLuma() < b.getLuma(); });
  const Color lit = darker * brighter.projectOnto(darker, 1, kMaxLightRatio);
  return kSameColorLevels.rate((brighter - lit).getMagnitude() +
                               (brighter - lit).getChroma().getMagnitude());
}

}  // namespace rangeseal
