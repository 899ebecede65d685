#pragma once

#include <algorithm>
#include <array>
#include <cmath>
#include <numbers>

namespace rangeseal {

inline constexpr float kPi = std::numbers::pi_v<float>;

struct Vec2 {
  float x = 0;
  float y = 0;

  Vec2 operator+(Vec2 other) const { return {x + other.x, y + other.y}; }
  Vec2 operator-(Vec2 other) const { return {x - other.x, y - other.y}; }
  Vec2 operator*(float factor) const { return {x * factor, y * factor}; }
  float dot(Vec2 other) const { return x * other.x + y * other.y; }
  float cross(Vec2 other) const { return x * other.y - y * other.x; }
  float getLength() const { return std::sqrt(dot(*this)); }
  float getAngle() const { return std::atan2(y, x); }
  Vec2 getPerpendicular() const { return {-y, x}; }
  // The zero vector stays zero.
  Vec2 getUnit() const { return *this * (1 / std::max(getLength(), 1e-9F)); }
  // Rotates by the angle of the unit vector `rotation`.
  Vec2 rotateBy(Vec2 rotation) const { return rotation * x + rotation.getPerpendicular() * y; }

  static Vec2 fromAngle(float radians) { return {std::cos(radians), std::sin(radians)}; }
};

inline float getDistance(Vec2 first, Vec2 second) {
  return (first - second).getLength();
}

// Returns which of `binCount` equal sectors of a full turn contains `radians`, from -4 pi up.
inline int getAngleBin(float radians, int binCount) {
  return static_cast<int>((radians / (2 * kPi) + 2) * static_cast<float>(binCount)) % binCount;
}

inline constexpr int kRayCount = 32;

// Returns unit vectors at equal angles.
const std::array<Vec2, kRayCount>& getRayDirections();

// A projective map of the plane, as a row-major 3 x 3 matrix.
struct Homography {
  std::array<float, 9> m{1, 0, 0, 0, 1, 0, 0, 0, 1};

  // The homogeneous divisor at `point`; it is zero on the horizon.
  float getDepth(Vec2 point) const { return m[6] * point.x + m[7] * point.y + m[8]; }

  Vec2 mapPoint(Vec2 point) const {
    return Vec2{m[0] * point.x + m[1] * point.y + m[2], m[3] * point.x + m[4] * point.y + m[5]} *
           (1 / getDepth(point));
  }

  // Applies the map's derivative at `point` to `direction`.
  Vec2 mapDirection(Vec2 point, Vec2 direction) const {
    const Vec2 linear{m[0] * direction.x + m[1] * direction.y,
                      m[3] * direction.x + m[4] * direction.y};
    const float depthChange = m[6] * direction.x + m[7] * direction.y;
    return (linear - mapPoint(point) * depthChange) * (1 / getDepth(point));
  }

  // The geometric mean of the map's two scale factors at `point`.
  float getScale(Vec2 point) const {
    return std::sqrt(std::abs(mapDirection(point, {1, 0}).cross(mapDirection(point, {0, 1}))));
  }

  // The result applies `first`, then this map.
  Homography operator*(const Homography& first) const;
  Homography getInverse() const;

  static Homography fromTranslation(Vec2 offset);
  static Homography fromScale(float scale);
  static Homography fromRotation(float radians);
};

}  // namespace rangeseal
