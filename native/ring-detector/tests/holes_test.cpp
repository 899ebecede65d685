#include <gtest/gtest.h>

#include "disc_fit.h"
#include "hole_size.h"
#include "holes.h"
#include "morphology.h"
#include "rims.h"
#include "test_target.h"

namespace rangeseal {
namespace {

int countDiscs(const std::vector<Disc>& discs) {
  const Blob blob = createDiscUnion(discs);
  return getCount(splitBlob(blob, fitCoreDisc(blob), 10));
}

int countHoles(const std::vector<Spot>& spots) {
  return getCount(findHoles(analyzeTarget({.spots = spots}), {}));
}

TEST(Morphology, FillsAnEnclosedGapAndKeepsTheOutside) {
  const Patch ring = createPatch({{1, 0}, {0, 1}, {2, 1}, {1, 2}}, 1);
  EXPECT_EQ(std::ranges::count(fillEnclosedGaps(ring.mask, 100).values, 1), 5);
}

TEST(Morphology, JoinsDiagonalNeighborsIntoOneComponent) {
  EXPECT_EQ(findComponents(createPatch({{0, 0}, {1, 1}, {3, 1}}, 0).mask).size(), 2U);
}

TEST(Blobs, JoinTheHalvesOfAHoleThatALineCuts) {
  const SheetAnalysis analysis = analyzeTarget({.spots = {{{5.85F, 2}, 0.4F, kPaper}}});
  const std::vector<Blob> blobs = findBlobs(analysis.sheet, analysis.evidence);
  const auto isWhole = [](const Blob& blob) { return blob.core.radius > 7; };
  EXPECT_EQ(std::ranges::count_if(blobs, isWhole), 1);
}

TEST(DiscFit, IgnoresATear) {
  const Disc core = fitCoreDisc(createDiscUnion({{{50, 50}, 10}, {{62, 50}, 3}, {{66, 50}, 2}}));
  EXPECT_LT(getDistance(core.center, {50, 50}), 0.6);
  EXPECT_NEAR(core.radius, 10, 0.5);
}

TEST(DiscFit, SplitsTwoHolesOneRadiusApart) {
  EXPECT_EQ(countDiscs({{{45, 50}, 10}, {{55, 50}, 10}}), 2);
}

TEST(DiscFit, SplitsACloverleaf) {
  EXPECT_EQ(countDiscs({{{42, 45}, 10}, {{58, 45}, 10}, {{50, 58}, 10}}), 3);
}

TEST(DiscFit, KeepsASlightlyLargerHoleWhole) {
  EXPECT_EQ(countDiscs({{{50, 50}, 11.5F}}), 1);
}

TEST(HoleSize, FollowsTheWeightOfTheVotes) {
  EXPECT_NEAR(findCommonRadius({{5, 1}, {5.1F, 1}, {12, 1.5F}}, {}).value(), 5.05, 0.01);
}

TEST(HoleSize, PrefersTheCaliber) {
  EXPECT_NEAR(findCommonRadius({{5, 1}, {12, 1.5F}}, {5.2F}).value(), 5, 0.01);
}

TEST(Classification, AcceptsOneColorUnderShadow) {
  EXPECT_EQ(rateSameColor(kCardboard, kCardboard * 0.65F), 1);
}

TEST(Classification, TellsCardboardFromPaper) {
  EXPECT_EQ(rateSameColor(kCardboard, kPaper), 0);
}

TEST(Classification, RejectsAPaster) {
  EXPECT_EQ(countHoles({{{3, 2}}, {{-3, 5}}, {{2, -7}}, {{-4.5F, -6}, 0.8F, kPaper}}), 3);
}

TEST(Population, KeepsARoundHoleOverAnotherBacking) {
  EXPECT_EQ(countHoles({{{3, 2}}, {{-3, 5}}, {{2, -7}}, {{-4.5F, -6}, 0.35F, kPaper}}), 4);
}

TEST(Rims, FindAHoleWhoseBackingHasTheInkColor) {
  const TestTarget target{.spots = {{{2.5F, 7}, 0.4F, {90, 90, 90}}, {{2.5F, 7}, 0.32F, kInk}}};
  const SheetAnalysis analysis = analyzeTarget(target);
  const std::vector<Rim> rims = findRims(analysis, 9);
  ASSERT_EQ(rims.size(), 1U);
  EXPECT_LT(getDistance(rims[0].center, toSheetPoint(analysis, target, {2.5F, 7})), 1.5);
}

}  // namespace
}  // namespace rangeseal
