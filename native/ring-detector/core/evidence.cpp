#include "evidence.h"

#include "morphology.h"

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
constexpr float kPrintColorToleranceShare = 0.2F;
// Blur widens a strong mark, so its outline is drawn at this share of the nearby peak.
constexpr int kOutlinePercent = 40;
constexpr int kPeakSearchRadiusPx = 2;
// Faint rims are found from strengths below the threshold of a mark.
constexpr int kMinRecordedStrength = kUnitStrength * 5 / 8;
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

std::uint8_t toStrength(float value) {
  return static_cast<std::uint8_t>(static_cast<int>(std::min(std::max(value, 0.0F), 255.0F)));
}

// Rates the tile's pixels of zone `zoneIndex`.
void rateTile(const Sheet& sheet, const PrintMap& print, Cell corner, int zoneIndex,
              const ColorRange range, float noiseLevels, Evidence& evidence) {
  const float strengthPerLevel = getStrengthPerLevel(range, noiseLevels);
  std::array<std::uint32_t, kTilePixelCount> pixels;
  std::array<std::uint8_t, kTilePixelCount> strengths;
  for (int y = 0; y < kTileSizePx; ++y) {
    std::memcpy(&pixels[y * kTileSizePx], &sheet.pixels.at(corner.x, corner.y + y),
                kTileSizePx * sizeof(Pixel));
  }
  std::uint8_t peak = 0;
  for (int index = 0; index < kTilePixelCount; ++index) {
    const auto getChannel = [&](int shift) {
      return static_cast<float>(static_cast<int>(pixels[index] >> shift & 0xFF));
    };
    const Color contrast = subtractRange({getChannel(0), getChannel(8), getChannel(16)}, range);
    strengths[index] =
        toStrength(std::min(measureContrast(contrast) * strengthPerLevel, getChannel(24)));
    peak = std::max(peak, strengths[index]);
  }
  if (peak < kMinRecordedStrength) return;

  for (int index = 0; index < kTilePixelCount; ++index) {
    const Cell cell{corner.x + index % kTileSizePx, corner.y + index / kTileSizePx};
    if (strengths[index] < kMinRecordedStrength || print.zoneIndices.at(cell) != zoneIndex)
      continue;
    if (print.lineIndices.at(cell) != 0) {
      const Color contrast = subtractRange(sheet.pixels.at(cell).getColor(), range);
      const Color line = print.lineContrasts[print.lineIndices.at(cell)];
      const Color explained = line * contrast.projectOnto(line, kMinLineMultiple, kMaxLineMultiple);
      const float levels = measureContrast(contrast - explained) -
                           kLineColorToleranceShare * explained.getMagnitude();
      if (levels * strengthPerLevel < kUnitStrength) {
        evidence.printed.at(cell) = strengths[index] >= kUnitStrength;
        continue;
      }
    }
    evidence.strengths.at(cell) = strengths[index];
  }
}

ByteGrid markOutlines(const ByteGrid& strengths) {
  ByteGrid marks = dilateSquare(strengths, kPeakSearchRadiusPx);
  std::ranges::transform(strengths.values, marks.values, marks.values.begin(),
                         [](std::uint16_t strength, std::uint16_t peak) {
                           return (strength >= kUnitStrength) &
                                  (static_cast<std::uint16_t>(100 * strength) >
                                   static_cast<std::uint16_t>(kOutlinePercent * peak));
                         });
  return marks;
}

}  // namespace

Color getContrast(const Sheet& sheet, const PrintMap& print, const Background& background,
                  Cell cell) {
  const Cell tile{cell.x / kTileSizePx, cell.y / kTileSizePx};
  return subtractRange(sheet.pixels.at(cell).getColor(),
                       getBackgroundRange(background, print, tile, print.zoneIndices.at(cell)));
}

bool isPrintColor(Color contrast, Color printContrast) {
  const Color explained = printContrast * contrast.projectOnto(printContrast, 0, INFINITY);
  return (contrast - explained).getMagnitude() <
         kBaseThresholdLevels / 2 + kPrintColorToleranceShare * explained.getMagnitude();
}

Evidence findEvidence(const Sheet& sheet, const PrintMap& print, const Background& background) {
  const float noiseLevels = estimateNoise(sheet, print, background);
  const int width = sheet.pixels.width;
  const int height = sheet.pixels.height;
  Evidence evidence{{width, height}, {}, {width, height}};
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
  evidence.marks = markOutlines(evidence.strengths);
  return evidence;
}

}  // namespace rangeseal
