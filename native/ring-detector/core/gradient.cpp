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

// Applies a 3 x 3 binomial filter in place and keeps the border.
ByteGrid smoothLuma(ByteGrid luma) {
  const int width = luma.width;
  std::vector<std::uint8_t> previousRow(luma.getRow(0), luma.getRow(std::min(luma.height, 1)));
  std::vector<std::uint16_t> columnSums(width);
  const std::uint8_t* above = previousRow.data();
  std::uint16_t* sums = columnSums.data();
  for (int y = 1; y + 1 < luma.height; ++y) {
    std::uint8_t* row = luma.getRow(y);
    for (int x = 0; x < width; ++x) sums[x] = above[x] + 2 * row[x] + row[x + width];
    std::copy_n(row, width, previousRow.begin());
    for (int x = 1; x + 1 < width; ++x) {
      row[x] = static_cast<std::uint16_t>(sums[x - 1] + 2 * sums[x] + sums[x + 1] + 8) / 16;
    }
  }
  return luma;
}

// Returns the Euclidean length within 4%, with the dominant axis in the lowest bit.
std::int16_t encodeMagnitude(std::int16_t x, std::int16_t y) {
  const std::int16_t absoluteX = std::max<std::int16_t>(x, -x);
  const std::int16_t absoluteY = std::max<std::int16_t>(y, -y);
  const std::int16_t larger = std::max(absoluteX, absoluteY);
  const std::int16_t smaller = std::min(absoluteX, absoluteY);
  const std::int16_t length =
      std::max<std::int16_t>(larger, larger - (larger >> 3) + (smaller >> 1));
  return (length & ~1) | (absoluteX > absoluteY);
}

}  // namespace

Gradient computeGradient(const ImageView& image, int reduction) {
  Gradient gradient{smoothLuma(computeLuma(image, reduction)), {}};
  const int width = gradient.luma.width;
  gradient.magnitude = {width, gradient.luma.height};
  for (int y = 1; y + 1 < gradient.luma.height; ++y) {
    const std::uint8_t* __restrict row = gradient.luma.getRow(y);
    std::int16_t* __restrict magnitude = gradient.magnitude.getRow(y);
    for (int x = 1; x + 1 < width; ++x) {
      magnitude[x] = encodeMagnitude(getSobelX(row + x, width), getSobelY(row + x, width));
    }
  }
  return gradient;
}

}  // namespace rangeseal
