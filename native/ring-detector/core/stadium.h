#pragma once

#include "geometry.h"

namespace rangeseal {

// Two semicircles joined by straight sides along the y axis, centered on the origin.
// A circle is the stadium whose straight sides have no length.
struct Stadium {
  float halfWidth = 0;
  float halfStraight = 0;

  float getHalfHeight() const { return halfWidth + halfStraight; }
  float getPerimeter() const { return 2 * kPi * halfWidth + 4 * halfStraight; }
  Stadium operator*(float factor) const { return {halfWidth * factor, halfStraight * factor}; }

  // The vector to `point` from the nearest point of the central segment.
  Vec2 getRadial(Vec2 point) const {
    return {point.x, point.y - std::min(std::max(point.y, -halfStraight), halfStraight)};
  }

  // Negative inside.
  float getSignedDistance(Vec2 point) const { return getRadial(point).getLength() - halfWidth; }

  // The point at `fraction` of the perimeter.
  Vec2 getPoint(float fraction) const {
    const float sign = fraction < 0.5F ? 1.0F : -1.0F;
    const float length = (fraction < 0.5F ? fraction : fraction - 0.5F) * getPerimeter();
    const float arcLength = length - 2 * halfStraight;
    if (arcLength < 0) return Vec2{halfWidth, length - halfStraight} * sign;
    return (Vec2::fromAngle(arcLength / halfWidth) * halfWidth + Vec2{0, halfStraight}) * sign;
  }

  // Returns the stadium through `point` whose halfStraight is `elongation` (below 1) * halfWidth.
  static Stadium fromPoint(Vec2 point, float elongation) {
    const float lift = elongation * std::abs(point.y);
    const float squaredLength = point.dot(point);
    const float root = std::sqrt(lift * lift + (1 - elongation * elongation) * squaredLength);
    const bool isOnSide = std::abs(point.y) <= elongation * std::abs(point.x);
    const float halfWidth = isOnSide ? std::abs(point.x) : squaredLength / (lift + root);
    return {halfWidth, elongation * halfWidth};
  }
};

}  // namespace rangeseal
