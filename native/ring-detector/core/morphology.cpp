#include "morphology.h"

#include "statistics.h"

namespace rangeseal {
namespace {

constexpr float kFarDistance = 1e6F;

// Clears and returns the cells that `steps` connect to `seed`.
template <std::size_t kStepCount>
std::vector<Cell> floodFill(ByteGrid& mask, Cell seed, const std::array<Cell, kStepCount>& steps) {
  std::vector<Cell> cells{seed};
  mask.at(seed) = 0;
  for (std::size_t index = 0; index < cells.size(); ++index) {
    const Cell cell = cells[index];
    for (const Cell step : steps) {
      const Cell neighbor{cell.x + step.x, cell.y + step.y};
      if (mask.getOrDefault(neighbor) == 0) continue;
      mask.at(neighbor) = 0;
      cells.push_back(neighbor);
    }
  }
  return cells;
}

// One pass of a 5 x 5 chamfer transform, downward for a `sign` of 1 and upward for -1.
void propagateDistances(Grid<float>& distances, int sign) {
  constexpr std::array<Cell, 7> kSteps{{{0, 1}, {-1, 1}, {1, 1}, {-2, 1}, {2, 1}, {-1, 2}, {1, 2}}};
  const int width = distances.width;
  for (int y = sign > 0 ? 0 : distances.height - 1; y >= 0 && y < distances.height; y += sign) {
    float* row = distances.getRow(y);
    for (const Cell step : kSteps) {
      if (!distances.contains(0, y - sign * step.y)) continue;
      const float* source = distances.getRow(y - sign * step.y);
      const float length = std::sqrt(static_cast<float>(step.x * step.x + step.y * step.y));
      for (int x = std::max(-step.x, 0); x < width - std::max(step.x, 0); ++x) {
        row[x] = std::min(row[x], source[x + step.x] + length);
      }
    }
    float previous = kFarDistance;
    for (int x = sign > 0 ? 0 : width - 1; x >= 0 && x < width; x += sign) {
      previous = row[x] = std::min(row[x], previous + 1);
    }
  }
}

// Sets the cells within `radius` of a cell equal to `value` to that value.
ByteGrid growValue(ByteGrid mask, std::uint8_t value, float radius) {
  const Grid<float> distances = computeDistances(mask, value);
  std::ranges::transform(distances.values, mask.values.begin(),
                         [=](float distance) { return (distance <= radius) == (value == 1); });
  return mask;
}

}  // namespace

ByteGrid dilateSquare(const ByteGrid& levels, int radius) {
  const int width = levels.width;
  ByteGrid dilated(width, levels.height);
  std::vector<std::uint8_t> paddedMaxima(width + 2 * radius);
  std::uint8_t* maxima = paddedMaxima.data() + radius;
  const auto accumulateMaxima = [width](std::uint8_t* output, const std::uint8_t* input) {
    for (int x = 0; x < width; ++x) output[x] = std::max(output[x], input[x]);
  };
  for (int y = 0; y < levels.height; ++y) {
    std::fill_n(maxima, width, 0);
    for (int row = std::max(y - radius, 0); row <= std::min(y + radius, levels.height - 1); ++row) {
      accumulateMaxima(maxima, levels.getRow(row));
    }
    for (int shift = -radius; shift <= radius; ++shift) {
      accumulateMaxima(dilated.getRow(y), maxima + shift);
    }
  }
  return dilated;
}

std::vector<std::vector<Cell>> findComponents(ByteGrid mask) {
  std::vector<std::vector<Cell>> components;
  visitMarkedCells(mask,
                   [&](Cell seed) { components.push_back(floodFill(mask, seed, kNeighborSteps)); });
  return components;
}

Grid<float> computeDistances(const ByteGrid& mask, std::uint8_t value) {
  Grid<float> distances(mask.width, mask.height);
  std::ranges::transform(mask.values, distances.values.begin(),
                         [=](std::uint8_t cell) { return cell == value ? 0 : kFarDistance; });
  propagateDistances(distances, 1);
  propagateDistances(distances, -1);
  return distances;
}

ByteGrid closeMask(const ByteGrid& mask, float radius) {
  return growValue(growValue(mask, 1, radius), 0, radius);
}

ByteGrid openMask(const ByteGrid& mask, float radius) {
  return growValue(growValue(mask, 0, radius), 1, radius);
}

ByteGrid fillEnclosedGaps(ByteGrid mask, int maxArea) {
  constexpr std::array<Cell, 4> kSideSteps{{{1, 0}, {-1, 0}, {0, 1}, {0, -1}}};
  ByteGrid gaps = mask;
  for (std::uint8_t& cell : gaps.values) cell = 1 - cell;
  const auto isOnBorder = [&](Cell cell) {
    return cell.x == 0 || cell.y == 0 || cell.x == mask.width - 1 || cell.y == mask.height - 1;
  };
  visitMarkedCells(gaps, [&](Cell seed) {
    const std::vector<Cell> gap = floodFill(gaps, seed, kSideSteps);
    if (getCount(gap) > maxArea || std::ranges::any_of(gap, isOnBorder)) return;
    for (const Cell cell : gap) mask.at(cell) = 1;
  });
  return mask;
}

Patch createPatch(const std::vector<Cell>& cells, int margin) {
  const auto [left, right] = std::ranges::minmax(cells, {}, &Cell::x);
  const auto [top, bottom] = std::ranges::minmax(cells, {}, &Cell::y);
  const Cell corner{left.x - margin, top.y - margin};
  Patch patch{corner, {right.x - corner.x + margin + 1, bottom.y - corner.y + margin + 1}};
  for (const Cell cell : cells) patch.mask.at(cell - corner) = 1;
  return patch;
}

int measureExtent(const std::vector<Cell>& cells) {
  const auto [left, right] = std::ranges::minmax(cells, {}, &Cell::x);
  const auto [top, bottom] = std::ranges::minmax(cells, {}, &Cell::y);
  return std::max(right.x - left.x, bottom.y - top.y) + 1;
}

Vec2 getCentroid(const std::vector<Cell>& cells) {
  Vec2 sum;
  for (const Cell cell : cells) sum = sum + cell.getCenter();
  return sum * (1 / static_cast<float>(cells.size()));
}

}  // namespace rangeseal
