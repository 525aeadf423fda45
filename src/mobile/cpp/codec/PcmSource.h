#pragma once

#include <memory>
#include <optional>
#include <stdexcept>
#include <string>

#include "codec/StereoResampler.h"

namespace belter {

struct AudioFileInfo {
  std::string extension;
  /** Of the audio that is present, which in a truncated file is less than its header declares. */
  double durationMs = 0;
};

/** The file was read, but its content cannot be played. */
struct UnplayableFileError : std::runtime_error {
  static constexpr auto NOT_AUDIO = "not-audio";
  static constexpr auto PROTECTED = "protected";
  static constexpr auto UNSUPPORTED_CODEC = "unsupported-codec";

  explicit UnplayableFileError(const char* status)
      : std::runtime_error(std::string("file is not playable: ") + status), status(status) {}

  const char* status;
};

/** Decodes one file incrementally, in the file's own format. */
class PcmSource {
 public:
  virtual ~PcmSource() = default;

  virtual const AudioFileInfo& getInfo() const = 0;
  /** The chunk is valid until the next call. Empty at the end of the file. */
  virtual std::optional<PcmChunk> readChunk() = 0;
  /** @param positionMs In [0, `durationMs`). */
  virtual void seek(double positionMs) = 0;
};

/** Selects the decoder by the file's content. @throws UnplayableFileError */
std::unique_ptr<PcmSource> openPcmSource(const std::string& path);

/** MP4, MP3 and ADTS. The bundled FFmpeg has no demuxer for the other formats. */
std::unique_ptr<PcmSource> openFfmpegSource(const std::string& path, unsigned probeOffset);

/** WAV, AIFF, FLAC and Ogg. */
std::unique_ptr<PcmSource> openMiniaudioSource(const std::string& path, const char* extension);

}  // namespace belter
