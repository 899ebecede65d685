// Reads upright RGBA pixels from stdin and prints {"detection", "elapsedMs"} as one JSON line.
//
// Usage: ring-detector width=W height=H photoWidth=W photoHeight=H targetType=silhouette|bullseye
//                      [ringCount=N] [caliberInches=C] [maxHitCount=N]
#include <chrono>
#include <cstdio>
#include <iostream>
#include <map>
#include <stdexcept>
#include <string>

#include "detection_json.h"
#include "detector.h"

namespace {

using Arguments = std::map<std::string, std::string>;

Arguments parseArguments(int count, char** values) {
  Arguments arguments;
  for (int index = 1; index < count; ++index) {
    const std::string argument = values[index];
    const std::size_t separator = argument.find('=');
    if (separator == std::string::npos) {
      throw std::invalid_argument("expected name=value, got " + argument);
    }
    arguments[argument.substr(0, separator)] = argument.substr(separator + 1);
  }
  return arguments;
}

const std::string& getRequired(const Arguments& arguments, const std::string& name) {
  if (!arguments.contains(name)) throw std::invalid_argument(name + " is required");
  return arguments.at(name);
}

int getDimension(const Arguments& arguments, const std::string& name) {
  const int value = std::stoi(getRequired(arguments, name));
  if (value < 1) throw std::invalid_argument(name + " must be positive");
  return value;
}

rangeseal::DetectionOptions parseOptions(const Arguments& arguments) {
  rangeseal::DetectionOptions options;
  const std::string& targetType = getRequired(arguments, "targetType");
  if (targetType == "bullseye") {
    options.targetType = rangeseal::TargetType::bullseye;
  } else if (targetType != "silhouette") {
    throw std::invalid_argument("targetType must be silhouette or bullseye, got " + targetType);
  }
  for (const auto& [name, value] : arguments) {
    if (name == "ringCount") options.ringCount = std::stoi(value);
    if (name == "caliberInches") options.caliberInches = std::stod(value);
    if (name == "maxHitCount") options.maxHitCount = std::stoi(value);
  }
  return options;
}

void runDetector(const Arguments& arguments) {
  const int width = getDimension(arguments, "width");
  const int height = getDimension(arguments, "height");
  const std::size_t rowStrideBytes = static_cast<std::size_t>(width) * 4;
  std::vector<std::uint8_t> pixels(rowStrideBytes * height);
  if (std::fread(pixels.data(), 1, pixels.size(), stdin) != pixels.size()) {
    throw std::invalid_argument("stdin holds fewer than width * height * 4 bytes");
  }
  const rangeseal::ImageView image{pixels.data(), width, height, rowStrideBytes};
  const rangeseal::DetectionOptions options = parseOptions(arguments);

  const auto startTime = std::chrono::steady_clock::now();
  std::optional<rangeseal::Detection> detection = rangeseal::detectRings(image, options);
  if (detection) {
    detection = rangeseal::scaleDetection(*detection, image, getDimension(arguments, "photoWidth"),
                                          getDimension(arguments, "photoHeight"));
  }
  const std::chrono::duration<double, std::milli> elapsed =
      std::chrono::steady_clock::now() - startTime;

  std::cout << "{\"elapsedMs\":" << elapsed.count()
            << ",\"detection\":" << (detection ? rangeseal::formatJson(*detection) : "null")
            << "}\n";
}

}  // namespace

int main(int count, char** values) {
  try {
    runDetector(parseArguments(count, values));
    return 0;
  } catch (const std::exception& error) {
    std::cerr << "ring-detector: " << error.what() << '\n';
    return 1;
  }
}
