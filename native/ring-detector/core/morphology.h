// Operations on masks, whose cells are 0 or 1.
#pragma once

#include <vector>

#include "grid.h"

namespace rangeseal {

// Marks a square around each marked cell.
ByteGrid dilateSquare(const ByteGrid& mask, int radius);

// Returns the 8-connected components of `mask`.
std::vector<std::vector<Cell>> findComponents(ByteGrid mask);

// Returns the distance from each cell's center to that of the nearest empty cell, within 2%.
Grid<float> computeDepths(const ByteGrid& mask);

// Fills the gaps that a disc of `radius` does not fit into. Needs an empty margin above `radius`.
ByteGrid closeMask(const ByteGrid& mask, float radius);

// Removes the parts that a disc of `radius` does not fit into. Needs an empty border.
ByteGrid openMask(const ByteGrid& mask, float radius);

// Fills the enclosed gaps of at most `maxArea` cells.
ByteGrid fillEnclosedGaps(ByteGrid mask, int maxArea);

// A mask that covers part of a larger grid.
struct Patch {
  Cell corner;
  ByteGrid mask;
};

// Draws `cells`, of which there is at least one, with `margin` empty cells on every side.
Patch createPatch(const std::vector<Cell>& cells, int margin);

// Returns the part of `mask` that `patch` covers, with an empty border.
ByteGrid cropMask(const ByteGrid& mask, const Patch& patch);

// Returns the longer side of the bounding box of `cells`.
int measureExtent(const std::vector<Cell>& cells);

Vec2 getCentroid(const std::vector<Cell>& cells);

}  // namespace rangeseal
