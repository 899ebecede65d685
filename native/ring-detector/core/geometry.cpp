#include "geometry.h"

namespace rangeseal {

const std::array<Vec2, kRayCount>& getRayDirections() {
  static const std::array<Vec2, kRayCount> directions = [] {
    std::array<Vec2, kRayCount> vectors;
    for (int index = 0; index < kRayCount; ++index) {
      vectors[index] = Vec2::fromAngle(2 * kPi * static_cast<float>(index) / kRayCount);
    }
    return vectors;
  }();
  return directions;
}

Homography Homography::operator*(const Homography& first) const {
  Homography product;
  for (int row = 0; row < 9; row += 3) {
    for (int column = 0; column < 3; ++column) {
      product.m[row + column] = m[row] * first.m[column] + m[row + 1] * first.m[3 + column] +
                                m[row + 2] * first.m[6 + column];
    }
  }
  return product;
}

Homography Homography::getInverse() const {
  const auto getCofactor = [this](int row, int column) {
    const auto getEntry = [&](int rowStep, int columnStep) -> double {
      return m[(row + rowStep) % 3 * 3 + (column + columnStep) % 3];
    };
    return getEntry(1, 1) * getEntry(2, 2) - getEntry(1, 2) * getEntry(2, 1);
  };
  const double determinant =
      m[0] * getCofactor(0, 0) + m[1] * getCofactor(0, 1) + m[2] * getCofactor(0, 2);
  Homography inverse;
  for (int index = 0; index < 9; ++index) {
    inverse.m[index] = static_cast<float>(getCofactor(index % 3, index / 3) / determinant);
  }
  return inverse;
}

Homography Homography::fromTranslation(Vec2 offset) {
  return {{1, 0, offset.x, 0, 1, offset.y, 0, 0, 1}};
}

Homography Homography::fromScale(float scale) {
  return {{scale, 0, 0, 0, scale, 0, 0, 0, 1}};
}

Homography Homography::fromRotation(float radians) {
  const Vec2 axis = Vec2::fromAngle(radians);
  return {{axis.x, -axis.y, 0, axis.y, axis.x, 0, 0, 0, 1}};
}

}  // namespace rangeseal
