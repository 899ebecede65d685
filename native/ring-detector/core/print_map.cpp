#include "print_map.h"

namespace rangeseal {
namespace {

constexpr int kPathSampleCount = 53;
constexpr float kOuterBandWidthRadii = 0.12F;
constexpr float kMinZoneContrastLevels = 28;
// A band that shows this much of its neighbor's color is that color, and is largely shot away.
constexpr float kMinSameColorShare = 0.25F;
constexpr float kMinAccentRedRatio = 1.7F;
constexpr float kMinAccentShare = 0.2F;
constexpr int kMaxProfileReachPx = 12;
constexpr float kMinLineContrastLevels = 7;
constexpr float kMinLineContrastShare = 0.12F;
// A line may lie this far from where the ring model puts it.
constexpr int kAlignmentTolerancePx = 1;
constexpr float kBandSampleShare = 0.4F;
constexpr int kFloorBiasPx = 64;
constexpr float kTileRadiusPx = 0.71F * kTileSizePx;

// Entry `reachPx + d` of lineContrasts, from `firstIndex`, is for the distance d from the ring.
struct LineTable {
  int firstIndex = 0;
  int reachPx = 0;
};

struct PathPoint {
  Vec2 position;
  Vec2 normal;
};

// Returns points along the printed ring, in sheet coordinates.
std::vector<PathPoint> tracePath(const Sheet& sheet, const Ring& ring) {
  std::vector<PathPoint> path;
  for (int index = 0; index < kPathSampleCount; ++index) {
    const Vec2 point = ring.shape.getPoint(static_cast<float>(index) / kPathSampleCount);
    const Vec2 normal = ring.shape.getRadial(point).getUnit();
    path.push_back({sheet.center + point + normal * ring.getWarp(point.getAngle()), normal});
  }
  return path;
}

// Returns the colors along `path`, moved outward by `offsetPx`.
std::vector<Color> samplePath(const Sheet& sheet, const std::vector<PathPoint>& path,
                              float offsetPx) {
  std::vector<Color> colors;
  colors.reserve(path.size());
  for (const auto& [position, normal] : path) {
    const Pixel pixel = sheet.pixels.getOrDefault(Cell::fromPoint(position + normal * offsetPx));
    if (pixel.alpha != 0) colors.push_back(pixel.getColor());
  }
  return colors;
}

// Band `index` lies inside ring `index`; the last band lies outside all rings.
float getBandWidth(const RingModel& model, int index) {
  if (index == getCount(model.rings)) return kOuterBandWidthRadii * model.getOuterRadius();
  return model.rings[index].shape.halfWidth -
         (index > 0 ? model.rings[index - 1].shape.halfWidth : 0);
}

// A center that is printed in red or orange keeps that color even when most of it is shot away.
Color getCenterColor(std::vector<Color> colors) {
  const Color median = getMedianColor(colors);
  const std::size_t count = colors.size();
  std::erase_if(colors, [](Color color) {
    return color.red <
           kMinAccentRedRatio * std::max({color.green, color.blue, kMinZoneContrastLevels});
  });
  return static_cast<float>(colors.size()) > kMinAccentShare * static_cast<float>(count)
             ? getMedianColor(colors)
             : median;
}

// Returns the zones, and sets the zone index of each band.
std::vector<Zone> findZones(const Sheet& sheet, std::vector<int>& zoneOfBand,
                            std::vector<Color>& bandColors) {
  const std::vector<Ring>& rings = sheet.model.rings;
  std::vector<Zone> zones;
  for (int band = getCount(rings); band >= 0; --band) {
    const bool isOuter = band == getCount(rings);
    const float offsetPx =
        getBandWidth(sheet.model, band) * (isOuter ? kBandSampleShare : -kBandSampleShare);
    const std::vector<Color> colors =
        samplePath(sheet, tracePath(sheet, rings[isOuter ? band - 1 : band]), offsetPx);
    const auto isNeighborColor = [&](Color color) {
      return (color - bandColors[band + 1]).getMagnitude() < kMinZoneContrastLevels;
    };
    bandColors[band] = band == 0 ? getCenterColor(colors) : getMedianColor(colors);
    if (isOuter || static_cast<float>(std::ranges::count_if(colors, isNeighborColor)) <
                       kMinSameColorShare * static_cast<float>(colors.size())) {
      zones.push_back({bandColors[band], {}, {}});
    } else if (colors.empty() || !isNeighborColor(bandColors[band])) {
      bandColors[band] = bandColors[band + 1];
    }
    zoneOfBand[band] = getCount(zones) - 1;
  }
  return zones;
}

void keepStronger(Color& contrast, Color other) {
  if (other.dot(other) > contrast.dot(contrast)) contrast = other;
}

// Appends the contrasts across ring `index` to `map`.
LineTable measureLine(const Sheet& sheet, int index, const std::vector<Color>& bandColors,
                      PrintMap& map) {
  const float roomPx =
      std::min(getBandWidth(sheet.model, index), getBandWidth(sheet.model, index + 1));
  const int reachPx = std::clamp(static_cast<int>(roomPx / 2), 2, kMaxProfileReachPx);
  const std::vector<PathPoint> path = tracePath(sheet, sheet.model.rings[index]);
  std::vector<Color> profile;
  float peakLevels = 0;
  for (int offset = -reachPx; offset < reachPx; ++offset) {
    profile.push_back(getMedianColor(samplePath(sheet, path, static_cast<float>(offset) + 0.5F)));
    peakLevels = std::max(peakLevels, (profile.back() - bandColors[index + 1]).getMagnitude());
  }
  const LineTable table{getCount(map.lineContrasts), reachPx};
  const float minLevels = std::max(kMinLineContrastLevels, kMinLineContrastShare * peakLevels);
  for (int entry = 0; entry < 2 * reachPx; ++entry) {
    Color contrast;
    for (int other = std::max(entry - kAlignmentTolerancePx, 0);
         other <= std::min(entry + kAlignmentTolerancePx, 2 * reachPx - 1); ++other) {
      keepStronger(contrast, profile[other] - bandColors[entry < reachPx ? index : index + 1]);
    }
    map.lineContrasts.push_back(contrast.getMagnitude() < minLevels ? Color{} : contrast);
  }
  return table;
}

void paintTile(const Sheet& sheet, Cell corner, const std::vector<int>& zoneOfBand,
               const std::vector<LineTable>& tables, PrintMap& map) {
  const std::vector<Ring>& rings = sheet.model.rings;
  const Vec2 origin = corner.getCenter() - sheet.center;
  const Vec2 middle = origin + Vec2{1, 1} * ((kTileSizePx - 1) / 2.0F);
  const float angle = middle.getAngle();
  std::uint8_t zone = zoneOfBand[0];
  std::array<std::uint8_t, kTileSizePx * kTileSizePx> zones;
  zones.fill(zone);
  for (int index = 0; index < getCount(rings); ++index) {
    const Stadium shape{rings[index].shape.halfWidth + rings[index].getWarp(angle),
                        rings[index].shape.halfStraight};
    const auto [firstIndex, reachPx] = tables[index];
    const float distancePx = shape.getSignedDistance(middle);
    if (distancePx < -kTileRadiusPx - static_cast<float>(reachPx)) break;
    zone = zoneOfBand[index + 1];
    if (distancePx > kTileRadiusPx + static_cast<float>(reachPx)) {
      zones.fill(zone);
      continue;
    }
    std::array<int, kTileSizePx * kTileSizePx> entries;
    for (int pixel = 0; pixel < getCount(entries); ++pixel) {
      const Vec2 offset{static_cast<float>(pixel % kTileSizePx),
                        static_cast<float>(pixel / kTileSizePx)};
      // The bias makes the truncation round down.
      entries[pixel] = static_cast<int>(shape.getSignedDistance(origin + offset) + kFloorBiasPx) -
                       kFloorBiasPx + reachPx;
      zones[pixel] = entries[pixel] >= reachPx ? zone : zones[pixel];
    }
    for (int pixel = 0; pixel < getCount(entries); ++pixel) {
      if (entries[pixel] < 0 || entries[pixel] >= 2 * reachPx) continue;
      const Color& contrast = map.lineContrasts[firstIndex + entries[pixel]];
      if (contrast.red == 0 && contrast.blue == 0) continue;
      map.lineIndices.at(corner.x + pixel % kTileSizePx, corner.y + pixel / kTileSizePx) =
          firstIndex + entries[pixel];
    }
  }
  for (int y = 0; y < kTileSizePx; ++y) {
    std::copy_n(&zones[y * kTileSizePx], kTileSizePx, &map.zoneIndices.at(corner.x, corner.y + y));
  }
}

}  // namespace

PrintMap mapPrint(const Sheet& sheet) {
  const int ringCount = getCount(sheet.model.rings);
  const int width = sheet.pixels.width;
  const int height = sheet.pixels.height;
  std::vector<int> zoneOfBand(ringCount + 1);
  std::vector<Color> bandColors(ringCount + 1);
  PrintMap map{findZones(sheet, zoneOfBand, bandColors), {width, height}, {width, height}, {{}}};

  std::vector<LineTable> tables;
  for (int index = 0; index < ringCount; ++index) {
    const LineTable table = measureLine(sheet, index, bandColors, map);
    for (int entry = 0; entry < 2 * table.reachPx; ++entry) {
      Zone& zone = map.zones[zoneOfBand[entry < table.reachPx ? index : index + 1]];
      const Color contrast = map.lineContrasts[table.firstIndex + entry];
      keepStronger(zone.peakContrast, contrast);
      if (zoneOfBand[index] == zoneOfBand[index + 1]) keepStronger(zone.printContrast, contrast);
    }
    tables.push_back(table);
  }
  for (Zone& zone : map.zones) {
    if (zone.printContrast.getMagnitude() == 0) zone.printContrast = zone.peakContrast;
  }
  for (int y = 0; y < height; y += kTileSizePx) {
    for (int x = 0; x < width; x += kTileSizePx) paintTile(sheet, {x, y}, zoneOfBand, tables, map);
  }
  return map;
}

}  // namespace rangeseal
