#include "profile_seeds.h"

#include "classification.h"

namespace rangeseal {
namespace {

// These are multiples of the hole's radius.
constexpr float kStride = 0.35F;
constexpr float kMaxProbeRadius = 1.1F;
constexpr int kMinStridePx = 2;
constexpr int kProbeCountPerRadius = 4;
// The probes of each radius are turned by this many rays from those of the previous one.
constexpr int kProbeTurnRayCount = 3;
// Between the gain of a shaded hole and that of a typical one.
constexpr float kProbeGain = 0.8F;
// A share of the advantage that the profile itself has over unshot paper.
constexpr float kMinAdvantageShare = 0.1F;
// A share of the outer ring's half-width. Further out stand text, staples and the sheet's edge.
constexpr float kMaxOutsideRadii = 0.15F;
constexpr std::size_t kMaxSeedCount = 300;

struct Probe {
  Cell step;
  ProfileLevel level;
};

std::vector<Probe> listProbes(const HoleProfile& profile) {
  std::vector<Probe> probes;
  for (int index = 0; kProfileRadii[index] < kMaxProbeRadius; ++index) {
    for (int ray = 0; ray < kRayCount; ray += kRayCount / kProbeCountPerRadius) {
      const Vec2 direction = getRayDirections()[(ray + index * kProbeTurnRayCount) % kRayCount];
      const Vec2 offset = direction * (kProfileRadii[index] * profile.radiusPx);
      probes.push_back({Cell::fromPoint(offset + Vec2{0.5F, 0.5F}), profile.levels[index]});
    }
  }
  return probes;
}

// Returns the profile's advantage over unshot paper at every `stride`-th pixel.
Grid<float> measureAdvantages(const SheetAnalysis& analysis, const std::vector<Probe>& probes,
                              int stride, int marginPx) {
  const Grid<Pixel>& pixels = analysis.sheet.pixels;
  Grid<float> advantages(pixels.width / stride + 1, pixels.height / stride + 1);
  for (int y = marginPx / stride + 1; y * stride < pixels.height - marginPx; ++y) {
    for (int x = marginPx / stride + 1; x * stride < pixels.width - marginPx; ++x) {
      const Cell cell{x * stride, y * stride};
      if (pixels.at(cell).alpha == 0 ||
          getOutsideRadii(analysis.sheet, cell.getCenter()) > kMaxOutsideRadii)
        continue;
      const Color paperColor =
          analysis.background.colors.at(cell.x / kTileSizePx, cell.y / kTileSizePx);
      float advantage = 0;
      for (const auto& [step, level] : probes) {
        const Color sample = pixels.at(cell + step).getColor() - paperColor;
        advantage += level.measureMisfit(sample, 0) - level.measureMisfit(sample, kProbeGain);
      }
      advantages.at(x, y) = advantage;
    }
  }
  return advantages;
}

}  // namespace

std::vector<Vec2> findProfileSeeds(const SheetAnalysis& analysis, const HoleProfile& profile) {
  const int stride =
      std::max(static_cast<int>(std::lround(kStride * profile.radiusPx)), kMinStridePx);
  const int marginPx = static_cast<int>(kMaxProbeRadius * profile.radiusPx) + 1;
  const std::vector<Probe> probes = listProbes(profile);
  const Grid<float> advantages = measureAdvantages(analysis, probes, stride, marginPx);
  float minAdvantage = 0;
  for (const Probe& probe : probes)
    minAdvantage += kMinAdvantageShare * probe.level.measureMisfit(probe.level.contrast, 0);

  std::vector<Cell> peaks;
  for (int y = 0; y < advantages.height; ++y) {
    for (int x = 0; x < advantages.width; ++x) {
      const Cell cell{x, y};
      const auto isHigher = [&](Cell step) {
        return advantages.getOrDefault(cell + step) > advantages.at(cell);
      };
      if (advantages.at(cell) > minAdvantage && std::ranges::none_of(kNeighborSteps, isHigher))
        peaks.push_back(cell);
    }
  }
  std::ranges::stable_sort(peaks, std::greater{}, [&](Cell cell) { return advantages.at(cell); });
  peaks.resize(std::min(peaks.size(), kMaxSeedCount));
  std::vector<Vec2> seeds;
  for (const Cell peak : peaks) seeds.push_back(Cell{peak.x * stride, peak.y * stride}.getCenter());
  return seeds;
}

}  // namespace rangeseal
