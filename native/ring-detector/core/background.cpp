#include "background.h"

#include <bit>

#include "median_filter.h"

namespace rangeseal {
namespace {

// The wide median outvotes a tight group of holes; the narrow one follows creases and glare.
constexpr MedianWindow kWideWindow{3, 5};
constexpr MedianWindow kNarrowWindow{3, 1};
constexpr std::uint8_t kMinWideSampleCount = 5;
constexpr std::uint8_t kMinNarrowSampleCount = 6;
constexpr int kMinTilePixelCount = 10;
// A tile this far from the wide median is a hole if a sharp step is near, and light otherwise.
constexpr float kMinOutlierLevels = 20;
constexpr float kMinStepShare = 0.5F;
constexpr float kStepSearchRadiusTiles = 2.5F;
// Light is rarely this strong, so the search reaches the edge of a large group of holes.
constexpr float kStrongOutlierLevels = 70;
constexpr float kStrongStepSearchRadiusTiles = 4.5F;

using Channels = std::array<ByteGrid, 3>;

struct TileMeans {
  Channels channels;
  Channels zoneChannels;
  ByteGrid zoneIndices;
  // The zone index, or kNoGroup for a tile that says nothing of the background.
  ByteGrid sampleGroups;
};

Color getColor(const Channels& channels, Cell tile) {
  return Pixel{channels[0].at(tile), channels[1].at(tile), channels[2].at(tile)}.getColor();
}

void setColor(Channels& channels, Cell tile, Color color) {
  channels[0].at(tile) = static_cast<std::uint8_t>(color.red + 0.5F);
  channels[1].at(tile) = static_cast<std::uint8_t>(color.green + 0.5F);
  channels[2].at(tile) = static_cast<std::uint8_t>(color.blue + 0.5F);
}

// Averages every other row of the tile, without the lines and the other zones.
void averageTile(const Sheet& sheet, const PrintMap& print, Cell tile, TileMeans& means) {
  const Cell corner{tile.x * kTileSizePx, tile.y * kTileSizePx};
  const int zone = print.zoneIndices.at(corner.x + kTileSizePx / 2, corner.y + kTileSizePx / 2);
  std::uint32_t redAndBlue = 0;
  std::uint32_t greenAndAlpha = 0;
  for (int y = corner.y; y < corner.y + kTileSizePx; y += 2) {
    const Pixel* pixels = &sheet.pixels.at(corner.x, y);
    const std::uint8_t* zones = &print.zoneIndices.at(corner.x, y);
    const std::uint16_t* lines = &print.lineIndices.at(corner.x, y);
    for (int x = 0; x < kTileSizePx; ++x) {
      const auto bytes =
          std::bit_cast<std::uint32_t>(pixels[x]) * ((lines[x] == 0) & (zones[x] == zone));
      redAndBlue += bytes & 0x00FF00FF;
      greenAndAlpha += bytes >> 8 & 0x00FF00FF;
    }
  }
  const int count = static_cast<int>(greenAndAlpha >> 16) / 255;
  const Color sum{static_cast<float>(redAndBlue & 0xFFFF),
                  static_cast<float>(greenAndAlpha & 0xFFFF), static_cast<float>(redAndBlue >> 16)};
  setColor(means.channels, tile, sum * (1.0F / static_cast<float>(std::max(count, 1))));
  setColor(means.zoneChannels, tile, print.zones[zone].color);
  means.zoneIndices.at(tile) = zone;
  means.sampleGroups.at(tile) = count >= kMinTilePixelCount ? zone : kNoGroup;
}

Channels filterChannels(const TileMeans& means, const Channels& fallback, MedianWindow window,
                        std::uint8_t minCount) {
  Channels medians;
  for (int channel = 0; channel < 3; ++channel) {
    medians[channel] = filterMedian(means.channels[channel], means.sampleGroups, means.zoneIndices,
                                    fallback[channel], window, minCount);
  }
  return medians;
}

bool hasStepNearby(const TileMeans& means, Cell tile, float outlierLevels) {
  const float minLevels = kMinStepShare * outlierLevels;
  const float radiusTiles =
      outlierLevels > kStrongOutlierLevels ? kStrongStepSearchRadiusTiles : kStepSearchRadiusTiles;
  bool hasStep = false;
  const int zone = means.zoneIndices.at(tile);
  visitDisc(means.sampleGroups, tile.getCenter(), radiusTiles, [&](Cell first) {
    for (const Cell second : {Cell{first.x + 1, first.y}, Cell{first.x, first.y + 1}}) {
      hasStep =
          hasStep ||
          (means.sampleGroups.contains(second) && means.sampleGroups.at(first) == zone &&
           means.sampleGroups.at(second) == zone &&
           (getColor(means.channels, first) - getColor(means.channels, second)).getMagnitude() >
               minLevels);
    }
  });
  return hasStep;
}

// Beyond the rings nothing is excluded: a sharp step there may be the figure's outline.
ByteGrid excludeHoles(const Sheet& sheet, const TileMeans& means, const Channels& wideMedians) {
  ByteGrid sampleGroups = means.sampleGroups;
  for (int y = 0; y < sampleGroups.height; ++y) {
    for (int x = 0; x < sampleGroups.width; ++x) {
      const Cell tile{x, y};
      const Vec2 position = tile.getCenter() * kTileSizePx - sheet.center;
      if (sampleGroups.at(tile) == kNoGroup ||
          sheet.model.rings.back().shape.getSignedDistance(position) > 0) {
        continue;
      }
      const float levels =
          (getColor(means.channels, tile) - getColor(wideMedians, tile)).getMagnitude();
      if (levels > kMinOutlierLevels && hasStepNearby(means, tile, levels)) {
        sampleGroups.at(tile) = kNoGroup;
      }
    }
  }
  return sampleGroups;
}

ColorRange findRange(const Background& background, const PrintMap& print, Cell tile,
                     int zoneIndex) {
  const Color* darkest = &print.zones[zoneIndex].color;
  const Color* brightest = darkest;
  float minLuma = INFINITY;
  float maxLuma = -INFINITY;
  for (int y = std::max(tile.y - 1, 0); y < std::min(tile.y + 2, background.colors.height); ++y) {
    for (int x = std::max(tile.x - 1, 0); x < std::min(tile.x + 2, background.colors.width); ++x) {
      if (background.zoneIndices.at(x, y) != zoneIndex) continue;
      const Color* color = &background.colors.at(x, y);
      const float luma = color->getLuma();
      darkest = luma < minLuma ? color : darkest;
      brightest = luma > maxLuma ? color : brightest;
      minLuma = std::min(minLuma, luma);
      maxLuma = std::max(maxLuma, luma);
    }
  }
  return {*darkest, *brightest - *darkest};
}

}  // namespace

Background estimateBackground(const Sheet& sheet, const PrintMap& print) {
  const ByteGrid blank(sheet.pixels.width / kTileSizePx, sheet.pixels.height / kTileSizePx);
  TileMeans means{{blank, blank, blank}, {blank, blank, blank}, blank, blank};
  for (int y = 0; y < blank.height; ++y) {
    for (int x = 0; x < blank.width; ++x) averageTile(sheet, print, {x, y}, means);
  }
  const Channels wide = filterChannels(means, means.zoneChannels, kWideWindow, kMinWideSampleCount);
  means.sampleGroups = excludeHoles(sheet, means, wide);
  const Channels narrow = filterChannels(means, wide, kNarrowWindow, kMinNarrowSampleCount);

  Background background{
      means.zoneIndices, {blank.width, blank.height}, {blank.width, blank.height}};
  for (int y = 0; y < blank.height; ++y) {
    for (int x = 0; x < blank.width; ++x) background.colors.at(x, y) = getColor(narrow, {x, y});
  }
  for (int y = 0; y < blank.height; ++y) {
    for (int x = 0; x < blank.width; ++x) {
      background.ranges.at(x, y) = findRange(background, print, {x, y}, means.zoneIndices.at(x, y));
    }
  }
  return background;
}

ColorRange getBackgroundRange(const Background& background, const PrintMap& print, Cell tile,
                              int zoneIndex) {
  return background.zoneIndices.at(tile) == zoneIndex
             ? background.ranges.at(tile)
             : findRange(background, print, tile, zoneIndex);
}

}  // namespace rangeseal
