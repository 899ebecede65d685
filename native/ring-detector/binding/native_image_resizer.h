#pragma once

#include <AppSpecsJSI.h>

#include <memory>
#include <string>

namespace facebook::react {

class NativeImageResizer : public NativeImageResizerCxxSpec<NativeImageResizer> {
 public:
  explicit NativeImageResizer(std::shared_ptr<CallInvoker> jsInvoker);

  AsyncPromise<> resizeImage(jsi::Runtime& runtime, std::string sourcePath, std::string outputPath,
                             int maxSidePx);
};

}  // namespace facebook::react
