#include "ring_order.h"

#include <span>

#include "statistics.h"
#include "target_layouts.h"

namespace rangeseal {
namespace {

// Relative differences in half-width. Published B-27 dimensions vary; the B-8 is exact.
constexpr float kB27Tolerance = 0.09F;
constexpr float kB8Tolerance = 0.035F;
constexpr int kMinB27MatchCount = 3;
constexpr int kMinB8MatchCount = 4;
// A ring that is seen over less of its length takes the layout's proportions.
constexpr float kMinMeasurableCoverage = 0.5F;
constexpr float kMaxLineWidthPx = 10;
constexpr float kMaxLineWidthRadii = 0.032F;
constexpr int kMinSharpRingCount = 2;
// A gap this many times as wide as its neighbors hides a ring.
constexpr float kMissingRingGapRatio = 1.7F;
// An innermost ring whose radius is this many gaps encloses another.
constexpr float kMissingCenterGapRatio = 1.55F;
// An X ring is closer than this share of a gap to the next ring.
constexpr float kInnerTenGapRatio = 0.7F;

struct LayoutMatch {
  std::vector<Ring> rings;
  int matchCount = 0;
  float score = 0;
};

LayoutMatch matchLayoutAtScale(const std::vector<Ring>& fittedRings,
                               std::span<const Stadium> layout, float scale, float tolerance) {
  LayoutMatch match;
  for (const Stadium& nominal : layout) {
    const Stadium expected = nominal * scale;
    const auto getError = [&](const Ring& ring) {
      return std::abs(ring.shape.halfWidth / expected.halfWidth - 1) / tolerance;
    };
    const Ring& nearest = *std::ranges::min_element(fittedRings, {}, getError);
    if (getError(nearest) >= 1) {
      match.rings.push_back({expected});
      continue;
    }
    match.rings.push_back(nearest);
    if (nearest.coverage < kMinMeasurableCoverage) {
      match.rings.back().shape = nominal * (nearest.shape.halfWidth / nominal.halfWidth);
    }
    match.matchCount += 1;
    match.score += std::min(nearest.coverage, 1.0F) * (2 - getError(nearest));
  }
  return match;
}

LayoutMatch matchLayout(const std::vector<Ring>& fittedRings, std::span<const Stadium> layout,
                        float tolerance) {
  LayoutMatch best;
  for (const Ring& ring : fittedRings) {
    for (const Stadium& nominal : layout) {
      const float scale = ring.shape.halfWidth / nominal.halfWidth;
      const LayoutMatch match = matchLayoutAtScale(fittedRings, layout, scale, tolerance);
      if (match.score > best.score) best = match;
    }
  }
  return best;
}

float getGap(const std::vector<Ring>& rings, int index) {
  return rings[index + 1].shape.halfWidth - rings[index].shape.halfWidth;
}

Ring createSimilarRing(const Ring& ring, float halfWidth) {
  return {ring.shape * (halfWidth / ring.shape.halfWidth)};
}

RingOrder completeBySpacing(std::vector<Ring> rings) {
  for (int index = 1; index + 2 < getCount(rings); ++index) {
    const float gap = getGap(rings, index);
    if (gap > kMissingRingGapRatio * std::max(getGap(rings, index - 1), getGap(rings, index + 1))) {
      const Ring missing = createSimilarRing(rings[index], rings[index].shape.halfWidth + gap / 2);
      rings.insert(rings.begin() + index + 1, missing);
    }
  }
  const float gap = getGap(rings, 0);
  const bool isCenterMissing = rings[0].shape.halfWidth > kMissingCenterGapRatio * gap;
  if (isCenterMissing) {
    rings.insert(rings.begin(), createSimilarRing(rings[0], rings[0].shape.halfWidth - gap));
  }
  return {rings, !isCenterMissing, false};
}

RingOrder completeSilhouette(const std::vector<Ring>& fittedRings) {
  const LayoutMatch match = matchLayout(fittedRings, kB27RingsInches, kB27Tolerance);
  if (match.matchCount < kMinB27MatchCount) return {fittedRings, false, false};
  // Three rings among others can fit the layout by chance.
  const bool isCertain =
      match.matchCount > kMinB27MatchCount || match.matchCount == getCount(fittedRings);
  return {match.rings, isCertain, true};
}

// Blur that widens the lines this much also hides the holes.
bool hasSharpLines(const std::vector<Ring>& rings) {
  const auto isSeen = [](const Ring& ring) { return ring.coverage > 0; };
  const Ring& outerSeen = *std::find_if(rings.rbegin(), rings.rend(), isSeen);
  const float maxWidthPx =
      std::max(kMaxLineWidthPx, kMaxLineWidthRadii * outerSeen.shape.halfWidth);
  return std::ranges::count_if(rings, [=](const Ring& ring) {
           return ring.coverage > kMinMeasurableCoverage && ring.lineWidth < maxWidthPx;
         }) >= kMinSharpRingCount;
}

}  // namespace

std::optional<RingOrder> completeRings(const std::vector<Ring>& fittedRings,
                                       TargetType targetType) {
  if (targetType == TargetType::silhouette) {
    const RingOrder order = completeSilhouette(fittedRings);
    return hasSharpLines(order.rings) ? std::optional(order) : std::nullopt;
  }
  LayoutMatch match = matchLayout(fittedRings, kB8RingsInches, kB8Tolerance);
  if (match.matchCount < std::max(kMinB8MatchCount, getCount(fittedRings))) {
    return completeBySpacing(fittedRings);
  }
  // Repair centers print only the inner rings.
  while (match.rings.back().coverage == 0) match.rings.pop_back();
  return RingOrder{match.rings, true, true};
}

RingOrder selectRings(RingOrder order, TargetType targetType, int ringCount) {
  std::vector<Ring>& rings = order.rings;
  const bool isSilhouette = targetType == TargetType::silhouette;
  if (getCount(rings) > ringCount) {
    // Ring values most often leave out the X ring, and then a bullseye's outer rings.
    const bool hasInnerTen = getGap(rings, 0) < kInnerTenGapRatio * getGap(rings, 1);
    const int innerSkipCount = isSilhouette ? getCount(rings) - ringCount : hasInnerTen ? 1 : 0;
    rings.erase(rings.begin(), rings.begin() + innerSkipCount);
    rings.resize(ringCount);
    order.isCertain = false;
  }
  while (getCount(rings) < ringCount) {
    const int count = getCount(rings);
    const float halfWidth = rings.back().shape.halfWidth;
    const bool isB8Ring =
        order.isStandardLayout && !isSilhouette && count < getCount(kB8RingsInches);
    const float nextHalfWidth =
        isB8Ring ? halfWidth * kB8RingsInches[count].halfWidth / kB8RingsInches[count - 1].halfWidth
                 : halfWidth + getGap(rings, count - 2);
    rings.push_back(createSimilarRing(rings.back(), nextHalfWidth));
    order.isCertain = order.isCertain && isB8Ring && ringCount == getCount(kB8RingsInches);
  }
  return order;
}

}  // namespace rangeseal
