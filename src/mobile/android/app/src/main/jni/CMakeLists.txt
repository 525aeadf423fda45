# Adds the audio TurboModules to libappmodules.so. A .cpp file in this directory would replace
# React Native's default OnLoad.cpp, so the sources are in cpp/.
cmake_minimum_required(VERSION 3.22)
project(appmodules)

include(${REACT_ANDROID_DIR}/cmake-utils/ReactNative-application.cmake)

get_filename_component(BELTER_CPP_DIR ../../../../../cpp ABSOLUTE)
get_filename_component(NODE_MODULES_DIR ${REACT_ANDROID_DIR}/../.. ABSOLUTE)
set(BELTER_GENERATED_DIR ${BELTER_CPP_DIR}/build/generated)
add_subdirectory(${BELTER_CPP_DIR} belter)

# react-native-audio-api publishes no prefab package. audio.gradle builds it first and sets this
# directory. Linking by name, and not as imported targets, keeps Gradle from packaging them twice.
target_link_directories(belter_engine PUBLIC ${AUDIO_API_LIBRARY_DIR}/${ANDROID_ABI})
target_link_libraries(belter_engine PUBLIC
  -lreact-native-audio-api -lavformat -lavcodec -lswresample -lavutil
  common_flags fbjni jsi reactnative)

target_include_directories(belter_modules PRIVATE
  ${BUILD_DIR}/generated/source/codegen/jni/react/renderer/components/BelterSpecs)
target_compile_reactnative_options(belter_modules PRIVATE)

target_sources(appmodules PRIVATE
  ${BELTER_CPP_DIR}/platform/android/JniEntryPoints.cpp
  ${BELTER_CPP_DIR}/platform/android/MediaCodecEncoder.cpp)
target_link_libraries(appmodules belter_modules belter_engine belter_dsp_module mediandk)
