// Stage 13: the discs that make up a blob, which splits merged holes.
#pragma once

#include <vector>

#include "blobs.h"

namespace rangeseal {

// Returns the disc that follows most of the blob's outline around its core, ignoring tears.
Disc fitCoreDisc(const Blob& blob);

// Returns the centers of the fewest discs of `radius` that explain the blob; at least one.
std::vector<Vec2> splitBlob(const Blob& blob, const Disc& core, float radius);

}  // namespace rangeseal
