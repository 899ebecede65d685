#pragma once

#include "color.h"
#include "detector.h"
#include "ring_model.h"

namespace rangeseal {

// Turns the plane so that its y axis points to the bottom of the figure, which is the end without
// a head. When neither end is visible, and for a bullseye, it points down the photo.
void orientPlane(RingModel& model, const ImageView& image, TargetType targetType);

// Tells a silhouette's black, blue or green ink from its paper, under shadow and glare.
bool isInk(Color color, Color inkColor);

}  // namespace rangeseal
