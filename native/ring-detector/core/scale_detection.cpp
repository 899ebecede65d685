#include <cmath>

#include "detector.h"

namespace rangeseal {

Detection scaleDetection(Detection detection, const ImageView& image, int photoWidth,
                         int photoHeight) {
  // The two factors differ slightly, because the downsized dimensions are rounded.
  const double scaleX = static_cast<double>(photoWidth) / image.width;
  const double scaleY = static_cast<double>(photoHeight) / image.height;
  const double scale = std::sqrt(scaleX * scaleY);

  Rings& rings = detection.rings;
  rings.cx *= scaleX;
  rings.cy *= scaleY;
  for (double& radius : rings.radii) radius *= scale;
  for (double& halfHeight : rings.halfHeights) halfHeight *= scale;

  RingTransform& transform = rings.transform;
  transform.xx *= scaleX / scale;
  transform.xy *= scaleX / scale;
  transform.yx *= scaleY / scale;
  transform.yy *= scaleY / scale;
  transform.wx /= scale;
  transform.wy /= scale;

  for (DetectedHole& hit : detection.hits) {
    hit.x *= scaleX;
    hit.y *= scaleY;
    hit.radius *= scale;
  }
  return detection;
}

}  // namespace rangeseal
