// Stage 3: the camera pose. All rings of a target have the same tangent along a ray from the
// center, so edge directions determine the pose before any ring's size is known.
#pragma once

#include <optional>
#include <vector>

#include "center_votes.h"
#include "edges.h"

namespace rangeseal {

// Returns the map from the edge map to the ring plane, where one unit is one pixel at the center.
// `elongation` is the rings' halfStraight / halfWidth.
std::optional<Homography> fitPose(const EdgeMap& edges, const CenterCandidate& center,
                                  float elongation);

// The ratio of the view's two scale factors at the center; infinite for a mirrored view.
float measureForeshortening(const Homography& toPlane);

// False for a view that is mirrored, too oblique, or centered outside the image.
bool isPlausiblePose(const Homography& toPlane, const EdgeMap& edges);

// Maps positions and normals to the ring plane, without the points near or beyond its horizon.
std::vector<EdgePoint> mapEdgePoints(const std::vector<EdgePoint>& points,
                                     const Homography& toPlane);

}  // namespace rangeseal
