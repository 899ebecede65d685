// Image files, read and written with the platform's own API. Each platform compiles one of the
// implementations in this directory.
#pragma once

#include <cstddef>
#include <cstdint>
#include <string>
#include <vector>

namespace rangeseal {

// Upright, premultiplied 8-bit RGBA pixels in sRGB.
struct DecodedImage {
  std::vector<std::uint8_t> pixels;
  int width = 0;
  int height = 0;
  std::size_t rowStrideBytes = 0;
  // The size of the upright image before it was downsized.
  int sourceWidth = 0;
  int sourceHeight = 0;
};

// Applies the EXIF orientation and downsizes to a long side of at most `maxSidePx`. Throws
// std::runtime_error when the file at `path` is missing or is not an image.
DecodedImage decodeImage(const std::string& path, int maxSidePx);

// Ignores alpha. Throws std::runtime_error when `path` cannot be written.
void writeJpeg(const DecodedImage& image, const std::string& path);

}  // namespace rangeseal
