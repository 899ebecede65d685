#include "center_votes.h"

#include "grid.h"
#include "statistics.h"

namespace rangeseal {
namespace {

constexpr int kDirectionBinCount = 120;
constexpr int kMaxArcsPerBin = 60;
constexpr float kMinArcRadiusPx = 10;
constexpr float kMaxArcRadiusPx = 600;
constexpr float kMinFacingCosine = 0.85F;
// Bounds of the distance to the midpoint, over the radius of curvature.
constexpr float kMinReachRatio = 0.6F;
constexpr float kMaxReachRatio = 2;
constexpr float kCellSizePx = 4;
constexpr int kMaxCandidateCount = 5;
constexpr float kMinVoteCount = 12;
constexpr float kMinVoteShareOfBest = 0.15F;
constexpr float kSuppressionRadiusCells = 8;

struct Arc {
  Vec2 position;
  Vec2 inward;
  float radiusPx = 0;
  bool isBrightInside = false;
};

struct Tally {
  float voteCount = 0;
  float reachSumPx = 0;
};

std::vector<std::vector<Arc>> groupArcsByDirection(const EdgeMap& edges) {
  std::vector<std::vector<Arc>> bins(kDirectionBinCount);
  for (const EdgePoint& point : edges.points) {
    const float radiusPx = 1 / std::max(std::abs(point.curvature), 1e-6F);
    if (radiusPx < kMinArcRadiusPx || radiusPx > kMaxArcRadiusPx) continue;
    const bool isBrightInside = point.curvature > 0;
    const Vec2 inward = point.normal * (isBrightInside ? 1.0F : -1.0F);
    bins[getAngleBin(inward.getAngle(), kDirectionBinCount)].push_back(
        {point.position, inward, radiusPx, isBrightInside});
  }
  for (std::vector<Arc>& bin : bins) bin = selectEvenly(bin, kMaxArcsPerBin);
  return bins;
}

bool isFacing(const Arc& arc, Vec2 toMidpoint, float reachPx) {
  return arc.inward.dot(toMidpoint) > kMinFacingCosine * reachPx &&
         reachPx > kMinReachRatio * arc.radiusPx && reachPx < kMaxReachRatio * arc.radiusPx;
}

Grid<Tally> collectVotes(const EdgeMap& edges) {
  const std::vector<std::vector<Arc>> bins = groupArcsByDirection(edges);
  const Cell lastCell =
      Cell::fromPoint(Cell{edges.width, edges.height}.getCenter() * (1 / kCellSizePx));
  Grid<Tally> tallies(lastCell.x + 1, lastCell.y + 1);
  for (int bin = 0; bin < kDirectionBinCount / 2; ++bin) {
    for (const Arc& arc : bins[bin]) {
      for (const Arc& opposite : bins[bin + kDirectionBinCount / 2]) {
        if (arc.isBrightInside != opposite.isBrightInside) continue;
        const Vec2 toMidpoint = (opposite.position - arc.position) * 0.5F;
        const float reachPx = toMidpoint.getLength();
        if (!isFacing(arc, toMidpoint, reachPx) || !isFacing(opposite, toMidpoint * -1, reachPx)) {
          continue;
        }
        // A vote counts in the neighboring cells too, which smooths the tallies.
        visitDisc(tallies, (arc.position + toMidpoint) * (1 / kCellSizePx), 1.5F, [&](Cell cell) {
          tallies.at(cell).voteCount += 1;
          tallies.at(cell).reachSumPx += reachPx;
        });
      }
    }
  }
  return tallies;
}

}  // namespace

std::vector<CenterCandidate> findCenterCandidates(const EdgeMap& edges) {
  Grid<Tally> tallies = collectVotes(edges);
  std::vector<CenterCandidate> candidates;
  float minVoteCount = kMinVoteCount;
  while (getCount(candidates) < kMaxCandidateCount) {
    const auto best = std::ranges::max_element(tallies.values, {}, &Tally::voteCount);
    if (best->voteCount < minVoteCount) break;
    minVoteCount = std::max(minVoteCount, kMinVoteShareOfBest * best->voteCount);
    const int index = static_cast<int>(best - tallies.values.begin());
    const Vec2 peak = Cell{index % tallies.width, index / tallies.width}.getCenter();
    candidates.push_back({peak * kCellSizePx, best->reachSumPx / best->voteCount});
    visitDisc(tallies, peak, kSuppressionRadiusCells, [&](Cell cell) { tallies.at(cell) = {}; });
  }
  return candidates;
}

}  // namespace rangeseal
