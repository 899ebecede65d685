// Draws simple targets for the tests.
#pragma once

#include <cstdint>
#include <vector>

#include "blobs.h"
#include "detector.h"
#include "ring_model.h"
#include "sheet_analysis.h"

namespace rangeseal {

inline constexpr Color kPaper{235, 230, 215};
inline constexpr Color kInk{30, 30, 34};
inline constexpr Color kCardboard{170, 125, 70};

// In inches of the ring plane.
struct Spot {
  Vec2 center;
  float radius = 0.35F;
  Color color = kCardboard;
};

struct TestTarget {
  TargetType targetType = TargetType::silhouette;
  float pxPerInch = 15;
  float rollRadians = 0;
  // The change of depth per inch along the plane's y axis.
  float perspective = 0;
  Vec2 center{300, 380};
  // Rings before this index are not drawn.
  int firstRingIndex = 0;
  bool hasDigits = false;
  std::vector<Spot> spots{};

  Homography getToImage() const;
  // The true rings, in pixels at the center.
  RingModel getModel() const;
};

struct TestImage {
  Grid<Pixel> pixels;

  ImageView getView() const;
};

TestImage drawTarget(const TestTarget& target);
TestImage drawNoise(int width, int height, unsigned seed);
TestImage drawBlank(int width, int height);

// Runs the stages from rectification to label removal with the true rings.
SheetAnalysis analyzeTarget(const TestTarget& target);

Vec2 toSheetPoint(const SheetAnalysis& analysis, const TestTarget& target, Vec2 inches);

Blob createDiscUnion(const std::vector<Disc>& discs);

}  // namespace rangeseal
