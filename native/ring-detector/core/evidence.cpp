#include "evidence.h"

namespace rangeseal {
namespace {

// The least visible contrast is a base, a share of the paper's luma, and a multiple of the noise.
constexpr float kBaseThresholdLevels = 8;
constexpr float kThresholdPerLuma = 0.07F;
constexpr float kNoiseMultiple = 4;
constexpr int kNoiseSampleStride = 499;
// Shading changes brightness and hardly changes hue, so hue is the stronger evidence.
constexpr float kChromaGain = 1.8F;
// Sharpening and uneven light scale a line's contrast within these bounds.
constexpr float kMinLineMultiple = -0.2F;
constexpr float kMaxLineMultiple = 1.7F;
constexpr float kLineColorToleranceShare = 0.12F;

// Blur widens a strong mark, so its outline is drawn at this share of the nearby peak.
constexpr int kOutlinePercent = 45;
constexpr int kPeakSearchRadiusPx = 2;
constexpr int kPeakSearchSidePx = 2 * kPeakSearchRadiusPx + 1;
// Faint rims are found from strengths below the threshold of a mark.
constexpr int kMinRecordedStrength = kUnitStrength * 5 / 8;
// A tile is skipped unless a channel exceeds the least recorded contrast by this factor.
constexpr float kPlainMargin = 1.25F;
constexpr int kTilePixelCount = kTileSizePx * kTileSizePx;

Color subtractRange(Color color, const ColorRange& range) {
  const Color offset = color - range.darkest;
  return offset - range.span * offset.projectOnto(range.span, 0, 1);
}

float measureContrast(Color contrast) {
  const float luma = contrast.getLuma();
  const float squaredChroma = std::max(contrast.dot(contrast) * (1.0F / 3) - luma * luma, 0.0F);
  return std::sqrt(luma * luma + kChromaGain * kChromaGain * squaredChroma);
}

float estimateNoise(const Sheet& sheet, const PrintMap& print, const Background& background) {
  std::vector<float> levels;
  for (int index = 0; index < getCount(sheet.pixels.values); index += kNoiseSampleStride) {
    const Cell cell{index % sheet.pixels.width, index / sheet.pixels.width};
    if (sheet.pixels.at(cell).alpha == 0 || print.lineIndices.at(cell) != 0) continue;
    levels.push_back(measureContrast(getContrast(sheet, print, background, cell)));
  }
  return getMedian(levels);
}

float getStrengthPerLevel(const ColorRange& range, float noiseLevels) {
  const float luma = range.darkest.getLuma() + range.span.getLuma();
  const float paperLevels = kBaseThresholdLevels + kThresholdPerLuma * luma;
  const float noiseThreshold = kNoiseMultiple * noiseLevels;
  return kUnitStrength / std::sqrt(paperLevels * paperLevels + noiseThreshold * noiseThreshold);
}

// A fast test, on bytes, that no pixel is further than about `maxLevels` from a narrow `range`.
bool isPlain(const std::array<std::uint32_t, kTilePixelCount>& pixels, const ColorRange& range,
             float maxLevels) {
  const Color middle = range.darkest + range.span * 0.5F;
  const auto middleWord = std::bit_cast<std::uint32_t>(
      Pixel{static_cast<std::uint8_t>(middle.red), static_cast<std::uint8_t>(middle.green),
            static_cast<std::uint8_t>(middle.blue), 255});
  std::array<std::uint32_t, kTilePixelCount> expected;
  for (int index = 0; index < kTilePixelCount; ++index)
    expected[index] = pixels[index] == 0 ? 0 : middleWord;
  const auto* actualBytes = reinterpret_cast<const std::uint8_t*>(pixels.data());
  const auto* expectedBytes = reinterpret_cast<const std::uint8_t*>(expected.data());
  std::uint8_t peak = 0;
  for (int index = 0; index < 4 * kTilePixelCount; ++index) {
    const std::uint8_t actual = actualBytes[index];
    const std::uint8_t level = expectedBytes[index];
    peak = std::max<std::uint8_t>(peak, std::max(actual, level) - std::min(actual, level));
  }
  return peak < kPlainMargin * maxLevels;
}

// Rates the tile's pixels of zone `zoneIndex`.
void rateTile(const Sheet& sheet, const PrintMap& print, Cell corner, int zoneIndex,
              const ColorRange range, float noiseLevels, Evidence& evidence) {
  const float strengthPerLevel = getStrengthPerLevel(range, noiseLevels);
  std::array<std::uint32_t, kTilePixelCount> pixels;
  for (int y = 0; y < kTileSizePx; ++y) {
    std::memcpy(&pixels[y * kTileSizePx], &sheet.pixels.at(corner.x, corner.y + y),
                kTileSizePx * sizeof(Pixel));
  }
  if (isPlain(pixels, range, kMinRecordedStrength / strengthPerLevel)) return;

  std::array<int, kTilePixelCount> strengths;
  for (int index = 0; index < kTilePixelCount; ++index) {
    const auto getChannel = [&](int shift) {
      return static_cast<float>(static_cast<int>(pixels[index] >> shift & 0xFF));
    };
    const Color contrast = subtractRange({getChannel(0), getChannel(8), getChannel(16)}, range);
    const float strength = measureContrast(contrast) * strengthPerLevel;
    // The alpha is 255 or 0, so it both saturates the strength and clears it outside the photo.
    const float alpha = getChannel(24);
    strengths[index] = static_cast<int>(strength < alpha ? strength : alpha);
  }

  const float lineToleranceLevels =
      kUnitStrength / strengthPerLevel +
      kLineColorToleranceShare * print.zones[zoneIndex].peakContrast.getMagnitude();
  for (int index = 0; index < kTilePixelCount; ++index) {
    if (strengths[index] < kMinRecordedStrength) continue;
    const Cell cell{corner.x + index % kTileSizePx, corner.y + index / kTileSizePx};
    if (print.zoneIndices.at(cell) != zoneIndex) continue;
    if (const int lineIndex = print.lineIndices.at(cell); lineIndex != 0) {
      const Color contrast = sheet.pixels.at(cell).getColor() - (range.darkest + range.span * 0.5F);
      const Color line = print.lineContrasts[lineIndex];
      const Color explained = line * contrast.projectOnto(line, kMinLineMultiple, kMaxLineMultiple);
      if (measureContrast(contrast - explained) < lineToleranceLevels) {
        evidence.printed.at(cell) = strengths[index] >= kUnitStrength;
        continue;
      }
    }
    evidence.strengths.at(cell) = strengths[index];
    evidence.marks.at(cell) = strengths[index] >= kUnitStrength;
  }
}

void unmarkHalos(Evidence& evidence) {
  const ByteGrid& strengths = evidence.strengths;
  visitMarkedCells(evidence.marks, [&](Cell cell) {
    const int left =
        std::clamp(cell.x - kPeakSearchRadiusPx, 0, strengths.width - kPeakSearchSidePx);
    const int top =
        std::clamp(cell.y - kPeakSearchRadiusPx, 0, strengths.height - kPeakSearchSidePx);
    int peak = 0;
    for (int y = top; y < top + kPeakSearchSidePx; ++y) {
      const std::uint8_t* row = &strengths.at(left, y);
      for (int x = 0; x < kPeakSearchSidePx; ++x) peak = std::max<int>(peak, row[x]);
    }
    evidence.marks.at(cell) = 100 * strengths.at(cell) > kOutlinePercent * peak;
  });
}

}  // namespace

Color getContrast(const Sheet& sheet, const PrintMap& print, const Background& background,
                  Cell cell) {
  const Cell tile{cell.x / kTileSizePx, cell.y / kTileSizePx};
  return subtractRange(sheet.pixels.at(cell).getColor(),
                       getBackgroundRange(background, print, tile, print.zoneIndices.at(cell)));
}

bool isPrintColor(Color contrast, Color printContrast, float toleranceShare) {
  const Color explained = printContrast * contrast.projectOnto(printContrast, 0, INFINITY);
  return (contrast - explained).getMagnitude() <
         kBaseThresholdLevels / 2 + toleranceShare * explained.getMagnitude();
}

Evidence findEvidence(const Sheet& sheet, const PrintMap& print, const Background& background) {
  const float noiseLevels = estimateNoise(sheet, print, background);
  const int width = sheet.pixels.width;
  const int height = sheet.pixels.height;
  Evidence evidence{{width, height}, {width, height}, {width, height}, noiseLevels};
  for (int y = 0; y < height; y += kTileSizePx) {
    for (int x = 0; x < width; x += kTileSizePx) {
      // Zones are nested, so a tile's corners bound the zones within it.
      constexpr int kLast = kTileSizePx - 1;
      const ByteGrid& zones = print.zoneIndices;
      const auto [firstZone, lastZone] =
          std::minmax({zones.at(x, y), zones.at(x + kLast, y), zones.at(x, y + kLast),
                       zones.at(x + kLast, y + kLast)});
      for (int zone = firstZone; zone <= lastZone; ++zone) {
        const ColorRange range =
            getBackgroundRange(background, print, {x / kTileSizePx, y / kTileSizePx}, zone);
        rateTile(sheet, print, {x, y}, zone, range, noiseLevels, evidence);
      }
    }
  }
  unmarkHalos(evidence);
  return evidence;
}

}  // namespace rangeseal
