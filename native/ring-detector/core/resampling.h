#pragma once

#include <cstdint>

#include "grid.h"
#include "pixel_access.h"

namespace rangeseal {

// Sets `count` of `pixels`, from `start` rightward, by bilinear interpolation of `image`, which is
// at least 2 x 2. A pixel that maps outside the image becomes transparent black.
void resampleRow(const ImageView& image, const Homography& toImage, Cell start, int count,
                 Grid<Pixel>& pixels);

// Averages each block of 2 x 2 pixels.
Grid<std::uint32_t> halveImage(const ImageView& image);

}  // namespace rangeseal
