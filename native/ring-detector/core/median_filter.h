#pragma once

#include <cstdint>

#include "grid.h"

namespace rangeseal {

// The group of a cell that is no sample for any other.
inline constexpr std::uint8_t kNoGroup = 255;

// A square of (2 * reach + 1)^2 samples, `stride` cells apart. `reach` is at most 7.
struct MedianWindow {
  int reach = 1;
  int stride = 1;
};

// Returns for each cell the median of the `levels` in its window whose `sampleGroups` entry
// equals the cell's `groups` entry, or its `fallback` entry if there are fewer than `minCount`.
ByteGrid filterMedian(const ByteGrid& levels, const ByteGrid& sampleGroups, const ByteGrid& groups,
                      const ByteGrid& fallback, MedianWindow window, std::uint8_t minCount);

}  // namespace rangeseal
