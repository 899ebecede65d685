#pragma once

#include <optional>

#include "evidence.h"

namespace rangeseal {

// The results of the stages from rectification to label removal.
struct SheetAnalysis {
  Sheet sheet;
  PrintMap print;
  Background background;
  Evidence evidence;
  std::optional<Vec2> labelAxis;
};

SheetAnalysis analyzeSheet(const ImageView& image, const RingModel& model, TargetType targetType);

}  // namespace rangeseal
