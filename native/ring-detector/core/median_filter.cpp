#include "median_filter.h"

namespace rangeseal {
namespace {

// Cells are processed in blocks of this many, one per vector lane.
constexpr int kLaneCount = 32;
constexpr std::uint8_t kExcludedLevel = 255;
using Lanes = std::array<std::uint8_t, kLaneCount>;

ByteGrid padGrid(const ByteGrid& grid, int margin, std::uint8_t fill) {
  ByteGrid padded(grid.width + 2 * margin + kLaneCount, grid.height + 2 * margin, fill);
  for (int y = 0; y < grid.height; ++y) {
    std::copy_n(grid.getRow(y), grid.width, &padded.at(margin, y + margin));
  }
  return padded;
}

// Finds the level of rank `ranks` in each lane, one bit at a time.
Lanes selectRank(const std::vector<Lanes>& samples, const Lanes& ranks) {
  Lanes result{};
  for (int bit = 128; bit > 0; bit /= 2) {
    Lanes trial;
    Lanes lowerCounts{};
    for (int lane = 0; lane < kLaneCount; ++lane) trial[lane] = result[lane] | bit;
    for (const Lanes& sample : samples) {
      for (int lane = 0; lane < kLaneCount; ++lane) lowerCounts[lane] += sample[lane] < trial[lane];
    }
    for (int lane = 0; lane < kLaneCount; ++lane) {
      result[lane] = lowerCounts[lane] <= ranks[lane] ? trial[lane] : result[lane];
    }
  }
  return result;
}

}  // namespace

ByteGrid filterMedian(const ByteGrid& levels, const ByteGrid& sampleGroups, const ByteGrid& groups,
                      const ByteGrid& fallback, MedianWindow window, std::uint8_t minCount) {
  const int margin = window.reach * window.stride;
  const int side = 2 * window.reach + 1;
  const ByteGrid paddedLevels = padGrid(levels, margin, 0);
  const ByteGrid paddedGroups = padGrid(sampleGroups, margin, kNoGroup);
  std::vector<Lanes> samples(side * side);
  ByteGrid medians = fallback;
  for (int y = 0; y < levels.height; ++y) {
    for (int x = 0; x < levels.width; x += kLaneCount) {
      const int cellCount = std::min(kLaneCount, levels.width - x);
      Lanes ownGroups{};
      Lanes counts{};
      std::copy_n(&groups.at(x, y), cellCount, ownGroups.begin());
      for (int index = 0; index < side * side; ++index) {
        const Cell source{x + index % side * window.stride, y + index / side * window.stride};
        const std::uint8_t* level = &paddedLevels.at(source);
        const std::uint8_t* group = &paddedGroups.at(source);
        Lanes sample;
        for (int lane = 0; lane < kLaneCount; ++lane) {
          const bool isIncluded = group[lane] == ownGroups[lane];
          sample[lane] = level[lane] | (isIncluded ? 0 : kExcludedLevel);
          counts[lane] += isIncluded;
        }
        samples[index] = sample;
      }
      if (std::ranges::max(counts) < minCount) continue;
      Lanes ranks;
      for (int lane = 0; lane < kLaneCount; ++lane) ranks[lane] = counts[lane] / 2;
      const Lanes result = selectRank(samples, ranks);
      for (int lane = 0; lane < cellCount; ++lane) {
        if (counts[lane] >= minCount) medians.at(x + lane, y) = result[lane];
      }
    }
  }
  return medians;
}

}  // namespace rangeseal
