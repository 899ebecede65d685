#include "edges.h"

#include <optional>

#include "gradient.h"
#include "statistics.h"

namespace rangeseal {
namespace {

constexpr int kMaxUnreducedSidePx = 1150;
constexpr int kMinGradientMagnitude = 18;
constexpr int kNoiseMultiple = 3;
constexpr int kNoiseSampleStride = 211;
constexpr int kBorderPx = 2;
constexpr float kMinLinkCosine = 0.9F;
constexpr int kMinChainLength = 10;
constexpr int kChainStride = 3;
constexpr int kNormalHalfWindow = 2;
constexpr int kCurvatureHalfWindow = 12;

// Returns the index of the entry of kNeighborSteps that is closest to `direction`.
int getOctant(Vec2 direction) {
  constexpr float kTangentOfHalfOctant = 0.4142F;
  if (std::abs(direction.y) < kTangentOfHalfOctant * std::abs(direction.x)) {
    return direction.x > 0 ? 0 : 4;
  }
  if (std::abs(direction.x) < kTangentOfHalfOctant * std::abs(direction.y)) {
    return direction.y > 0 ? 2 : 6;
  }
  if (direction.y > 0) return direction.x > 0 ? 1 : 3;
  return direction.x > 0 ? 7 : 5;
}

std::int16_t chooseThreshold(const Grid<std::int16_t>& magnitude) {
  std::vector<int> samples;
  for (std::size_t index = 0; index < magnitude.values.size(); index += kNoiseSampleStride) {
    samples.push_back(magnitude.values[index]);
  }
  return std::max(kMinGradientMagnitude, kNoiseMultiple * getMedian(samples));
}

// Marks the pixels whose magnitude peaks along the axis that is closer to their gradient.
ByteGrid markRidges(const Gradient& gradient) {
  const std::int16_t threshold = chooseThreshold(gradient.magnitude);
  const int width = gradient.luma.width;
  ByteGrid ridges(width, gradient.luma.height);
  for (int y = kBorderPx; y < ridges.height - kBorderPx; ++y) {
    const std::int16_t* row = gradient.magnitude.getRow(y);

    std::uint8_t* __restrict output = ridges.getRow(y);
    for (int x = kBorderPx; x < width - kBorderPx; ++x) {
      const std::int16_t left = row[x - 1];
      const std::int16_t right = row[x + 1];
      const std::int16_t above = row[x - width];
      const std::int16_t below = row[x + width];
      const std::int16_t before = (row[x] & 1) != 0 ? left : above;
      const std::int16_t after = (row[x] & 1) != 0 ? right : below;
      output[x] = (row[x] >= threshold) & (row[x] > before) & (row[x] >= after);
    }
  }
  return ridges;
}

Vec2 getNormal(const Gradient& gradient, Cell cell) {
  return gradient.getVector(cell).getUnit();
}

// Interpolates the magnitude's peak with a parabola.
Vec2 locatePeak(const Gradient& gradient, Cell cell) {
  const int stepX = gradient.magnitude.at(cell) & 1;
  const int stepY = 1 - stepX;
  const float before = gradient.magnitude.at(cell.x - stepX, cell.y - stepY);
  const float after = gradient.magnitude.at(cell.x + stepX, cell.y + stepY);
  const float peak = gradient.magnitude.at(cell);
  const float shift = (after - before) / (2 * (2 * peak - before - after));
  return cell.getCenter() + Vec2{static_cast<float>(stepX), static_cast<float>(stepY)} * shift;
}

struct Link {
  Cell cell;
  Vec2 normal;
};

// Appends the ridge pixels that continue `link` in the direction `sign`, and unmarks them.
void followRidge(const Gradient& gradient, ByteGrid& ridges, Link link, float sign,
                 std::vector<Link>& chain) {
  while (true) {
    const int octant = getOctant(link.normal.getPerpendicular() * sign);
    std::optional<Link> next;
    for (const int turn : {0, 1, 7}) {
      const Cell step = kNeighborSteps[(octant + turn) % 8];
      const Cell cell{link.cell.x + step.x, link.cell.y + step.y};
      if (!ridges.at(cell)) continue;
      const Vec2 normal = getNormal(gradient, cell);
      if (normal.dot(link.normal) < kMinLinkCosine) continue;
      next = Link{cell, normal};
      break;
    }
    if (!next) return;
    link = *next;
    ridges.at(link.cell) = 0;
    chain.push_back(link);
  }
}

void sampleChain(const Gradient& gradient, const std::vector<Link>& chain,
                 std::vector<EdgePoint>& points) {
  const auto getMeanNormal = [&](int center) {
    Vec2 sum;
    for (int index = center - kNormalHalfWindow; index <= center + kNormalHalfWindow; ++index) {
      sum = sum + chain[index].normal;
    }
    return sum.getUnit();
  };
  const int lastIndex = getCount(chain) - 1 - kNormalHalfWindow;
  for (int index = kNormalHalfWindow; index <= lastIndex; index += kChainStride) {
    const int start = std::max(index - kCurvatureHalfWindow, kNormalHalfWindow);
    const int end = std::min(index + kCurvatureHalfWindow, lastIndex);
    const Vec2 chord = chain[end].cell.getCenter() - chain[start].cell.getCenter();
    const float curvature =
        (getMeanNormal(start) - getMeanNormal(end)).dot(chord) / chord.dot(chord);
    points.push_back({locatePeak(gradient, chain[index].cell), getMeanNormal(index), curvature});
  }
}

}  // namespace

EdgeMap findEdges(const ImageView& image) {
  const int reduction = std::max(image.width, image.height) > kMaxUnreducedSidePx ? 2 : 1;
  const Gradient gradient = computeGradient(image, reduction);
  ByteGrid ridges = markRidges(gradient);
  EdgeMap edges{reduction, ridges.width, ridges.height, {}};
  std::vector<Link> chain;
  visitMarkedCells(ridges, [&](Cell cell) {
    const Link seed{cell, getNormal(gradient, cell)};
    ridges.at(cell) = 0;
    chain.assign(1, seed);
    followRidge(gradient, ridges, seed, -1, chain);
    std::reverse(chain.begin(), chain.end());
    followRidge(gradient, ridges, seed, 1, chain);
    if (getCount(chain) >= kMinChainLength) sampleChain(gradient, chain, edges.points);
  });
  return edges;
}

}  // namespace rangeseal
