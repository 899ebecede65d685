#include "rims.h"

#include "morphology.h"

namespace rangeseal {
namespace {

constexpr float kRimHalfWidthPx = 1;
// Circles inside and outside the rim must be clear; these are multiples of its radius.
constexpr float kInnerRadius = 0.35F;
constexpr float kOuterRadius = 1.3F;
constexpr float kOuterMarginPx = 1.5F;
constexpr float kMinSeparation = 0.85F;
// These are shares of the circumference.
constexpr float kMinVoteShare = 0.2F;
constexpr float kMaxHiddenShare = 0.45F;
constexpr float kRejectedShare = 0.35F;
constexpr float kCertainShare = 0.8F;

// Counts for each pixel the directions in which a faint mark lies at `radiusPx`.
ByteGrid countVotes(const ByteGrid& faintMarks, float radiusPx) {
  std::vector<Cell> steps;
  for (const Vec2 direction : getRayDirections())
    steps.push_back(Cell::fromPoint(direction * radiusPx + Vec2{0.5F, 0.5F}));
  ByteGrid votes(faintMarks.width, faintMarks.height);
  visitMarkedCells(faintMarks, [&](Cell cell) {
    for (const Cell step : steps) {
      if (votes.contains(cell + step)) ++votes.at(cell + step);
    }
  });
  return votes;
}

// `claimed` marks belong to a rim that is already found, and say nothing about this one.
float rateRim(const Evidence& evidence, const ByteGrid& faintMarks, const ByteGrid& claimed,
              Vec2 center, float radiusPx) {
  float rimCount = 0;
  float hiddenCount = 0;
  float strayCount = 0;
  for (const Vec2 direction : getRayDirections()) {
    const auto isSet = [&](const ByteGrid& mask, float distance) {
      return mask.getOrDefault(Cell::fromPoint(center + direction * distance)) != 0;
    };
    const auto isStray = [&](float distance) {
      return isSet(faintMarks, distance) && !isSet(claimed, distance);
    };
    if (isSet(claimed, radiusPx)) {
      hiddenCount += 1;
    } else if (isSet(faintMarks, radiusPx) || isSet(faintMarks, radiusPx - kRimHalfWidthPx) ||
               isSet(faintMarks, radiusPx + kRimHalfWidthPx)) {
      rimCount += 1;
    } else {
      hiddenCount += isSet(evidence.printed, radiusPx);
    }
    strayCount += isStray(kOuterRadius * radiusPx + kOuterMarginPx) +
                  0.5F * isSet(evidence.marks, kInnerRadius * radiusPx);
  }
  const float share =
      (rimCount - strayCount) / (kRayCount - std::min(hiddenCount, kMaxHiddenShare * kRayCount));
  return (share - kRejectedShare) / (kCertainShare - kRejectedShare);
}

}  // namespace

std::vector<Rim> findRims(const Evidence& evidence, float radiusPx) {
  const float middlePx = radiusPx - kRimHalfWidthPx;
  ByteGrid faintMarks = evidence.strengths;
  for (std::uint8_t& strength : faintMarks.values) strength = strength != 0;
  const ByteGrid votes = countVotes(faintMarks, middlePx);
  ByteGrid peaks = dilateSquare(votes, 1);
  std::ranges::transform(
      votes.values, peaks.values, peaks.values.begin(), [](std::uint8_t count, std::uint8_t peak) {
        return (count == peak) & (count > static_cast<std::uint8_t>(kMinVoteShare * kRayCount));
      });

  ByteGrid claimed(votes.width, votes.height);
  std::vector<Rim> candidates;
  visitMarkedCells(peaks, [&](Cell cell) {
    const float rating = rateRim(evidence, faintMarks, claimed, cell.getCenter(), middlePx);
    if (rating > -kRejectedShare) candidates.push_back({cell.getCenter(), rating});
  });
  std::ranges::stable_sort(candidates, std::greater{}, &Rim::confidence);

  std::vector<Rim> rims;
  for (const Rim& candidate : candidates) {
    const auto isSame = [&](const Rim& rim) {
      return getDistance(rim.center, candidate.center) < kMinSeparation * radiusPx;
    };
    if (std::ranges::any_of(rims, isSame)) continue;
    const float rating = rateRim(evidence, faintMarks, claimed, candidate.center, middlePx);
    if (rating < kRejectedShare) continue;
    rims.push_back({candidate.center, std::min(rating, 1.0F)});
    visitDisc(claimed, candidate.center, radiusPx + kRimHalfWidthPx,
              [&](Cell cell) { claimed.at(cell) = 1; });
  }
  return rims;
}

}  // namespace rangeseal
