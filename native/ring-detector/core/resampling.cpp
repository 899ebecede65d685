#include "resampling.h"

namespace rangeseal {
namespace {

constexpr int kFractionBitCount = 8;
constexpr int kFractionOne = 1 << kFractionBitCount;

// The four neighbors and the two weights of each pixel of a row, with the weights repeated for
// every channel, so that one loop over bytes interpolates the row.
struct RowTaps {
  static constexpr int kCapacity = 64;
  using Words = std::array<std::uint32_t, kCapacity>;
  Words upperLeft, upperRight, lowerLeft, lowerRight, weightsX, weightsY, alphas;
};

std::uint16_t blendLevels(std::uint16_t first, std::uint16_t second, std::uint16_t weight) {
  return static_cast<std::uint16_t>(first * (kFractionOne - weight) + second * weight +
                                    kFractionOne / 2) >>
         kFractionBitCount;
}

// Interpolates `count` pixels, at most RowTaps::kCapacity, from `start` rightward.
void resampleRun(const ImageView image, const Homography toImage, Cell start, int count,
                 Pixel* output) {
  RowTaps taps;
  std::array<int, RowTaps::kCapacity> columns;
  std::array<int, RowTaps::kCapacity> rows;
  const auto limitX = static_cast<float>(image.width) - 1.01F;
  const auto limitY = static_cast<float>(image.height) - 1.01F;
  for (int index = 0; index < RowTaps::kCapacity; ++index) {
    const Vec2 source =
        toImage.mapPoint(Cell{start.x + index, start.y}.getCenter()) - Vec2{0.5F, 0.5F};
    const float x = std::min(limitX, std::max(0.0F, source.x));
    const float y = std::min(limitY, std::max(0.0F, source.y));
    const auto fixedX = static_cast<int>(x * kFractionOne);
    const auto fixedY = static_cast<int>(y * kFractionOne);
    columns[index] = fixedX >> kFractionBitCount;
    rows[index] = fixedY >> kFractionBitCount;
    taps.weightsX[index] = (fixedX & (kFractionOne - 1)) * 0x01010101U;
    taps.weightsY[index] = (fixedY & (kFractionOne - 1)) * 0x01010101U;
    taps.alphas[index] = ((x == source.x) & (y == source.y)) ? 0xFF000000 : 0;
  }
  for (int index = 0; index < RowTaps::kCapacity; ++index) {
    const std::uint8_t* upper =
        image.pixels + image.rowStrideBytes * rows[index] + 4 * columns[index];
    taps.upperLeft[index] = loadPixel(upper);
    taps.upperRight[index] = loadPixel(upper + 4);
    taps.lowerLeft[index] = loadPixel(upper + image.rowStrideBytes);
    taps.lowerRight[index] = loadPixel(upper + image.rowStrideBytes + 4);
  }
  RowTaps::Words blended;
  const auto getBytes = [](RowTaps::Words& words) {
    return reinterpret_cast<std::uint8_t*>(words.data());
  };
  for (int index = 0; index < 4 * RowTaps::kCapacity; ++index) {
    const std::uint8_t weightX = getBytes(taps.weightsX)[index];
    getBytes(blended)[index] = blendLevels(
        blendLevels(getBytes(taps.upperLeft)[index], getBytes(taps.upperRight)[index], weightX),
        blendLevels(getBytes(taps.lowerLeft)[index], getBytes(taps.lowerRight)[index], weightX),
        getBytes(taps.weightsY)[index]);
  }
  for (int index = 0; index < RowTaps::kCapacity; ++index) {
    blended[index] = taps.alphas[index] == 0 ? 0 : blended[index] | taps.alphas[index];
  }
  std::memcpy(static_cast<void*>(output), blended.data(), count * sizeof(Pixel));
}

}  // namespace

void resampleRow(const ImageView& image, const Homography& toImage, Cell start, int count,
                 Grid<Pixel>& pixels) {
  for (int offset = 0; offset < count; offset += RowTaps::kCapacity) {
    const Cell cell{start.x + offset, start.y};
    resampleRun(image, toImage, cell, std::min(count - offset, RowTaps::kCapacity),
                &pixels.at(cell));
  }
}

Grid<std::uint32_t> halveImage(const ImageView& image) {
  const auto average = [](std::uint32_t first, std::uint32_t second) {
    return (first & second) + ((first ^ second) >> 1 & 0x7F7F7F7F);
  };
  const int width = image.width / 2;
  Grid<std::uint32_t> halved(width, image.height / 2);
  for (int y = 0; y < halved.height; ++y) {
    const std::uint8_t* upper = image.pixels + image.rowStrideBytes * 2 * y;
    const std::uint8_t* lower = upper + image.rowStrideBytes;
    std::uint32_t* row = halved.getRow(y);
    for (int x = 0; x < width; ++x) {
      row[x] = average(average(loadPixel(upper + 8 * x), loadPixel(upper + 8 * x + 4)),
                       average(loadPixel(lower + 8 * x), loadPixel(lower + 8 * x + 4)));
    }
  }
  return halved;
}

}  // namespace rangeseal
