// Stage 12: the marks, joined into solid regions that may each be one hole or several.
#pragma once

#include <vector>

#include "evidence.h"

namespace rangeseal {

struct Disc {
  Vec2 center;
  float radius = 0;

  float getArea() const { return kPi * radius * radius; }
};

// Returns the center of each item's `disc`.
template <typename Item>
std::vector<Vec2> listCenters(const std::vector<Item>& items) {
  std::vector<Vec2> centers;
  for (const Item& item : items) centers.push_back(item.disc.center);
  return centers;
}

inline bool isNearAny(const std::vector<Vec2>& centers, Vec2 point, float distance) {
  return std::ranges::any_of(centers,
                             [&](Vec2 center) { return getDistance(center, point) < distance; });
}

struct Blob {
  // The sheet position of the top-left corner of the grids.
  Vec2 origin;
  ByteGrid mask;
  // Where print hides the true outline.
  ByteGrid hidden;
  // The distance from each pixel to the outline.
  Grid<float> depths;
  // The largest disc inside the blob, in sheet coordinates.
  Disc core;
  float areaPx = 0;

  bool contains(Vec2 point) const {
    return mask.getOrDefault(Cell::fromPoint(point - origin)) != 0;
  }
  bool isHidden(Vec2 point) const {
    return hidden.getOrDefault(Cell::fromPoint(point - origin)) != 0;
  }
  // The distance from `start`, inside the blob, to its outline along the unit vector `direction`.
  float castRay(Vec2 start, Vec2 direction, float maxLength) const;
};

std::vector<Blob> findBlobs(const Sheet& sheet, const Evidence& evidence);

// Sets the depths, the core and the area from the blob's mask.
void measureBlob(Blob& blob);

}  // namespace rangeseal
