#include "native_image_resizer.h"

#include <cstddef>
#include <cstdint>
#include <utility>

#include "../decoders/image_codec.h"
#include "worker_thread.h"

namespace rangeseal {
namespace {

constexpr std::size_t kAlphaIndex = 3;
constexpr std::size_t kBytesPerPixel = 4;

// JPEG has no alpha, so a transparent pixel would otherwise turn black.
void flattenOnWhite(DecodedImage& image) {
  for (std::size_t offset = 0; offset < image.pixels.size(); offset += kBytesPerPixel) {
    std::uint8_t* pixel = &image.pixels[offset];
    const int transparency = UINT8_MAX - pixel[kAlphaIndex];
    for (std::size_t index = 0; index < kBytesPerPixel; ++index) {
      pixel[index] = static_cast<std::uint8_t>(pixel[index] + transparency);
    }
  }
}

}  // namespace
}  // namespace rangeseal

namespace facebook::react {

NativeImageResizer::NativeImageResizer(std::shared_ptr<CallInvoker> jsInvoker)
    : NativeImageResizerCxxSpec(std::move(jsInvoker)) {}

AsyncPromise<> NativeImageResizer::resizeImage(jsi::Runtime& runtime, std::string sourcePath,
                                               std::string outputPath, int maxSidePx) {
  AsyncPromise<> promise(runtime, jsInvoker_);
  rangeseal::runOnWorkerThread(promise, [sourcePath, outputPath, maxSidePx] {
    rangeseal::DecodedImage image = rangeseal::decodeImage(sourcePath, maxSidePx);
    rangeseal::flattenOnWhite(image);
    rangeseal::writeJpeg(image, outputPath);
  });
  return promise;
}

}  // namespace facebook::react
