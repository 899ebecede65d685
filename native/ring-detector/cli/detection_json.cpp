#include "detection_json.h"

#include <sstream>

namespace rangeseal {
namespace {

constexpr int kSignificantDigitCount = 8;

std::ostream& operator<<(std::ostream& stream, const DetectedHole& hit) {
  return stream << "{\"x\":" << hit.x << ",\"y\":" << hit.y << ",\"radius\":" << hit.radius
                << ",\"confidence\":" << hit.confidence
                << ",\"ringIndex\":" << (hit.ringIndex ? std::to_string(*hit.ringIndex) : "null")
                << ",\"isOnFigure\":" << hit.isOnFigure << '}';
}

template <typename Item>
std::ostream& operator<<(std::ostream& stream, const std::vector<Item>& items) {
  stream << '[';
  for (const Item& item : items) stream << (&item == items.data() ? "" : ",") << item;
  return stream << ']';
}

std::ostream& operator<<(std::ostream& stream, const Rings& rings) {
  const RingTransform& transform = rings.transform;
  return stream << "{\"shape\":\"" << (rings.shape == RingShape::circle ? "circle" : "stadium")
                << "\",\"cx\":" << rings.cx << ",\"cy\":" << rings.cy
                << ",\"radii\":" << rings.radii << ",\"halfHeights\":" << rings.halfHeights
                << ",\"transform\":{\"xx\":" << transform.xx << ",\"xy\":" << transform.xy
                << ",\"yx\":" << transform.yx << ",\"yy\":" << transform.yy
                << ",\"wx\":" << transform.wx << ",\"wy\":" << transform.wy << "}}";
}

}  // namespace

std::string formatJson(const Detection& detection) {
  std::ostringstream stream;
  stream.precision(kSignificantDigitCount);
  stream << std::boolalpha << "{\"rings\":" << detection.rings
         << ",\"isRingOrderCertain\":" << detection.isRingOrderCertain
         << ",\"hits\":" << detection.hits << '}';
  return stream.str();
}

}  // namespace rangeseal
