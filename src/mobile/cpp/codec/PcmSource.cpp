#include "codec/PcmSource.h"

#include <algorithm>
#include <string_view>

#include "codec/ContainerInfo.h"

namespace belter {

namespace {

/** ASF (WMA), Matroska and WebM, Monkey's Audio, WavPack, AMR, CAF, MIDI and DSF. */
constexpr std::string_view UNSUPPORTED_SIGNATURES[] = {
    "\x30\x26\xb2\x75", "\x1a\x45\xdf\xa3", "MAC ", "wvpk", "#!AMR", "caff", "MThd", "DSD "};

}  // namespace

std::unique_ptr<PcmSource> openPcmSource(const std::string& path) {
  BinaryFile file(path);
  const uint64_t startOffset = getId3TagSize(file);
  const std::string header = file.readBytes(startOffset, 12);

  if (header.ends_with("WAVE")) return openMiniaudioSource(path, readWavInfo(file));
  if (header.starts_with("fLaC")) return openMiniaudioSource(path, readFlacInfo(file, startOffset));
  if (header.starts_with("OggS")) return openMiniaudioSource(path, readOggInfo(file));
  if (header.ends_with("AIFF") || header.ends_with("AIFC")) {
    return openMiniaudioSource(path, {.extension = "aiff"});
  }
  const auto isSignatureOfFile = [&](std::string_view signature) {
    return header.starts_with(signature);
  };
  if (std::ranges::any_of(UNSUPPORTED_SIGNATURES, isSignatureOfFile)) {
    throw UnplayableFileError(UnplayableFileError::UNSUPPORTED_CODEC);
  }
  return openFfmpegSource(path);
}

}  // namespace belter
