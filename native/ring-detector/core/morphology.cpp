#include "morphology.h"

#include "statistics.h"

namespace rangeseal {
namespace {

constexpr float kFarDistance = 1e6F;

// Clears the cells that are connected to `seed`, a row's run at a time, and returns them.
std::vector<Cell> floodFill(ByteGrid& mask, Cell seed, bool isDiagonalConnected) {
  std::vector<Cell> cells;
  std::vector<Cell> pending{seed};
  while (!pending.empty()) {
    const Cell start = pending.back();
    pending.pop_back();
    std::uint8_t* row = mask.getRow(start.y);
    if (row[start.x] == 0) continue;
    int left = start.x;
    int right = start.x;
    while (left > 0 && row[left - 1] != 0) --left;
    while (right + 1 < mask.width && row[right + 1] != 0) ++right;
    std::fill(row + left, row + right + 1, 0);
    for (int x = left; x <= right; ++x) cells.push_back({x, start.y});

    left = std::max(left - isDiagonalConnected, 0);
    right = std::min(right + isDiagonalConnected, mask.width - 1);
    for (const int y : {start.y - 1, start.y + 1}) {
      if (!mask.contains(0, y)) continue;
      const std::uint8_t* next = mask.getRow(y);
      for (int x = left; x <= right; ++x) {
        if (next[x] != 0 && (x == left || next[x - 1] == 0)) pending.push_back({x, y});
      }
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

// Marks a disc around each marked cell. The rows are treated as one sequence, so the
// result is exact only `radius` or more from the left and right borders.
ByteGrid dilateDisc(const ByteGrid& mask, float radius) {
  const int count = getCount(mask.values);
  const auto accumulateShifted = [count](ByteGrid& output, const ByteGrid& input, int shift) {
    const int start = std::max(-shift, 0);
    const int end = count - std::max(shift, 0);
    std::uint8_t* target = output.values.data();
    const std::uint8_t* source = input.values.data();
    for (int index = start; index < end; ++index) target[index] |= source[index + shift];
  };
  ByteGrid dilated(mask.width, mask.height);
  ByteGrid widened = mask;
  int halfWidth = 0;
  for (int row = static_cast<int>(radius); row >= 0; --row) {
    while (static_cast<float>((halfWidth + 1) * (halfWidth + 1) + row * row) <= radius * radius) {
      ++halfWidth;
      for (const int shift : {-halfWidth, halfWidth}) accumulateShifted(widened, mask, shift);
    }
    for (const int shift : {-row, row}) accumulateShifted(dilated, widened, shift * mask.width);
  }
  return dilated;
}

ByteGrid invertMask(ByteGrid mask) {
  for (std::uint8_t& cell : mask.values) cell ^= 1;
  return mask;
}

ByteGrid erodeDisc(ByteGrid mask, float radius) {
  return invertMask(dilateDisc(invertMask(std::move(mask)), radius));
}

}  // namespace

ByteGrid dilateSquare(const ByteGrid& mask, int radius) {
  ByteGrid dilated(mask.width, mask.height);
  Cell runEnd{0, -1};
  visitMarkedCells(mask, [&](Cell start) {
    if (start.y == runEnd.y && start.x < runEnd.x) return;
    for (runEnd = start; runEnd.x < mask.width && mask.at(runEnd) != 0;) ++runEnd.x;
    const int left = std::max(start.x - radius, 0);
    const int length = std::min(runEnd.x + radius, mask.width) - left;
    for (int y = std::max(start.y - radius, 0); y <= std::min(start.y + radius, mask.height - 1);
         ++y) {
      std::fill_n(&dilated.at(left, y), length, 1);
    }
  });
  return dilated;
}

std::vector<std::vector<Cell>> findComponents(ByteGrid mask) {
  std::vector<std::vector<Cell>> components;
  visitMarkedCells(mask, [&](Cell seed) { components.push_back(floodFill(mask, seed, true)); });
  return components;
}

Grid<float> computeDepths(const ByteGrid& mask) {
  Grid<float> distances(mask.width, mask.height);
  std::ranges::transform(mask.values, distances.values.begin(),
                         [](std::uint8_t cell) { return kFarDistance * cell; });
  propagateDistances(distances, 1);
  propagateDistances(distances, -1);
  return distances;
}

ByteGrid closeMask(const ByteGrid& mask, float radius) {
  return erodeDisc(dilateDisc(mask, radius), radius);
}

ByteGrid openMask(const ByteGrid& mask, float radius) {
  return dilateDisc(erodeDisc(mask, radius), radius);
}

ByteGrid fillEnclosedGaps(ByteGrid mask, int maxArea) {
  ByteGrid gaps = invertMask(mask);
  const auto isOnBorder = [&](Cell cell) {
    return cell.x == 0 || cell.y == 0 || cell.x == mask.width - 1 || cell.y == mask.height - 1;
  };
  visitMarkedCells(gaps, [&](Cell seed) {
    const std::vector<Cell> gap = floodFill(gaps, seed, false);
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

ByteGrid cropMask(const ByteGrid& mask, const Patch& patch) {
  const Cell corner = patch.corner;
  ByteGrid cropped(patch.mask.width, patch.mask.height);
  const int left = std::max(1, -corner.x);
  const int count = std::min(cropped.width - 1, mask.width - corner.x) - left;
  const int bottom = std::min(cropped.height - 1, mask.height - corner.y);
  for (int y = std::max(1, -corner.y); y < bottom && count > 0; ++y) {
    std::copy_n(&mask.at(corner + Cell{left, y}), count, &cropped.at(left, y));
  }
  return cropped;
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
