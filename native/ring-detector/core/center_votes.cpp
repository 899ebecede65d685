#include "center_votes.h"

#include "grid.h"
#include "statistics.h"

namespace rangeseal {
namespace {

constexpr int kDirectionBinCount = 120;
constexpr int kMaxArcsPerBin = 48;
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
constexpr float kMinCellVoteCount = 2;
constexpr float kSuppressionRadiusPx = 32;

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
        Tally& tally = tallies.at(Cell::fromPoint((arc.position + toMidpoint) * (1 / kCellSizePx)));
        tally.voteCount += 1;
        tally.reachSumPx += reachPx;
      }
    }
  }
  return tallies;
}

struct Peak {
  Vec2 position;
  Tally tally;
};

// Returns the cells that have votes, each with the sum of its neighborhood.
std::vector<Peak> listPeaks(const Grid<Tally>& tallies) {
  std::vector<Peak> peaks;
  for (int y = 1; y + 1 < tallies.height; ++y) {
    for (int x = 1; x + 1 < tallies.width; ++x) {
      const Cell cell{x, y};
      Tally sum = tallies.at(cell);
      if (sum.voteCount < kMinCellVoteCount) continue;
      for (const Cell step : kNeighborSteps) {
        sum.voteCount += tallies.at(cell + step).voteCount;
        sum.reachSumPx += tallies.at(cell + step).reachSumPx;
      }
      if (sum.voteCount >= kMinVoteCount) peaks.push_back({cell.getCenter() * kCellSizePx, sum});
    }
  }
  return peaks;
}

}  // namespace

std::vector<CenterCandidate> findCenterCandidates(const EdgeMap& edges) {
  std::vector<Peak> peaks = listPeaks(collectVotes(edges));
  std::vector<CenterCandidate> candidates;
  while (!peaks.empty() && getCount(candidates) < kMaxCandidateCount) {
    const Peak best =
        std::ranges::max(peaks, {}, [](const Peak& peak) { return peak.tally.voteCount; });
    candidates.push_back({best.position, best.tally.reachSumPx / best.tally.voteCount});
    std::erase_if(peaks, [&](const Peak& peak) {
      return peak.tally.voteCount < kMinVoteShareOfBest * best.tally.voteCount ||
             getDistance(peak.position, best.position) < kSuppressionRadiusPx;
    });
  }
  return candidates;
}

}  // namespace rangeseal
