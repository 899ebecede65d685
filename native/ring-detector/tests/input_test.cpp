#include <gtest/gtest.h>

#include "test_target.h"

namespace rangeseal {
namespace {

class RinglessImage : public testing::TestWithParam<std::tuple<std::pair<int, int>, TargetType>> {
 protected:
  static bool hasRings(const TestImage& image) {
    DetectionOptions options;
    options.targetType = std::get<1>(GetParam());
    return detectRings(image.getView(), options).has_value();
  }
};

TEST_P(RinglessImage, BlankGivesNothing) {
  const auto [width, height] = std::get<0>(GetParam());
  EXPECT_FALSE(hasRings(drawBlank(width, height)));
}

TEST_P(RinglessImage, NoiseGivesNothing) {
  const auto [width, height] = std::get<0>(GetParam());
  EXPECT_FALSE(hasRings(drawNoise(width, height, 1)));
}

INSTANTIATE_TEST_SUITE_P(
    Sizes, RinglessImage,
    testing::Combine(testing::Values(std::pair{1, 1}, std::pair{2048, 1}, std::pair{1, 2048},
                                     std::pair{2048, 5}, std::pair{7, 7}, std::pair{1200, 900}),
                     testing::Values(TargetType::silhouette, TargetType::bullseye)));

TEST(Input, ReadsRowsWithPadding) {
  const TestImage image = drawTarget({});
  ImageView view = image.getView();
  view.width -= 50;
  EXPECT_NEAR(detectRings(view, {}).value().rings.cx, 300, 0.5);
}

TEST(Input, FindsRingsAtTheImageCornerWithoutReadingOutside) {
  const TestImage image = drawTarget(
      {.pxPerInch = 30, .rollRadians = 0.7F, .center = {130, 140}, .spots = {{{-3, 0}}}});
  EXPECT_TRUE(detectRings(image.getView(), {}));
}

TEST(Input, RejectsAnEmptyImage) {
  EXPECT_THROW(detectRings({}, {}), std::invalid_argument);
}

TEST(Input, RejectsAnOversizedImage) {
  EXPECT_THROW(detectRings(drawBlank(2049, 1).getView(), {}), std::invalid_argument);
}

TEST(Input, RejectsAShortStride) {
  const TestImage image = drawBlank(4, 4);
  ImageView view = image.getView();
  view.rowStrideBytes = 15;
  EXPECT_THROW(detectRings(view, {}), std::invalid_argument);
}

TEST(Input, RejectsARingCountOfZero) {
  DetectionOptions options;
  options.ringCount = 0;
  EXPECT_THROW(detectRings(drawBlank(4, 4).getView(), options), std::invalid_argument);
}

}  // namespace
}  // namespace rangeseal
