#include <gtest/gtest.h>

#include "test_target.h"

namespace rangeseal {
namespace {

Detection detectTarget(const TestTarget& target, DetectionOptions options = {}) {
  options.targetType = target.targetType;
  return detectRings(drawTarget(target).getView(), options).value();
}

TEST(DetectRings, LocatesAHoleInATiltedAndRolledSilhouette) {
  const TestTarget target{.rollRadians = 2, .perspective = 0.008F, .spots = {{{3, 2}}}};
  const Detection detection = detectTarget(target);
  const Vec2 expected = target.getToImage().mapPoint({3, 2});
  ASSERT_EQ(detection.hits.size(), 1U);
  EXPECT_NEAR(detection.hits[0].x, expected.x, 0.7);
  EXPECT_NEAR(detection.hits[0].y, expected.y, 0.7);
}

TEST(DetectRings, FindsTheSevenRingsOfAB8) {
  const Detection detection = detectTarget({.targetType = TargetType::bullseye, .pxPerInch = 25});
  ASSERT_EQ(detection.rings.radii.size(), 7U);
  EXPECT_NEAR(detection.rings.radii.back(), 9.84 * 25, 1);
}

TEST(DetectRings, PointsTheVAxisAwayFromTheHead) {
  EXPECT_NEAR(detectTarget({.rollRadians = kPi}).rings.transform.yy, -1, 0.02);
}

TEST(DetectRings, GivesAHoleThatTouchesALineTheInnerRing) {
  EXPECT_EQ(detectTarget({.spots = {{{4.15F, 1.2F}}}}).hits.at(0).ringIndex, 2);
}

TEST(DetectRings, GivesAHoleThatClearsALineTheOuterRing) {
  EXPECT_EQ(detectTarget({.spots = {{{4.45F, 1.2F}}}}).hits.at(0).ringIndex, 3);
}

TEST(DetectRings, MarksAHoleBelowTheRingsAsOnTheFigure) {
  const DetectedHole hit = detectTarget({.spots = {{{5, 15}}}}).hits.at(0);
  EXPECT_EQ(hit.ringIndex, std::nullopt);
  EXPECT_TRUE(hit.isOnFigure);
}

TEST(DetectRings, MarksAHoleOutsideABullseyeAsOffTheFigure) {
  const TestTarget target{
      .targetType = TargetType::bullseye, .pxPerInch = 22, .spots = {{{7.6F, 7.6F}, 0.25F}}};
  EXPECT_FALSE(detectTarget(target).hits.at(0).isOnFigure);
}

TEST(DetectRings, ReturnsMoreHolesThanMaxHitCount) {
  const TestTarget target{.spots = {{{3, 2}}, {{-3, 5}}, {{2, -7}}}};
  DetectionOptions options;
  options.maxHitCount = 1;
  EXPECT_EQ(detectTarget(target, options).hits.size(), 3U);
}

TEST(DetectRings, FindsNoHolesInAnUnshotTargetWithDigits) {
  EXPECT_TRUE(detectTarget({.hasDigits = true}).hits.empty());
}

TEST(DetectRings, InfersAShotAwayXRing) {
  EXPECT_NEAR(detectTarget({.firstRingIndex = 1}).rings.radii.at(0), 1.1 * 15, 0.5);
}

TEST(DetectRings, FindsRingsThatTheFrameCrops) {
  const Detection detection = detectTarget({.pxPerInch = 36, .center = {200, 300}});
  EXPECT_NEAR(detection.rings.radii.at(4), 7.8 * 36, 2);
}

TEST(DetectRings, RejectsABullseyeAsASilhouette) {
  const TestImage image = drawTarget({.targetType = TargetType::bullseye, .pxPerInch = 25});
  EXPECT_FALSE(detectRings(image.getView(), {}));
}

TEST(ScaleDetection, ScalesPositionsAndKeepsThePerspective) {
  Detection detection;
  detection.rings = {RingShape::circle, 10, 20, {5}, {5}, {1, 0, 0, 1, 0.01, 0}};
  detection.hits.push_back({30, 40, 2, 1, 0, true});
  const Detection scaled = scaleDetection(detection, drawBlank(100, 100).getView(), 200, 200);
  EXPECT_DOUBLE_EQ(scaled.rings.cy, 40);
  EXPECT_DOUBLE_EQ(scaled.rings.radii[0] * scaled.rings.transform.wx, 5 * 0.01);
  EXPECT_DOUBLE_EQ(scaled.hits[0].x, 60);
  EXPECT_DOUBLE_EQ(scaled.hits[0].radius, 4);
}

}  // namespace
}  // namespace rangeseal
