#include "hole_profile.h"

#include "blobs.h"

namespace rangeseal {
namespace {

constexpr int kRadiusCount = kProfileRadii.size();
constexpr int kProfileRayCount = kRayCount / 2;
// These are multiples of the hole's radius. No print survives within the opening.
constexpr float kOpeningRadius = 0.8F;
constexpr float kNeighborRadius = 1.15F;
// The background's estimate counts as this many samples of the paper.
constexpr float kBackgroundSampleCount = 2;
constexpr float kDeviationQuantile = 0.7F;
constexpr float kMinDeviationLevels = 1.5F;
// A share of the profile's peak contrast.
constexpr float kMinDeviationShare = 0.1F;
// Shadow and glare scale a hole's contrast within these bounds.
constexpr float kMinGain = 0.55F;
constexpr float kMaxGain = 1.8F;
constexpr float kWeakRayQuantile = 0.2F;

// The color minus the paper's, or nothing where print or another hole covers the sample.
using Ray = std::array<std::optional<Color>, kRadiusCount>;
using Rays = std::array<Ray, kProfileRayCount>;

Color interpolateColor(const Grid<Pixel>& pixels, Vec2 point) {
  const Cell cell = Cell::fromPoint(point - Vec2{0.5F, 0.5F});
  const Vec2 share = point - cell.getCenter();
  const auto interpolateRow = [&](int y) {
    return pixels.getOrDefault({cell.x, y}).getColor() * (1 - share.x) +
           pixels.getOrDefault({cell.x + 1, y}).getColor() * share.x;
  };
  return interpolateRow(cell.y) * (1 - share.y) + interpolateRow(cell.y + 1) * share.y;
}

Color measurePaperColor(const SheetAnalysis& analysis, const Disc& disc) {
  Color sum =
      analysis.background.colors.getOrDefault(Cell::fromPoint(disc.center * (1.0F / kTileSizePx))) *
      kBackgroundSampleCount;
  float count = kBackgroundSampleCount;
  for (const Vec2 direction : getRayDirections()) {
    const Cell cell =
        Cell::fromPoint(disc.center + direction * (kProfileRadii.back() * disc.radius));
    const Pixel pixel = analysis.sheet.pixels.getOrDefault(cell);
    if (pixel.alpha == 0 || analysis.evidence.strengths.at(cell) != 0 ||
        analysis.evidence.printed.at(cell) != 0 || analysis.print.lineIndices.at(cell) != 0)
      continue;
    sum = sum + pixel.getColor();
    count += 1;
  }
  return sum * (1 / count);
}

Rays sampleRays(const SheetAnalysis& analysis, const Disc& disc, std::vector<Vec2> neighbors) {
  std::erase_if(neighbors, [&](Vec2 neighbor) {
    const float distancePx = getDistance(neighbor, disc.center);
    return distancePx == 0 || distancePx > (kProfileRadii.back() + kNeighborRadius) * disc.radius;
  });
  const Color paperColor = measurePaperColor(analysis, disc);
  // An opening shows the same backing in every zone, so it is compared with the figure's ink.
  const std::vector<Zone>& zones = analysis.print.zones;
  const int zoneIndex = analysis.print.zoneIndices.getOrDefault(Cell::fromPoint(disc.center));
  const Color inkColor =
      zoneIndex == 0
          ? paperColor
          : zones[0].color * (paperColor.getLuma() / (zones[zoneIndex].color.getLuma() + 1));
  Rays rays;
  for (int ray = 0; ray < kProfileRayCount; ++ray) {
    const Vec2 direction = getRayDirections()[ray * kRayCount / kProfileRayCount];
    for (int index = 0; index < kRadiusCount; ++index) {
      const Vec2 point = disc.center + direction * (kProfileRadii[index] * disc.radius);
      if (kProfileRadii[index] > kOpeningRadius &&
          (analysis.evidence.printed.getOrDefault(Cell::fromPoint(point)) != 0 ||
           isNearAny(neighbors, point, kNeighborRadius * disc.radius)))
        continue;
      rays[ray][index] = interpolateColor(analysis.sheet.pixels, point) -
                         (kProfileRadii[index] < 1 ? inkColor : paperColor);
    }
  }
  return rays;
}

// Returns the least-squares multiple of the profile along each ray.
std::vector<float> measureGains(const HoleProfile& profile, const Rays& rays) {
  std::vector<float> gains;
  for (const Ray& ray : rays) {
    float product = 0;
    float norm = 0;
    for (int index = 0; index < kRadiusCount; ++index) {
      if (!ray[index]) continue;
      const auto& [contrast, weight] = profile.levels[index];
      product += weight * contrast.dot(*ray[index]);
      norm += weight * contrast.dot(contrast);
    }
    gains.push_back(norm > 0 ? product / norm : 0);
  }
  return gains;
}

// Returns the visible samples at `kProfileRadii[index]`.
std::vector<Color> listSamples(const Rays& rays, int index) {
  std::vector<Color> samples;
  for (const Ray& ray : rays) {
    if (ray[index]) samples.push_back(*ray[index]);
  }
  return samples;
}

void learnWeights(const std::vector<Rays>& holes, HoleProfile& profile) {
  std::array<std::vector<float>, kRadiusCount> residuals;
  for (const Rays& rays : holes) {
    const float gain = std::clamp(getMedian(measureGains(profile, rays)), kMinGain, kMaxGain);
    for (int index = 0; index < kRadiusCount; ++index) {
      for (const Color sample : listSamples(rays, index))
        residuals[index].push_back((sample - profile.levels[index].contrast * gain).getMagnitude());
    }
  }
  float peakLevels = 0;
  for (const ProfileLevel& level : profile.levels)
    peakLevels = std::max(peakLevels, level.contrast.getMagnitude());
  const float minDeviation = kMinDeviationLevels + kMinDeviationShare * peakLevels;
  for (int index = 0; index < kRadiusCount; ++index) {
    const float deviation = getQuantile(residuals[index], kDeviationQuantile);
    profile.levels[index].weight = 1 / (deviation * deviation + minDeviation * minDeviation);
  }
}

float measurePrintedShare(const ByteGrid& printed, const Disc& opening) {
  float printedCount = 0;
  visitDisc(printed, opening.center, opening.radius,
            [&](Cell cell) { printedCount += printed.at(cell); });
  return printedCount / opening.getArea();
}

}  // namespace

HoleProfile learnProfile(const SheetAnalysis& analysis, const std::vector<Vec2>& centers,
                         float radiusPx) {
  std::vector<Rays> holes;
  for (const Vec2 center : centers)
    holes.push_back(sampleRays(analysis, {center, radiusPx}, centers));
  HoleProfile profile{radiusPx};
  for (int index = 0; index < kRadiusCount; ++index) {
    std::vector<Color> samples;
    for (const Rays& rays : holes)
      std::ranges::copy(listSamples(rays, index), std::back_inserter(samples));
    profile.levels[index].contrast = getMedianColor(samples);
  }
  learnWeights(holes, profile);
  return profile;
}

ProfileFit fitProfile(const SheetAnalysis& analysis, const HoleProfile& profile, Vec2 center,
                      const std::vector<Vec2>& neighbors) {
  const Rays rays = sampleRays(analysis, {center, profile.radiusPx}, neighbors);
  const std::vector<float> gains = measureGains(profile, rays);
  ProfileFit fit{getMedian(gains), getQuantile(gains, kWeakRayQuantile)};
  const float gain = std::clamp(fit.gain, kMinGain, kMaxGain);
  float sampleCount = 0;
  float openingCount = 0;
  for (const Ray& ray : rays) {
    for (int index = 0; index < kRadiusCount; ++index) {
      if (!ray[index]) continue;
      const float misfit = profile.levels[index].measureMisfit(*ray[index], gain);
      fit.misfit += misfit;
      fit.advantage += profile.levels[index].measureMisfit(*ray[index], 0) - misfit;
      sampleCount += 1;
      if (kProfileRadii[index] > kOpeningRadius) continue;
      fit.openingMisfit += misfit;
      openingCount += 1;
    }
  }
  fit.misfit /= sampleCount;
  fit.advantage /= sampleCount;
  fit.openingMisfit /= openingCount;
  fit.printedShare =
      measurePrintedShare(analysis.evidence.printed, {center, kOpeningRadius * profile.radiusPx});
  return fit;
}

}  // namespace rangeseal
