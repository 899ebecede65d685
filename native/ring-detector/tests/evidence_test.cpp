#include <gtest/gtest.h>

#include "median_filter.h"
#include "test_target.h"

namespace rangeseal {
namespace {

Cell toSheetCell(const SheetAnalysis& analysis, const TestTarget& target, Vec2 inches) {
  return Cell::fromPoint(toSheetPoint(analysis, target, inches));
}

TEST(Rectification, UndoesRollAndPerspective) {
  const TestTarget target{.rollRadians = 1, .perspective = 0.01F, .spots = {{{5, -6}}}};
  const SheetAnalysis analysis = analyzeTarget(target);
  const Color color = analysis.sheet.pixels.at(toSheetCell(analysis, target, {5, -6})).getColor();
  EXPECT_LT((color - kCardboard).getMagnitude(), 2);
}

TEST(Rectification, LeavesOutTheCornersBesideTheHead) {
  const SheetAnalysis analysis = analyzeTarget({});
  EXPECT_EQ(analysis.sheet.pixels.at(toSheetCell(analysis, {}, {-8, -17})).alpha, 0);
}

TEST(PrintMap, GivesAColoredCenterItsOwnZone) {
  const TestTarget target{
      .targetType = TargetType::bullseye, .pxPerInch = 25, .spots = {{{}, 2.77F, kInk}}};
  const PrintMap print = analyzeTarget(target).print;
  ASSERT_EQ(print.zones.size(), 2U);
  EXPECT_LT((print.zones[1].color - kInk).getMagnitude(), 2);
}

TEST(MedianFilter, UsesOnlyTheSamplesOfTheSameGroup) {
  ByteGrid levels(5, 1);
  ByteGrid groups(5, 1);
  levels.values = {10, 200, 30, 200, 20};
  groups.values = {0, 1, 0, 1, 0};
  EXPECT_EQ(filterMedian(levels, groups, groups, levels, {2, 1}, 1).at(2, 0), 20);
}

TEST(Background, IgnoresAGroupOfHoles) {
  const TestTarget target{.spots = {{{2.5F, 7}, 0.6F}, {{3.3F, 7}, 0.6F}, {{2.9F, 7.7F}, 0.6F}}};
  const SheetAnalysis analysis = analyzeTarget(target);
  const Cell tile =
      Cell::fromPoint(toSheetPoint(analysis, target, {2.9F, 7.2F}) * (1.0F / kTileSizePx));
  EXPECT_LT((analysis.background.colors.at(tile) - kInk).getMagnitude(), 3);
}

TEST(Evidence, MarksAHoleOnALine) {
  const TestTarget target{.spots = {{{5.85F, 2}}}};
  const SheetAnalysis analysis = analyzeTarget(target);
  EXPECT_EQ(analysis.evidence.marks.at(toSheetCell(analysis, target, {5.85F, 2})), 1);
}

TEST(Evidence, ExplainsALineAsPrint) {
  const SheetAnalysis analysis = analyzeTarget({});
  EXPECT_EQ(analysis.evidence.printed.at(toSheetCell(analysis, {}, {5.85F, 2})), 1);
}

TEST(Labels, ExplainADigitThatRepeatsAcrossTheCenter) {
  const TestTarget target{.hasDigits = true};
  const SheetAnalysis analysis = analyzeTarget(target);
  EXPECT_EQ(analysis.evidence.printed.at(toSheetCell(analysis, target, {4.875F, 0})), 1);
}

TEST(Labels, KeepAPaperColoredHoleOnADigit) {
  const TestTarget target{.hasDigits = true, .spots = {{{4.875F, 0}, 0.35F, kPaper}}};
  const SheetAnalysis analysis = analyzeTarget(target);
  EXPECT_EQ(analysis.evidence.marks.at(toSheetCell(analysis, target, {4.875F, 0})), 1);
}

}  // namespace
}  // namespace rangeseal
