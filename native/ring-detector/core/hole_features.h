// Stage 14: measurements that tell a hole from print, pasters and shading.
#pragma once

#include <vector>

#include "blobs.h"
#include "sheet_analysis.h"

namespace rangeseal {

struct HoleFeatures {
  // The share of the disc that is inside the blob.
  float fill = 0;
  // The share of the disc, apart from print, that was marked before gaps were closed.
  float markedShare = 0;
  // The share of the disc that is explained as print.
  float explainedShare = 0;
  // The marked share near the center, where a digit has gaps.
  float coreMarkedShare = 0;
  // The mean contrast of the marks, in multiples of the visibility threshold.
  float strength = 0;
  // The share of the marks' contrast that is gained within the outline's width. Shading is gradual.
  float sharpness = 0;
  // The share of the marks that have the color of the print.
  float printShare = 0;
  // The deviation of the colors inside the disc, over their contrast. A paster is flat.
  float texture = 0;
  // The share of the disc's free circumference that the outline follows.
  float roundness = 0;
  // The shares of the outline that lie on an exact circle and on an exact square, as a paster's do.
  float circularity = 0;
  float squareness = 0;
  // The shares of the surroundings that are marked or unseen, and that differ from their median
  // color.
  float clutter = 0;
  float unevenness = 0;
  Color color;
  Color surroundColor;
};

// `siblings` are the centers of all discs of the blob.
HoleFeatures measureFeatures(const SheetAnalysis& analysis, const Blob& blob, const Disc& disc,
                             const std::vector<Vec2>& siblings);

}  // namespace rangeseal
