#include "gradient.h"

#include "pixel_access.h"

namespace rangeseal {
namespace {

// Returns red + 2 * green + blue.
std::uint32_t getLumaSum(const std::uint8_t* pixel) {
  const std::uint32_t rgba = loadPixel(pixel);
  return (rgba & 0xFF) + (rgba >> 7 & 0x1FE) + (rgba >> 16 & 0xFF);
}

ByteGrid computeLuma(const ImageView& image, int reduction) {
  ByteGrid luma(image.width / reduction, image.height / reduction);
  const int width = luma.width;
  for (int y = 0; y < luma.height; ++y) {
    const std::uint8_t* upper = image.pixels + image.rowStrideBytes * y * reduction;
    std::uint8_t* output = luma.getRow(y);
    if (reduction == 1) {
      for (int x = 0; x < width; ++x) output[x] = getLumaSum(upper + 4 * x) / 4;
      continue;
    }
    const std::uint8_t* lower = upper + image.rowStrideBytes;
    for (int x = 0; x < width; ++x) {
      output[x] = (getLumaSum(upper + 8 * x) + getLumaSum(upper + 8 * x + 4) +
                   getLumaSum(lower + 8 * x) + getLumaSum(lower + 8 * x + 4)) /
                  16;
    }
  }
  return luma;
}

// Applies a 3 x 3 binomial filter and keeps the border.
ByteGrid smoothLuma(const ByteGrid& luma) {
  ByteGrid smoothed = luma;
  const int width = luma.width;
  std::vector<std::uint16_t> columnSums(width);
  std::uint16_t* sums = columnSums.data();
  for (int y = 1; y + 1 < luma.height; ++y) {
    const std::uint8_t* row = luma.getRow(y);
    std::uint8_t* output = smoothed.getRow(y);
    for (int x = 0; x < width; ++x) sums[x] = row[x - width] + 2 * row[x] + row[x + width];
    for (int x = 1; x + 1 < width; ++x) {
      output[x] = static_cast<std::uint16_t>(sums[x - 1] + 2 * sums[x] + sums[x + 1] + 8) / 16;
    }
  }
  return smoothed;
}

// Within 4% of the Euclidean length.
std::int16_t estimateLength(std::int16_t x, std::int16_t y) {
  const std::int16_t absoluteX = std::max<std::int16_t>(x, -x);
  const std::int16_t absoluteY = std::max<std::int16_t>(y, -y);
  const std::int16_t larger = std::max(absoluteX, absoluteY);
  const std::int16_t smaller = std::min(absoluteX, absoluteY);
  return std::max<std::int16_t>(larger, larger - (larger >> 3) + (smaller >> 1));
}

}  // namespace

Gradient computeGradient(const ImageView& image, int reduction) {
  const ByteGrid luma = smoothLuma(computeLuma(image, reduction));
  const int width = luma.width;
  Gradient gradient{{width, luma.height}, {width, luma.height}, {width, luma.height}};
  for (int y = 1; y + 1 < luma.height; ++y) {
    const std::uint8_t* above = luma.getRow(y - 1);
    const std::uint8_t* row = luma.getRow(y);
    const std::uint8_t* below = luma.getRow(y + 1);
    std::int16_t* dx = gradient.x.getRow(y);
    std::int16_t* dy = gradient.y.getRow(y);
    std::int16_t* magnitude = gradient.magnitude.getRow(y);
    for (int x = 1; x + 1 < width; ++x) {
      dx[x] =
          above[x + 1] - above[x - 1] + 2 * (row[x + 1] - row[x - 1]) + below[x + 1] - below[x - 1];
    }
    for (int x = 1; x + 1 < width; ++x) {
      dy[x] = below[x - 1] - above[x - 1] + 2 * (below[x] - above[x]) + below[x + 1] - above[x + 1];
    }
    for (int x = 0; x < width; ++x) magnitude[x] = estimateLength(dx[x], dy[x]);
  }
  return gradient;
}

}  // namespace rangeseal
