#include <gtest/gtest.h>

#include "ring_order.h"

namespace rangeseal {
namespace {

RingOrder completeRadii(const std::vector<float>& radii, TargetType targetType) {
  std::vector<Ring> rings;
  for (const float radius : radii) rings.push_back({{radius, 0}, 1});
  return completeRings(rings, targetType).value();
}

std::vector<long> getRadii(const RingOrder& order) {
  std::vector<long> radii;
  for (const Ring& ring : order.rings) radii.push_back(std::lround(ring.shape.halfWidth));
  return radii;
}

constexpr TargetType kSilhouette = TargetType::silhouette;
constexpr TargetType kBullseye = TargetType::bullseye;

TEST(RingOrder, AddsACroppedSevenRing) {
  const RingOrder order = completeRadii({110, 195, 390, 585}, kSilhouette);
  EXPECT_EQ(getRadii(order), (std::vector<long>{110, 195, 390, 585, 780}));
  EXPECT_TRUE(order.isCertain);
}

TEST(RingOrder, RejectsASilhouetteWithBlurredLines) {
  std::vector<Ring> rings;
  for (const float radius : {195.0F, 390.0F, 585.0F}) rings.push_back({{radius, 0}, 1, 0, 30});
  EXPECT_FALSE(completeRings(rings, kSilhouette));
}

TEST(RingOrder, DropsTheOutlineOfTheFigure) {
  EXPECT_EQ(getRadii(completeRadii({110, 195, 390, 585, 780, 1060}, kSilhouette)).back(), 780);
}

TEST(RingOrder, AddsTheShotAwayXRingOfAB8) {
  EXPECT_EQ(getRadii(completeRadii({168, 277, 400, 550}, kBullseye)).front(), 85);
}

TEST(RingOrder, FillsAGapBetweenEvenRings) {
  EXPECT_EQ(getRadii(completeRadii({10, 20, 40, 50, 60}, kBullseye)),
            (std::vector<long>{10, 20, 30, 40, 50, 60}));
}

TEST(RingOrder, IsUncertainAboutAnInferredCenterOfAnUnknownLayout) {
  const RingOrder order = completeRadii({20, 30, 40, 50, 60}, kBullseye);
  EXPECT_EQ(getRadii(order).front(), 10);
  EXPECT_FALSE(order.isCertain);
}

TEST(RingOrder, DropsTheXRingForFourSilhouetteValues) {
  const RingOrder order =
      selectRings(completeRadii({110, 195, 390, 585, 780}, kSilhouette), kSilhouette, 4);
  EXPECT_EQ(getRadii(order), (std::vector<long>{195, 390, 585, 780}));
  EXPECT_FALSE(order.isCertain);
}

TEST(RingOrder, ExtendsEvenRingsToTheRingCount) {
  const RingOrder order = selectRings(completeRadii({10, 20, 30}, kBullseye), kBullseye, 5);
  EXPECT_EQ(getRadii(order), (std::vector<long>{10, 20, 30, 40, 50}));
  EXPECT_FALSE(order.isCertain);
}

TEST(RingOrder, StaysCertainWhenTheRingCountMatches) {
  EXPECT_TRUE(selectRings(completeRadii({10, 20, 30}, kBullseye), kBullseye, 3).isCertain);
}

}  // namespace
}  // namespace rangeseal
