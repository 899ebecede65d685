cmake_minimum_required(VERSION 3.13)
project(appmodules)

# Defines the `appmodules` library from OnLoad.cpp, the autolinked libraries and codegen's output.
include(${REACT_ANDROID_DIR}/cmake-utils/ReactNative-application.cmake)

set(detector_directory ${CMAKE_CURRENT_SOURCE_DIR}/../../../../../native/ring-detector)

file(GLOB core_sources CONFIGURE_DEPENDS ${detector_directory}/core/*.cpp)
add_library(ring_detector STATIC ${core_sources}
            ${detector_directory}/decoders/image_codec_android.cpp)
set_target_properties(ring_detector PROPERTIES POSITION_INDEPENDENT_CODE ON)
# Without optimization, detection is too slow to use, so debug builds are optimized too.
target_compile_options(ring_detector PRIVATE -std=c++20 -fexceptions -O3)
target_link_libraries(ring_detector jnigraphics)

file(GLOB binding_sources CONFIGURE_DEPENDS ${detector_directory}/binding/*.cpp)
target_sources(${CMAKE_PROJECT_NAME} PRIVATE ${binding_sources})
target_include_directories(${CMAKE_PROJECT_NAME} PRIVATE ${detector_directory}/binding)
target_link_libraries(${CMAKE_PROJECT_NAME} ring_detector)
