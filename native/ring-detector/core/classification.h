// Stage 15: how much a disc looks like a bullet hole. Every rating is from 0 to 1.
#pragma once

#include <vector>

#include "hole_features.h"

namespace rangeseal {

struct Candidate {
  // In sheet coordinates.
  Disc disc;
  HoleFeatures features;
  // The number of discs in the candidate's blob.
  int siblingCount = 1;
  // The radius of the blob's core, over the radius of `disc`.
  float coreRatio = 1;
  float confidence = 0;
};

// The distance from the outer ring, over that ring's half-width; negative inside.
float getOutsideRadii(const Sheet& sheet, Vec2 point);

// Rates a disc by itself, before the size and color of this sheet's holes are known.
float rateAppearance(const SheetAnalysis& analysis, const Disc& disc, const HoleFeatures& features);

// Rates how much a blob's core looks like a paster instead.
float ratePaster(const Disc& core, const HoleFeatures& features);

// Rates the core as a square paster, which unlike a round one can be no hole of any caliber.
float rateSquarePaster(const Disc& core, const HoleFeatures& features);

// Rates whether two colors can be one material under different light.
float rateSameColor(Color first, Color second);

bool isOutsideRings(const Sheet& sheet, Vec2 point);

// Rates how much a disc has the position and the color of a printed digit.
float rateLabel(const SheetAnalysis& analysis, const Disc& disc, const HoleFeatures& features);

}  // namespace rangeseal
