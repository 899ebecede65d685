#pragma once

#include <algorithm>
#include <cstddef>
#include <cstdint>
#include <cstring>
#include <vector>

#include "geometry.h"

namespace rangeseal {

struct Cell {
  int x = 0;
  int y = 0;

  Cell operator+(Cell other) const { return {x + other.x, y + other.y}; }
  Cell operator-(Cell other) const { return {x - other.x, y - other.y}; }
  Vec2 getCenter() const { return {static_cast<float>(x) + 0.5F, static_cast<float>(y) + 0.5F}; }

  // Exact to 0.001 px for coordinates from -4096 to 4096.
  static Cell fromPoint(Vec2 point) {
    // Truncating a positive number rounds down, and is much faster than std::floor on x86-64.
    constexpr int kBias = 4096;
    return {static_cast<int>(point.x + kBias) - kBias, static_cast<int>(point.y + kBias) - kBias};
  }
};

// The eight neighbors of a cell, in the order of increasing angle.
inline constexpr std::array<Cell, 8> kNeighborSteps{
    {{1, 0}, {1, 1}, {0, 1}, {-1, 1}, {-1, 0}, {-1, -1}, {0, -1}, {1, -1}}};

// A row-major two-dimensional array.
template <typename Value>
struct Grid {
  int width = 0;
  int height = 0;
  std::vector<Value> values;

  Grid() = default;
  Grid(int columnCount, int rowCount, Value fill = {})
      : width(columnCount),
        height(rowCount),
        values(static_cast<std::size_t>(columnCount) * rowCount, fill) {}

  Value* getRow(int y) { return values.data() + static_cast<std::size_t>(y) * width; }
  const Value* getRow(int y) const { return values.data() + static_cast<std::size_t>(y) * width; }
  Value& at(int x, int y) { return getRow(y)[x]; }
  const Value& at(int x, int y) const { return getRow(y)[x]; }
  Value& at(Cell cell) { return at(cell.x, cell.y); }
  const Value& at(Cell cell) const { return at(cell.x, cell.y); }
  bool contains(int x, int y) const { return x >= 0 && y >= 0 && x < width && y < height; }
  bool contains(Cell cell) const { return contains(cell.x, cell.y); }
  // Returns a default value outside the grid.
  Value getOrDefault(Cell cell) const { return contains(cell) ? at(cell) : Value{}; }
};

using ByteGrid = Grid<std::uint8_t>;

// Calls `visit(cell)` for each cell of `grid` whose center lies within `radius` of `center`.
template <typename Value, typename Visitor>
void visitDisc(const Grid<Value>& grid, Vec2 center, float radius, Visitor visit) {
  const Cell first = Cell::fromPoint(center - Vec2{radius, radius});
  const Cell last = Cell::fromPoint(center + Vec2{radius, radius});
  for (int y = std::max(first.y, 0); y <= std::min(last.y, grid.height - 1); ++y) {
    for (int x = std::max(first.x, 0); x <= std::min(last.x, grid.width - 1); ++x) {
      const Vec2 offset = Cell{x, y}.getCenter() - center;
      if (offset.dot(offset) <= radius * radius) visit(Cell{x, y});
    }
  }
}

// Calls `visit(cell)` for each cell that equals 1 when the scan reaches it.
template <typename Visitor>
void visitMarkedCells(const ByteGrid& mask, Visitor visit) {
  for (int y = 0; y < mask.height; ++y) {
    const std::uint8_t* row = mask.getRow(y);
    for (int x = 0; x < mask.width; ++x) {
      const void* next = row[x] == 1 ? row + x : std::memchr(row + x, 1, mask.width - x);
      if (next == nullptr) break;
      x = static_cast<int>(static_cast<const std::uint8_t*>(next) - row);
      visit(Cell{x, y});
    }
  }
}

}  // namespace rangeseal
