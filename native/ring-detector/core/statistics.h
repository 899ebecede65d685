#pragma once

#include <algorithm>
#include <cstddef>
#include <functional>
#include <iterator>
#include <utility>
#include <vector>

namespace rangeseal {

// Returns the value at `fraction` of the sorted order, or zero for no values.
template <typename Value>
Value getQuantile(std::vector<Value> values, float fraction) {
  if (values.empty()) return {};
  const auto rank = static_cast<std::size_t>(fraction * static_cast<float>(values.size()));
  const auto position = values.begin() + std::min(rank, values.size() - 1);
  std::nth_element(values.begin(), position, values.end());
  return *position;
}

template <typename Value>
Value getMedian(std::vector<Value> values) {
  return getQuantile(std::move(values), 0.5F);
}

// Rises linearly from 0 at `zeroAt` to 1 at `oneAt`, which may be the smaller of the two.
inline float getRamp(float value, float zeroAt, float oneAt) {
  return std::clamp((value - zeroAt) / (oneAt - zeroAt), 0.0F, 1.0F);
}

// A rating that is 0 at the first value and 1 at the second.
struct Ramp {
  float zeroAt;
  float oneAt;

  float rate(float value) const { return getRamp(value, zeroAt, oneAt); }
};

template <typename Container>
int getCount(const Container& container) {
  return static_cast<int>(container.size());
}

// Returns at most `maxCount` evenly spaced items.
template <typename Item>
std::vector<Item> selectEvenly(const std::vector<Item>& items, std::size_t maxCount) {
  std::vector<Item> selection(std::min(items.size(), maxCount));
  for (std::size_t index = 0; index < selection.size(); ++index) {
    selection[index] = items[index * items.size() / selection.size()];
  }
  return selection;
}

}  // namespace rangeseal
