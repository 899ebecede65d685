// Printed dimensions of standard targets, in inches from the ring center.
#pragma once

#include <array>

#include "stadium.h"

namespace rangeseal {

// The X, 10, 9, 8 and 7 rings of the B-27.
inline constexpr std::array<Stadium, 5> kB27RingsInches{
    {{1.1F, 0.4F}, {1.95F, 1}, {3.9F, 2}, {5.85F, 3}, {7.8F, 4}}};
inline constexpr float kSilhouetteElongation = 4 / 7.8F;
// The B-27 itself, the B-34 and the B-29.
inline constexpr std::array<float, 3> kSilhouettePrintScales{1, 0.5F, 0.33F};
// Half the extent of the figure, with a margin of paper.
inline constexpr Vec2 kB27HalfExtentInches{11.8F, 22.3F};
// A miniature figure and a score table stand beyond this corner, on either side of the head.
inline constexpr Vec2 kB27HeadCornerInches{4.4F, -13.2F};

// The X to 5 rings of the B-8.
inline constexpr std::array<Stadium, 7> kB8RingsInches{
    {{0.8475F, 0}, {1.68F, 0}, {2.77F, 0}, {4, 0}, {5.5F, 0}, {7.4F, 0}, {9.84F, 0}}};

}  // namespace rangeseal
