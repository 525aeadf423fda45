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

set(SANITIZER "" CACHE STRING "address, thread or empty")
if(SANITIZER)
  add_compile_options("$<$<COMPILE_LANGUAGE:CXX>:-fsanitize=${SANITIZER};-g1>")
  add_link_options(-fsanitize=${SANITIZER})
endif()

# Only the sources that the app reaches. The linker drops their references to the others.
add_compile_options(-ffunction-sections -fdata-sections)
add_link_options(-Wl,--gc-sections)
set(AUDIO_API_PATTERNS
  core/AudioContext.cpp
  core/AudioNode.cpp
  core/AudioParam.cpp
  core/BaseAudioContext.cpp
  core/DeviceStreams.cpp
  core/destinations/*.cpp
  core/inputs/*.cpp
  core/sources/AudioFileSourceNode.cpp
  core/sources/AudioScheduledSourceNode.cpp
  core/sources/MediaElementAudioSourceNode.cpp
  core/sources/RecorderAdapterNode.cpp
  core/utils/AudioGraphManager.cpp
  dsp/VectorMath.cpp
  libs/miniaudio/*.c*
  utils/BacklogController.cpp
  utils/CircularOverflowableAudioArray.cpp
  utils/MiniaudioImplementation.cpp)
list(TRANSFORM AUDIO_API_PATTERNS PREPEND ${AUDIO_API_DIR}/)
file(GLOB_RECURSE AUDIO_API_SOURCES ${AUDIO_API_PATTERNS})
add_library(audio_api STATIC ${AUDIO_API_SOURCES} ${REACT_COMMON_DIR}/jsi/jsi/jsi.cpp)
target_compile_options(audio_api PRIVATE -O1 -w)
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
if(SANITIZER)
  # Optimising instrumented code takes longer than running it.
  set_property(TARGET audio_api belter_engine APPEND PROPERTY COMPILE_OPTIONS -O0)
endif()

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

find_path(JSC_INCLUDE_DIR JavaScriptCore/JavaScript.h PATH_SUFFIXES webkitgtk-4.1 REQUIRED)
set(REACT_NATIVE_SOURCES
  jsc/JSCRuntime.cpp
  jsi/jsi/jsilib-posix.cpp
  react/bridging/LongLivedObject.cpp
  react/nativemodule/core/ReactCommon/CxxTurboModuleUtils.cpp
  react/nativemodule/core/ReactCommon/TurboModule.cpp
  react/nativemodule/core/ReactCommon/TurboModuleBinding.cpp
  react/nativemodule/core/ReactCommon/TurboModuleWithJSIBindings.cpp
  react/utils/jsi-utils.cpp)
list(TRANSFORM REACT_NATIVE_SOURCES PREPEND ${REACT_COMMON_DIR}/)
add_library(react_native STATIC ${REACT_NATIVE_SOURCES})
set_target_properties(react_native PROPERTIES UNITY_BUILD ON)
# JSCRuntime.cpp relies on what Apple's headers include.
target_compile_options(react_native PRIVATE -w "SHELL:-include cstring" "SHELL:-include cassert")
target_compile_definitions(react_native PUBLIC GLOG_USE_GLOG_EXPORT)
target_include_directories(react_native SYSTEM PUBLIC
  ${REACT_COMMON_DIR}
  ${REACT_COMMON_DIR}/react/nativemodule/core
  ${NATIVE_PREFIX}/include)
target_include_directories(react_native SYSTEM PRIVATE ${JSC_INCLUDE_DIR})
target_link_libraries(react_native PUBLIC audio_api javascriptcoregtk-4.1)

add_dependencies(belter_modules module_specs)
target_compile_options(belter_modules PRIVATE -Werror -Wno-unknown-pragmas)
target_include_directories(belter_modules SYSTEM PRIVATE ${SPEC_HEADER_DIR})
target_link_libraries(belter_modules PUBLIC react_native)

file(GLOB SIMULATION_SOURCES CONFIGURE_DEPENDS
  harness/Harness.cpp harness/deviceCommands.cpp platform/*.cpp)
add_library(simulation OBJECT ${SIMULATION_SOURCES})
target_compile_options(simulation PUBLIC -Wall -Werror PRIVATE $<IF:$<BOOL:${SANITIZER}>,-O0,-O1>)
target_include_directories(simulation PUBLIC harness)
target_link_libraries(simulation PUBLIC belter_engine)

add_executable(phone-host host/JsInstance.cpp host/main.cpp)
target_link_libraries(phone-host simulation belter_modules belter_engine)
if(SANITIZER)
  # The module checks its own memory accesses, so the build without a sanitizer supplies it.
  target_link_libraries(phone-host ${CMAKE_BINARY_DIR}/../belter/libbelter_dsp_module.a)
else()
  target_link_libraries(phone-host belter_dsp_module)
endif()
# With RPATH and not RUNPATH, JavaScriptCore also loads the prefix's GLib, which FFmpeg needs.
target_link_options(phone-host PRIVATE -Wl,--disable-new-dtags)

file(GLOB_RECURSE BUNDLE_SOURCES CONFIGURE_DEPENDS
  host/*.ts
  ${ROOT_DIR}/dev/fakes/*.ts
  ${ROOT_DIR}/src/api-schema/src/*.ts
  ${ROOT_DIR}/src/dsp/src/*.ts
  ${ROOT_DIR}/src/mobile/src/*.json
  ${ROOT_DIR}/src/mobile/src/*.ts
  ${ROOT_DIR}/tests/support/connectRpc.ts)
add_custom_command(OUTPUT host.bundle
  COMMAND node ${NODE_MODULES_DIR}/react-native/cli.js bundle --platform=android --dev=false
    --minify=false --max-workers=2 --config=${CMAKE_SOURCE_DIR}/host/metro.config.js
    --entry-file=${CMAKE_SOURCE_DIR}/host/index.ts --bundle-output=${CMAKE_BINARY_DIR}/host.bundle
  WORKING_DIRECTORY ${ROOT_DIR}/src/mobile
  DEPENDS ${BUNDLE_SOURCES} ${ROOT_DIR}/package-lock.json)
add_custom_target(host-bundle DEPENDS host.bundle)

file(GLOB HARNESS_SOURCES CONFIGURE_DEPENDS harness/*.cpp)
list(REMOVE_ITEM HARNESS_SOURCES ${SIMULATION_SOURCES})
add_library(harness_objects OBJECT ${HARNESS_SOURCES})
target_compile_options(harness_objects PRIVATE -O1)
target_link_libraries(harness_objects PUBLIC simulation)

add_executable(harness)
target_link_libraries(harness harness_objects simulation belter_engine belter_dsp_module)

set(TRAPPING_DSP_DIR ${CMAKE_BINARY_DIR}/generated/trapping-dsp)
add_custom_command(OUTPUT trappingDsp.wasm
  COMMAND ${NODE_MODULES_DIR}/.bin/wat2wasm ${CMAKE_SOURCE_DIR}/trappingDsp.wat -o trappingDsp.wasm
  DEPENDS trappingDsp.wat)
add_dsp_generator(trapping_dsp_source ${CMAKE_BINARY_DIR}/trappingDsp.wasm ${TRAPPING_DSP_DIR})
add_dsp_module(trapping_dsp_module ${TRAPPING_DSP_DIR})
add_dependencies(trapping_dsp_module trapping_dsp_source)
add_executable(trapping-harness)
target_link_libraries(trapping-harness harness_objects simulation belter_engine trapping_dsp_module)
