#include <gtest/gtest.h>

#include "center_votes.h"
#include "contours.h"
#include "pose_fit.h"
#include "ring_fit.h"
#include "target_layouts.h"
#include "test_target.h"

namespace rangeseal {
namespace {

EdgeMap findTargetEdges(const TestTarget& target) {
  return findEdges(drawTarget(target).getView());
}

TEST(Edges, LieOnTheOutlineOfADiscAndPointToThePaper) {
  const TestTarget target{
      .targetType = TargetType::bullseye, .firstRingIndex = 7, .spots = {{{}, 4, kInk}}};
  const EdgeMap edges = findTargetEdges(target);
  ASSERT_GT(edges.points.size(), 80U);
  for (const EdgePoint& point : edges.points) {
    EXPECT_NEAR(getDistance(point.position, target.center), 60, 0.3);
    EXPECT_GT(point.normal.dot((point.position - target.center).getUnit()), 0.99);
  }
}

TEST(Edges, AreAbsentFromABlankImage) {
  EXPECT_TRUE(findEdges(drawBlank(64, 64).getView()).points.empty());
}

TEST(CenterVotes, PeakAtTheRingCenter) {
  const TestTarget target{.rollRadians = 1};
  EXPECT_LT(
      getDistance(findCenterCandidates(findTargetEdges(target)).at(0).position, target.center), 6);
}

TEST(PoseFit, RecoversTheCenterUnderPerspective) {
  const TestTarget target{.rollRadians = 0.5F, .perspective = 0.01F};
  const CenterCandidate guess{target.center + Vec2{5, -4}, 80};
  const Homography toPlane = fitPose(findTargetEdges(target), guess, kSilhouetteElongation).value();
  EXPECT_LT(toPlane.mapPoint(target.center).getLength(), 1.5);
}

TEST(Contours, AreTwoForEachLine) {
  const TestTarget target{.targetType = TargetType::bullseye, .pxPerInch = 25};
  const ContourFit fit =
      fitContours(findTargetEdges(target), Homography::fromTranslation(target.center * -1), 0);
  EXPECT_EQ(fit.contours.size(), 14U);
}

TEST(RingFit, MeasuresTheHalfHeightOfAStadium) {
  const RingModel model =
      fitRings(findTargetEdges({.perspective = 0.006F}), TargetType::silhouette).value();
  EXPECT_NEAR(model.rings.at(4).shape.getHalfHeight(), 11.8 * 15, 1.5);
}

TEST(RingFit, RejectsTwoRings) {
  const TestTarget target{.targetType = TargetType::bullseye, .firstRingIndex = 5};
  EXPECT_FALSE(fitRings(findTargetEdges(target), TargetType::bullseye));
}

}  // namespace
}  // namespace rangeseal
