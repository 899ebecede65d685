# Host build of the detector's core, CLI and tests. The phone apps compile core/ themselves.
cmake_minimum_required(VERSION 3.20)
project(ring_detector LANGUAGES CXX)

option(RING_DETECTOR_TESTS "Build the unit tests, with AddressSanitizer and UBSan" OFF)

set(CMAKE_CXX_STANDARD 20)
set(CMAKE_CXX_STANDARD_REQUIRED ON)
# -fno-math-errno is the default of the phones' compilers; it lets loops with sqrt vectorize.
add_compile_options(-Wall -Wextra -Wshadow -fno-math-errno -fno-trapping-math)

if(RING_DETECTOR_TESTS)
  add_compile_options(-O1 -g -fsanitize=address,undefined,float-cast-overflow
                      -fno-sanitize-recover=all)
  add_compile_definitions(_GLIBCXX_ASSERTIONS)
  add_link_options(-fsanitize=address,undefined)
endif()

file(GLOB core_sources CONFIGURE_DEPENDS core/*.cpp)
add_library(ring_detector_core STATIC ${core_sources})
target_include_directories(ring_detector_core PUBLIC core)

if(RING_DETECTOR_TESTS)
  find_package(GTest REQUIRED)
  include(GoogleTest)
  enable_testing()
  file(GLOB test_sources CONFIGURE_DEPENDS tests/*.cpp)
  add_executable(ring-detector-tests ${test_sources})
  target_link_libraries(ring-detector-tests ring_detector_core GTest::gtest_main)
  gtest_discover_tests(ring-detector-tests DISCOVERY_MODE PRE_TEST)
else()
  add_executable(ring-detector cli/main.cpp cli/detection_json.cpp)
  target_link_libraries(ring-detector ring_detector_core)
endif()
