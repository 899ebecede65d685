// Converts the detector's types to and from JavaScript values. Codegen generates the templates for
// the structs from src/specs/NativeRingDetector.ts.
#pragma once

#include <AppSpecsJSI.h>

#include <string>

#include "../core/detector.h"

namespace facebook::react {

template <>
struct Bridging<rangeseal::TargetType> {
  static rangeseal::TargetType fromJs(jsi::Runtime& runtime, const jsi::String& value) {
    const std::string name = value.utf8(runtime);
    if (name == "silhouette") return rangeseal::TargetType::silhouette;
    if (name == "bullseye") return rangeseal::TargetType::bullseye;
    throw jsi::JSError(runtime, "Unknown targetType: " + name);
  }
};

template <>
struct Bridging<rangeseal::RingShape> {
  static jsi::String toJs(jsi::Runtime& runtime, rangeseal::RingShape shape) {
    return jsi::String::createFromAscii(
        runtime, shape == rangeseal::RingShape::circle ? "circle" : "stadium");
  }
};

template <>
struct Bridging<rangeseal::DetectionOptions>
    : NativeRingDetectorOptionsBridging<rangeseal::DetectionOptions> {};

template <>
struct Bridging<rangeseal::RingTransform>
    : NativeRingDetectorTransformBridging<rangeseal::RingTransform> {};

template <>
struct Bridging<rangeseal::Rings> : NativeRingDetectorRingsBridging<rangeseal::Rings> {};

template <>
struct Bridging<rangeseal::DetectedHole> : NativeRingDetectorHoleBridging<rangeseal::DetectedHole> {
};

template <>
struct Bridging<rangeseal::Detection> : NativeRingDetectorDetectionBridging<rangeseal::Detection> {
};

}  // namespace facebook::react
