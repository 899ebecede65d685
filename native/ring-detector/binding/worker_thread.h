#pragma once

#include <react/bridging/Bridging.h>

#include <exception>
#include <mutex>
#include <thread>
#include <type_traits>
#include <utility>

namespace rangeseal {

// Lets one job run at a time, so that at most one decoded photo is in memory.
inline std::mutex workerMutex;

// Runs `job` off the JavaScript thread and settles `promise` with its result or its exception.
template <typename Promise, typename Job>
void runOnWorkerThread(Promise promise, Job job) {
  std::thread([promise = std::move(promise), job = std::move(job)]() mutable {
    const std::scoped_lock lock(workerMutex);
    try {
      if constexpr (std::is_void_v<std::invoke_result_t<Job>>) {
        job();
        promise.resolve();
      } else {
        promise.resolve(job());
      }
    } catch (const std::exception& error) {
      promise.reject(facebook::react::Error(error.what()));
    }
  }).detach();
}

}  // namespace rangeseal
