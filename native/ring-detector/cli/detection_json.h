#pragma once

#include <string>

#include "detector.h"

namespace rangeseal {

// Returns the JSON form of `Detection` in src/domain/detection.ts.
std::string formatJson(const Detection& detection);

}  // namespace rangeseal
