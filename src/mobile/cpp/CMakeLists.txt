# The portable audio code, for Android and for the Linux tests; iOS uses BelterAudio.podspec.
# The parent project sets NODE_MODULES_DIR and BELTER_GENERATED_DIR, and links react-native-audio-api,
# FFmpeg and a definition of createAacEncoder.

# The module must be optimised in debug builds too, where it would otherwise miss the audio
# deadline. Fused multiply-add would make its samples differ from the WebAssembly build's.
function(add_dsp_module target source_directory)
  set_source_files_properties(${source_directory}/DspModule.c PROPERTIES GENERATED TRUE)
  add_library(${target} STATIC ${source_directory}/DspModule.c)
  target_include_directories(${target} PRIVATE ${CMAKE_CURRENT_FUNCTION_LIST_DIR}/dsp)
  target_compile_options(${target} PRIVATE -O2 -ffp-contract=off -fPIC)
endfunction()

add_dsp_module(belter_dsp_module ${BELTER_GENERATED_DIR})

file(GLOB ENGINE_SOURCES CONFIGURE_DEPENDS
  codec/*.cpp concurrency/*.cpp dsp/*.cpp engine/*.cpp nodes/*.cpp recording/*.cpp)
add_library(belter_engine STATIC ${ENGINE_SOURCES})
target_compile_features(belter_engine PUBLIC cxx_std_20)
target_compile_options(belter_engine PRIVATE -O2 -Wall -fPIC)
target_include_directories(belter_engine PUBLIC . dsp ${BELTER_GENERATED_DIR})
target_include_directories(belter_engine SYSTEM PUBLIC
  ${NODE_MODULES_DIR}/react-native-audio-api/common/cpp
  ${NODE_MODULES_DIR}/react-native-audio-api/common/cpp/audioapi/external/include_ffmpeg)

file(GLOB MODULE_SOURCES CONFIGURE_DEPENDS modules/*.cpp)
add_library(belter_modules STATIC ${MODULE_SOURCES})
target_compile_options(belter_modules PRIVATE -Wall -fPIC)
target_link_libraries(belter_modules PUBLIC belter_engine)
