# Builds the phone's audio code on Linux, on the patched engine of react-native-audio-api.
# NATIVE_PREFIX holds FFmpeg, opusfile, libvorbis, folly and Boost; see docs/phone-audio.md.
cmake_minimum_required(VERSION 3.22)
project(linux_engine C CXX)
set(CMAKE_CXX_STANDARD 20)

get_filename_component(ROOT_DIR ../.. ABSOLUTE)
set(NODE_MODULES_DIR ${ROOT_DIR}/node_modules)
set(BELTER_GENERATED_DIR ${CMAKE_BINARY_DIR}/generated/dsp)
set(AUDIO_API_DIR ${NODE_MODULES_DIR}/react-native-audio-api/common/cpp/audioapi)
set(REACT_COMMON_DIR ${NODE_MODULES_DIR}/react-native/ReactCommon)

# The app calls none of the library's JavaScript bindings; its recorder refers to one.
file(GLOB_RECURSE AUDIO_API_SOURCES CONFIGURE_DEPENDS ${AUDIO_API_DIR}/*.c ${AUDIO_API_DIR}/*.cpp)
list(FILTER AUDIO_API_SOURCES EXCLUDE REGEX "/audioapi/HostObjects/")
add_library(audio_api STATIC
  ${AUDIO_API_SOURCES}
  ${AUDIO_API_DIR}/HostObjects/sources/AudioBufferHostObject.cpp
  ${REACT_COMMON_DIR}/jsi/jsi/jsi.cpp)
target_compile_options(audio_api PRIVATE -O1 -w)
target_precompile_headers(audio_api PRIVATE
  "$<$<COMPILE_LANGUAGE:CXX>:${AUDIO_API_DIR}/core/AudioNode.h>")
target_include_directories(audio_api PUBLIC platform)
target_include_directories(audio_api SYSTEM PUBLIC
  ${AUDIO_API_DIR}/..
  ${AUDIO_API_DIR}/external/include
  ${AUDIO_API_DIR}/external/include/opus
  ${AUDIO_API_DIR}/external/include/vorbis
  ${AUDIO_API_DIR}/external/include_ffmpeg
  ${REACT_COMMON_DIR}/callinvoker
  ${REACT_COMMON_DIR}/jsi)
target_link_directories(audio_api PUBLIC ${NATIVE_PREFIX}/lib)
target_link_libraries(audio_api PUBLIC
  avformat avcodec swresample avutil opusfile vorbisfile pthread dl)

function(add_dsp_generator target wasm_path output_directory)
  set(script ${ROOT_DIR}/src/mobile/cpp/scripts/generateDspSource.mts)
  set(outputs DspModule.c DspModule.h DspAbi.h)
  list(TRANSFORM outputs PREPEND ${output_directory}/)
  add_custom_command(OUTPUT ${outputs}
    COMMAND ${NODE_MODULES_DIR}/.bin/tsx ${script} ${output_directory} ${wasm_path}
    DEPENDS ${script} ${wasm_path})
  add_custom_target(${target} DEPENDS ${outputs})
endfunction()

add_dsp_generator(dsp_source ${ROOT_DIR}/src/dsp/build/dsp.wasm ${BELTER_GENERATED_DIR})
add_subdirectory(${ROOT_DIR}/src/mobile/cpp belter)
add_dependencies(belter_dsp_module dsp_source)
add_dependencies(belter_engine dsp_source)
target_link_libraries(belter_engine PUBLIC audio_api)
target_compile_options(belter_engine PRIVATE -Werror)

# The two steps that React Native's Gradle plugin runs.
file(GLOB SPEC_FILES CONFIGURE_DEPENDS ${ROOT_DIR}/src/mobile/src/native/specs/Native*.ts)
set(SPEC_HEADER_DIR ${CMAKE_BINARY_DIR}/generated/codegen/jni/react/renderer/components/BelterSpecs)
add_custom_command(OUTPUT ${SPEC_HEADER_DIR}/BelterSpecsJSI.h
  COMMAND node ${NODE_MODULES_DIR}/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js
    --platform=android schema.json ${SPEC_FILES}
  COMMAND node ${NODE_MODULES_DIR}/react-native/scripts/generate-specs-cli.js --platform=android
    --schemaPath=schema.json --outputDir=generated/codegen --libraryName=BelterSpecs
  DEPENDS ${SPEC_FILES})
add_custom_target(module_specs DEPENDS ${SPEC_HEADER_DIR}/BelterSpecsJSI.h)

add_dependencies(belter_modules module_specs)
target_compile_options(belter_modules PRIVATE -Werror -Wno-unknown-pragmas)
target_compile_definitions(belter_modules PRIVATE GLOG_USE_GLOG_EXPORT)
target_include_directories(belter_modules SYSTEM PRIVATE
  ${SPEC_HEADER_DIR}
  ${REACT_COMMON_DIR}
  ${REACT_COMMON_DIR}/react/nativemodule/core
  ${NATIVE_PREFIX}/include)

file(GLOB HARNESS_SOURCES CONFIGURE_DEPENDS harness/*.cpp platform/*.cpp)
add_library(harness_objects OBJECT ${HARNESS_SOURCES})
target_compile_options(harness_objects PRIVATE -O1 -Wall -Werror)
target_link_libraries(harness_objects PUBLIC belter_engine)

add_executable(harness)
target_link_libraries(harness harness_objects belter_engine belter_dsp_module)

set(TRAPPING_DSP_DIR ${CMAKE_BINARY_DIR}/generated/trapping-dsp)
add_custom_command(OUTPUT trappingDsp.wasm
  COMMAND ${NODE_MODULES_DIR}/.bin/wat2wasm ${CMAKE_SOURCE_DIR}/trappingDsp.wat -o trappingDsp.wasm
  DEPENDS trappingDsp.wat)
add_dsp_generator(trapping_dsp_source ${CMAKE_BINARY_DIR}/trappingDsp.wasm ${TRAPPING_DSP_DIR})
add_dsp_module(trapping_dsp_module ${TRAPPING_DSP_DIR})
add_dependencies(trapping_dsp_module trapping_dsp_source)
add_executable(trapping-harness)
target_link_libraries(trapping-harness harness_objects belter_engine trapping_dsp_module)
