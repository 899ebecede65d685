#include <gtest/gtest.h>

#include "classification.h"
#include "hole_size.h"
#include "profile_search.h"
#include "rims.h"
#include "test_target.h"

namespace rangeseal {
namespace {

constexpr float kRadiusInches = 0.35F;
constexpr Color kFibers{110, 110, 110};
const std::vector<Vec2> kKnownCenters{{3, 2}, {-3, 5}, {2, -7}, {-4.8F, -2}};

// A cardboard backing that the bullet has pierced too.
void addCoredHole(TestTarget& target, Vec2 center) {
  target.spots.push_back({center, kRadiusInches, kCardboard});
  target.spots.push_back({center, kRadiusInches / 2, kInk});
}

// A backing of the ink's color.
void addHollowHole(TestTarget& target, Vec2 center) {
  target.spots.push_back({center, 0.4F, kFibers});
  target.spots.push_back({center, 0.32F, kInk});
}

TestTarget createCoredTarget() {
  TestTarget target;
  for (const Vec2 center : kKnownCenters) addCoredHole(target, center);
  return target;
}

float getPxPerInch(const SheetAnalysis& analysis, const TestTarget& target) {
  return getDistance(toSheetPoint(analysis, target, {1, 0}), analysis.sheet.center);
}

struct Scene {
  TestTarget target;
  SheetAnalysis analysis = analyzeTarget(target);

  Vec2 toSheet(Vec2 inches) const { return toSheetPoint(analysis, target, inches); }

  std::vector<Hole> createHoles(const std::vector<Vec2>& centers) const {
    std::vector<Hole> holes;
    for (const Vec2 center : centers)
      holes.push_back({{toSheet(center), kRadiusInches * getPxPerInch(analysis, target)}, 1});
    return holes;
  }
};

TEST(ProfileSearch, AddsAHoleOnALineWithALowConfidence) {
  TestTarget target = createCoredTarget();
  addCoredHole(target, {5.85F, 2});
  const Scene scene{target};
  const std::vector<Hole> holes = matchProfile(scene.analysis, scene.createHoles(kKnownCenters));
  ASSERT_EQ(holes.size(), 5U);
  EXPECT_LT(getDistance(holes.back().disc.center, scene.toSheet({5.85F, 2})), 1);
  EXPECT_LT(holes.back().confidence, 0.6);
}

TEST(ProfileSearch, AddsNoLineOrDigitOfTheBackingColor) {
  TestTarget target{.hasDigits = true};
  for (const Vec2 center : kKnownCenters) target.spots.push_back({center, kRadiusInches, kPaper});
  const Scene scene{target};
  EXPECT_EQ(matchProfile(scene.analysis, scene.createHoles(kKnownCenters)).size(), 4U);
}

TEST(ProfileSearch, LearnsNothingFromTwoHoles) {
  const Scene scene{createCoredTarget()};
  EXPECT_EQ(matchProfile(scene.analysis, scene.createHoles({{3, 2}, {-3, 5}})).size(), 2U);
}

TEST(ProfileSearch, RecentersAHole) {
  TestTarget target = createCoredTarget();
  addCoredHole(target, {-2, -7});
  const Scene scene{target};
  std::vector<Hole> holes = scene.createHoles(kKnownCenters);
  holes.push_back(scene.createHoles({{-1.9F, -7}})[0]);
  EXPECT_LT(
      getDistance(matchProfile(scene.analysis, holes).back().disc.center, scene.toSheet({-2, -7})),
      0.7);
}

// Counts the holes that remain when a disc on a paster joins the known ones.
int countHolesWithPasterDisc(int siblingCount, bool isLabelLike) {
  TestTarget target = createCoredTarget();
  target.spots.push_back({{-2, -7}, 0.7F, kPaper});
  const Scene scene{target};
  std::vector<Hole> holes = scene.createHoles(kKnownCenters);
  holes.push_back({scene.createHoles({{-2, -7}})[0].disc, 1, false, siblingCount, isLabelLike});
  return getCount(matchProfile(scene.analysis, holes));
}

TEST(ProfileSearch, DropsAMisfitCutFromALargeBlob) {
  EXPECT_EQ(countHolesWithPasterDisc(4, false), 4);
}

TEST(ProfileSearch, DropsAMisfitThatResemblesADigit) {
  EXPECT_EQ(countHolesWithPasterDisc(1, true), 4);
}

TEST(ProfileSearch, KeepsALoneMisfit) {
  EXPECT_EQ(countHolesWithPasterDisc(1, false), 5);
}

TEST(Rims, WinOverRoundPasters) {
  TestTarget target;
  const std::vector<Vec2> centers{{3, 2}, {-3, 2}, {2, -7}, {-4.8F, -2}, {4.8F, -2}, {1, 7.2F}};
  for (const Vec2 center : centers) addHollowHole(target, center);
  for (const Vec2 center : {Vec2{-2, -6.8F}, {-2, 6.8F}, {2, -10}, {-2, 10}, {6.8F, 2}, {-6.8F, 2}})
    target.spots.push_back({center, 0.7F, kPaper});
  const Scene scene{target};
  const std::vector<Hole> holes = findHoles(scene.analysis, {});
  ASSERT_EQ(holes.size(), centers.size());
  for (const Vec2 center : centers)
    EXPECT_TRUE(isNearAny(listCenters(holes), scene.toSheet(center), 2));
}

TEST(Rims, OwnTheSmallDiscsOnTheirCircle) {
  EXPECT_TRUE(isRimPiece({{70, 50}, 4}, {{50, 50}, 20}));
}

TEST(Rims, DoNotOwnADiscOfTheirOwnSize) {
  EXPECT_FALSE(isRimPiece({{70, 50}, 18}, {{50, 50}, 20}));
}

TEST(Rims, FindALargeRaggedHole) {
  TestTarget target;
  const Vec2 center{2, 7};
  for (int index = 0; index < kRayCount; ++index) {
    const float distance = index / 2 % 2 == 0 ? 0.74F : 0.98F;
    target.spots.push_back({center + getRayDirections()[index] * distance, 0.08F, kFibers});
  }
  const Scene scene{target};
  const std::vector<Rim> rims = findRims(scene.analysis, 20.5F);
  ASSERT_EQ(rims.size(), 1U);
  EXPECT_LT(getDistance(rims[0].center, scene.toSheet(center)), 3);
}

TEST(HoleSize, IsTheMiddleOfARimThatTheSearchOverestimated) {
  TestTarget target;
  addHollowHole(target, {2, 7});
  const Scene scene{target};
  EXPECT_NEAR(measureRimRadius(scene.analysis.sheet, {scene.toSheet({2, 7})}, 12),
              0.36 * getPxPerInch(scene.analysis, target), 0.5);
}

TEST(HoleSize, LiesBetweenTheOpeningAndTheTornPaper) {
  const TestTarget target{.spots = {{{2, 7}, 0.66F, kFibers}, {{2, 7}, 0.54F, kPaper}}};
  const Scene scene{target};
  const float pxPerInch = getPxPerInch(scene.analysis, target);
  EXPECT_NEAR(measureBulletRadius(scene.analysis.sheet, {scene.toSheet({2, 7})}, 0.66F * pxPerInch),
              0.6 * pxPerInch, 0.6);
}

TEST(HoleSize, CorrectsARadiusThatWasUnderestimated) {
  const TestTarget target{.spots = {{{2, 7}, 0.6F}}};
  const Scene scene{target};
  const float radiusPx = 0.6F * getPxPerInch(scene.analysis, target);
  EXPECT_NEAR(measureEdgeRadius(scene.analysis.sheet, {scene.toSheet({2, 7})}, 0.88F * radiusPx),
              radiusPx, 0.04 * radiusPx);
}

TEST(Classification, TellsASquarePasterFromARoundOne) {
  const Disc core{{}, 15};
  const HoleFeatures round{.coreMarkedShare = 1,
                           .circularity = 0.9F,
                           .squareness = 0.45F,
                           .color = kPaper,
                           .surroundColor = kInk};
  const HoleFeatures square{.coreMarkedShare = 1,
                            .circularity = 0.3F,
                            .squareness = 0.9F,
                            .color = kPaper,
                            .surroundColor = kInk};
  EXPECT_EQ(rateSquarePaster(core, round), 0);
  EXPECT_EQ(rateSquarePaster(core, square), 1);
}

}  // namespace
}  // namespace rangeseal
