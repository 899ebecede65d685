// Stage 11: printed digits and tick marks. They stand on the target's two axes and repeat on
// opposite sides of the center, which holes do not.
#pragma once

#include <optional>

#include "evidence.h"

namespace rangeseal {

// Moves the labels from `evidence.marks` to `evidence.printed`. Returns the direction of one of
// the axes, when it is known.
std::optional<Vec2> eraseLabels(const Sheet& sheet, const PrintMap& print,
                                const Background& background, Evidence& evidence);

// True when `position` in the ring plane is where a label can stand.
bool isOnLabelAxis(const Sheet& sheet, Vec2 position, Vec2 axis);

}  // namespace rangeseal
