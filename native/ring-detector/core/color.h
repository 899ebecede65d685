#pragma once

#include <algorithm>
#include <cmath>
#include <vector>

#include "statistics.h"

namespace rangeseal {

// In 8-bit levels; a difference of two colors may be negative.
struct Color {
  float red = 0;
  float green = 0;
  float blue = 0;

  Color operator+(Color other) const {
    return {red + other.red, green + other.green, blue + other.blue};
  }
  Color operator-(Color other) const { return *this + other * -1; }
  Color operator*(float factor) const { return {red * factor, green * factor, blue * factor}; }
  float dot(Color other) const { return red * other.red + green * other.green + blue * other.blue; }
  float getLuma() const { return (red + green + blue) * (1.0F / 3); }
  // The root mean square of the channels, which is the luma of a gray.
  float getMagnitude() const { return std::sqrt(dot(*this) * (1.0F / 3)); }
  float getMinChannel() const { return std::min({red, green, blue}); }
  Color getChroma() const { return *this - Color{1, 1, 1} * getLuma(); }

  // Returns the multiple of `direction`, between the two bounds, that is closest to this color.
  float projectOnto(Color direction, float minMultiple, float maxMultiple) const {
    const float multiple = dot(direction) * (1 / (direction.dot(direction) + 1e-3F));
    // Written without std::clamp, whose references keep GCC from vectorizing the caller.
    const float atLeastMin = multiple > minMultiple ? multiple : minMultiple;
    return atLeastMin < maxMultiple ? atLeastMin : maxMultiple;
  }
};

inline Color getMedianColor(const std::vector<Color>& colors) {
  const auto getChannelMedian = [&](float Color::* channel) {
    std::vector<float> levels(colors.size());
    std::ranges::transform(colors, levels.begin(), channel);
    return getMedian(std::move(levels));
  };
  return {getChannelMedian(&Color::red), getChannelMedian(&Color::green),
          getChannelMedian(&Color::blue)};
}

}  // namespace rangeseal
