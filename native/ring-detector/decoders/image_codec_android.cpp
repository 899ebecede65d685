#include <android/bitmap.h>
#include <android/data_space.h>
#include <android/imagedecoder.h>

#include <algorithm>
#include <cmath>
#include <cstdio>
#include <memory>
#include <stdexcept>

#include "image_codec.h"

namespace rangeseal {
namespace {

constexpr int kJpegQuality = 75;

struct FileCloser {
  void operator()(std::FILE* file) const { std::fclose(file); }
};

struct DecoderDeleter {
  void operator()(AImageDecoder* decoder) const { AImageDecoder_delete(decoder); }
};

std::unique_ptr<std::FILE, FileCloser> openFile(const std::string& path, const char* mode) {
  std::unique_ptr<std::FILE, FileCloser> file(std::fopen(path.c_str(), mode));
  if (!file) throw std::runtime_error("Cannot open " + path + " with mode " + mode + ".");
  return file;
}

void checkDecoderResult(int result, const std::string& path) {
  if (result != ANDROID_IMAGE_DECODER_SUCCESS) {
    throw std::runtime_error("AImageDecoder returned " + std::to_string(result) + " for " + path +
                             ".");
  }
}

int scaleSide(int sidePx, double scale) {
  return std::max(1, static_cast<int>(std::lround(sidePx * scale)));
}

bool writeToFile(void* file, const void* data, std::size_t size) {
  return std::fwrite(data, 1, size, static_cast<std::FILE*>(file)) == size;
}

}  // namespace

DecodedImage decodeImage(const std::string& path, int maxSidePx) {
  // The decoder reads from the descriptor until it is deleted, so `file` is declared first.
  const auto file = openFile(path, "rb");
  AImageDecoder* createdDecoder = nullptr;
  checkDecoderResult(AImageDecoder_createFromFd(fileno(file.get()), &createdDecoder), path);
  const std::unique_ptr<AImageDecoder, DecoderDeleter> decoder(createdDecoder);

  // AImageDecoder applies the EXIF orientation to the header's size and to the pixels.
  const AImageDecoderHeaderInfo* header = AImageDecoder_getHeaderInfo(decoder.get());
  DecodedImage image;
  image.sourceWidth = AImageDecoderHeaderInfo_getWidth(header);
  image.sourceHeight = AImageDecoderHeaderInfo_getHeight(header);
  const double longSidePx = std::max(image.sourceWidth, image.sourceHeight);
  const double scale = std::min(1.0, maxSidePx / longSidePx);
  image.width = scaleSide(image.sourceWidth, scale);
  image.height = scaleSide(image.sourceHeight, scale);

  checkDecoderResult(
      AImageDecoder_setAndroidBitmapFormat(decoder.get(), ANDROID_BITMAP_FORMAT_RGBA_8888), path);
  checkDecoderResult(AImageDecoder_setDataSpace(decoder.get(), ADATASPACE_SRGB), path);
  checkDecoderResult(AImageDecoder_setTargetSize(decoder.get(), image.width, image.height), path);

  image.rowStrideBytes = AImageDecoder_getMinimumStride(decoder.get());
  image.pixels.resize(image.rowStrideBytes * static_cast<std::size_t>(image.height));
  checkDecoderResult(AImageDecoder_decodeImage(decoder.get(), image.pixels.data(),
                                               image.rowStrideBytes, image.pixels.size()),
                     path);
  return image;
}

void writeJpeg(const DecodedImage& image, const std::string& path) {
  const AndroidBitmapInfo info = {
      .width = static_cast<std::uint32_t>(image.width),
      .height = static_cast<std::uint32_t>(image.height),
      .stride = static_cast<std::uint32_t>(image.rowStrideBytes),
      .format = ANDROID_BITMAP_FORMAT_RGBA_8888,
      .flags = ANDROID_BITMAP_FLAGS_ALPHA_OPAQUE,
  };
  const auto file = openFile(path, "wb");
  const int result = AndroidBitmap_compress(&info, ADATASPACE_SRGB, image.pixels.data(),
                                            ANDROID_BITMAP_COMPRESS_FORMAT_JPEG, kJpegQuality,
                                            file.get(), writeToFile);
  if (result != ANDROID_BITMAP_RESULT_SUCCESS || std::fflush(file.get()) != 0) {
    throw std::runtime_error("Cannot write a JPEG to " + path + ".");
  }
}

}  // namespace rangeseal
