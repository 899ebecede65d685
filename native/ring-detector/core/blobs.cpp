#include "blobs.h"

#include "morphology.h"

namespace rangeseal {
namespace {

// Torn paper leaves gaps of twice this width between the marks of one hole.
constexpr float kClosingRadiusPx = 2.3F;
constexpr int kJoinRadiusPx = 2;
// A line or a digit can cut a hole in two.
constexpr int kPrintBridgeRadiusPx = 5;
constexpr int kMinMarkCount = 10;
constexpr int kMinBlobAreaPx = 16;
constexpr float kMinCoreRadiusPx = 2.1F;
constexpr float kMinSolidShare = 0.78F;
constexpr float kMaxGapRadiusRadii = 0.1F;
// A larger group is mostly the edge of the sheet, a crease or a table.
constexpr float kMaxGroupSideRadii = 0.7F;
// The same, in the margin of a bullseye, where no group of shots is expected.
constexpr float kMaxMarginGroupSideRadii = 0.22F;
constexpr int kThickPartReachPx = 3;
constexpr float kRayStepPx = 0.5F;
constexpr float kDepthMarginPx = 2;

// Returns the marks of each group of nearby marks.
std::vector<std::vector<Cell>> groupMarks(const ByteGrid& marks, const ByteGrid& printed) {
  ByteGrid reach = dilateSquare(marks, kJoinRadiusPx);
  const ByteGrid bridges = dilateSquare(marks, kPrintBridgeRadiusPx);
  std::uint8_t* output = reach.values.data();
  const std::uint8_t* isNear = bridges.values.data();
  const std::uint8_t* isPrinted = printed.values.data();
  for (int index = 0, count = getCount(reach.values); index < count; ++index) {
    output[index] |= isNear[index] & isPrinted[index];
  }
  std::vector<std::vector<Cell>> groups = findComponents(std::move(reach));
  for (std::vector<Cell>& group : groups) {
    std::erase_if(group, [&](Cell cell) { return marks.at(cell) == 0; });
  }
  std::erase_if(groups,
                [](const std::vector<Cell>& group) { return getCount(group) < kMinMarkCount; });
  return groups;
}

bool isThick(const ByteGrid& marks, Cell cell) {
  return std::ranges::all_of(kNeighborSteps, [&](Cell step) {
    return marks.getOrDefault({cell.x + 2 * step.x, cell.y + 2 * step.y}) != 0;
  });
}

// Replaces each oversized group by its thick parts, which frees the holes that it touches.
std::vector<std::vector<Cell>> splitLargeGroups(std::vector<std::vector<Cell>> groups,
                                                const Sheet& sheet, const Evidence& evidence) {
  const RingModel& model = sheet.model;
  const auto isLarge = [&](const std::vector<Cell>& group) {
    return static_cast<float>(measureExtent(group)) > kMaxGroupSideRadii * model.getOuterRadius();
  };
  const auto isInRings = [&](Cell cell) {
    return model.rings.back().shape.getSignedDistance(cell.getCenter() - sheet.center) < 0;
  };
  if (sheet.targetType == TargetType::bullseye) {
    std::erase_if(groups, [&](const std::vector<Cell>& group) {
      return static_cast<float>(measureExtent(group)) >
                 kMaxMarginGroupSideRadii * model.getOuterRadius() &&
             std::ranges::none_of(group, isInRings);
    });
  }
  ByteGrid thickParts;
  for (const std::vector<Cell>& group : groups) {
    if (!isLarge(group)) continue;
    if (thickParts.width == 0) thickParts = {evidence.marks.width, evidence.marks.height};
    for (const Cell cell : group) thickParts.at(cell) = isThick(evidence.marks, cell);
  }
  if (std::erase_if(groups, isLarge) == 0) return groups;

  thickParts = dilateSquare(thickParts, kThickPartReachPx);
  std::ranges::transform(thickParts.values, evidence.marks.values, thickParts.values.begin(),
                         std::bit_and{});
  for (std::vector<Cell>& group : groupMarks(thickParts, evidence.printed)) {
    if (!isLarge(group) || isInRings(Cell::fromPoint(getCentroid(group))))
      groups.push_back(std::move(group));
  }
  return groups;
}

// Closing also fills the notches between tears, so a blob that is solid without it stays open.
Blob createBlob(const Patch& closed, const ByteGrid& unclosed, const ByteGrid& printed,
                int maxGapArea) {
  Blob blob;
  blob.origin = closed.corner.getCenter() - Vec2{0.5F, 0.5F};
  blob.hidden = cropMask(printed, closed);
  blob.mask = closed.mask;
  measureBlob(blob);

  Blob open = blob;
  open.mask = fillEnclosedGaps(unclosed, maxGapArea);
  std::ranges::transform(open.mask.values, closed.mask.values, open.mask.values.begin(),
                         std::bit_and{});
  measureBlob(open);
  const bool isSolid = open.core.radius > kMinSolidShare * blob.core.radius &&
                       open.areaPx > kMinSolidShare * blob.areaPx;
  return isSolid ? open : blob;
}

void appendBlobs(const std::vector<Cell>& marks, const ByteGrid& printed, int maxGapArea,
                 std::vector<Blob>& blobs) {
  Patch group = createPatch(marks, kPrintBridgeRadiusPx + 1);
  const ByteGrid lines = cropMask(printed, group);
  visitMarkedCells(closeMask(group.mask, kPrintBridgeRadiusPx),
                   [&](Cell cell) { group.mask.at(cell) |= lines.at(cell); });

  for (const std::vector<Cell>& part :
       findComponents(fillEnclosedGaps(closeMask(group.mask, kClosingRadiusPx), maxGapArea))) {
    if (getCount(part) < kMinBlobAreaPx) continue;
    Patch closed = createPatch(part, 2);
    const ByteGrid unclosed = cropMask(group.mask, closed);
    closed.corner = closed.corner + group.corner;
    Blob blob = createBlob(closed, unclosed, printed, maxGapArea);
    if (blob.core.radius >= kMinCoreRadiusPx) blobs.push_back(std::move(blob));
  }
}

}  // namespace

void measureBlob(Blob& blob) {
  blob.depths = computeDepths(blob.mask);
  blob.core = {};
  blob.areaPx = 0;
  visitMarkedCells(blob.mask, [&](Cell cell) {
    blob.areaPx += 1;
    const float depth = blob.depths.at(cell);
    if (depth > blob.core.radius) blob.core = {blob.origin + cell.getCenter(), depth};
  });
}

float Blob::castRay(Vec2 start, Vec2 direction, float maxLength) const {
  // The outline is no nearer than the start's depth.
  const float depth = depths.getOrDefault(Cell::fromPoint(start - origin));
  float length =
      kRayStepPx *
      static_cast<float>(std::max(
          static_cast<int>((std::min(depth, maxLength) - kDepthMarginPx) / kRayStepPx), 1));
  while (length < maxLength && contains(start + direction * length)) length += kRayStepPx;
  return length - kRayStepPx / 2;
}

std::vector<Blob> findBlobs(const Sheet& sheet, const Evidence& evidence) {
  const Disc maxGap{{}, kMaxGapRadiusRadii * sheet.model.getOuterRadius()};
  std::vector<Blob> blobs;
  for (const std::vector<Cell>& group :
       splitLargeGroups(groupMarks(evidence.marks, evidence.printed), sheet, evidence)) {
    appendBlobs(group, evidence.printed, static_cast<int>(maxGap.getArea()), blobs);
  }
  return blobs;
}

}  // namespace rangeseal
