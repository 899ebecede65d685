// Public interface of the ring detector. The result types mirror src/domain/detection.ts.
// Photo coordinates are continuous: the top-left pixel covers [0, 1) x [0, 1).
#pragma once

#include <cstddef>
#include <cstdint>
#include <optional>
#include <vector>

namespace rangeseal {

inline constexpr int kMaxImageSidePx = 2048;

// Upright 8-bit RGBA pixels, owned by the caller. Alpha is ignored.
struct ImageView {
  const std::uint8_t* pixels = nullptr;
  int width = 0;
  int height = 0;
  std::size_t rowStrideBytes = 0;
};

enum class TargetType { silhouette, bullseye };

struct DetectionOptions {
  TargetType targetType = TargetType::silhouette;
  // When set, the result has exactly this many rings.
  std::optional<int> ringCount;
  std::optional<double> caliberInches;
  // Never limits the result: every hole that is found is returned.
  std::optional<int> maxHitCount;
};

// Maps (u, v) of the ring plane to the photo:
//   w = 1 + wx * u + wy * v,  x = cx + (xx * u + xy * v) / w,  y = cy + (yx * u + yy * v) / w
struct RingTransform {
  double xx = 1;
  double xy = 0;
  double yx = 0;
  double yy = 1;
  double wx = 0;
  double wy = 0;
};

enum class RingShape { circle, stadium };

struct Rings {
  RingShape shape = RingShape::circle;
  double cx = 0;
  double cy = 0;
  // Half-widths in the ring plane, innermost first.
  std::vector<double> radii;
  std::vector<double> halfHeights;
  RingTransform transform;
};

struct DetectedHole {
  double x = 0;
  double y = 0;
  double radius = 0;
  // From 0 to 1.
  double confidence = 0;
  // The innermost ring that the hole touches; empty outside the rings.
  std::optional<int> ringIndex;
  bool isOnFigure = false;
};

struct Detection {
  Rings rings;
  bool isRingOrderCertain = false;
  std::vector<DetectedHole> hits;
};

// Returns nothing when the image shows no rings of `options.targetType`. Keeps no state, so any
// thread may call it. Throws std::invalid_argument for an empty image, a side above
// kMaxImageSidePx, a stride shorter than a row, or an option that is not positive.
std::optional<Detection> detectRings(const ImageView& image, const DetectionOptions& options);

// Converts a detection in the downsized `image` to pixels of the full-size upright photo.
Detection scaleDetection(Detection detection, const ImageView& image, int photoWidth,
                         int photoHeight);

}  // namespace rangeseal
