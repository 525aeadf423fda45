#include "codec/PcmSource.h"

#include "codec/BinaryFile.h"

namespace belter {

namespace {

/** Bounds the work on a file that consists of empty tags. */
constexpr int MAX_LEADING_TAG_COUNT = 16;

/** Returns the offset after the leading ID3v2 tags, whose cover art can take megabytes. */
uint64_t skipId3Tags(BinaryFile& file) {
  constexpr uint64_t HEADER_BYTES = 10;
  uint64_t offset = 0;
  for (int count = 0; count < MAX_LEADING_TAG_COUNT; count++) {
    if (file.readBytes(offset, 3) != "ID3") break;
    uint64_t size = 0;
    for (const uint8_t byte : file.readBytes(offset + 6, 4)) size = size << 7 | (byte & 0x7f);
    offset += HEADER_BYTES + size;
  }
  return offset;
}

}  // namespace

std::unique_ptr<PcmSource> openPcmSource(const std::string& path) {
  BinaryFile file(path);
  const uint64_t startOffset = skipId3Tags(file);
  const std::string header = file.readBytes(startOffset, 12);

  if (header.ends_with("WAVE")) return openMiniaudioSource(path, "wav");
  if (header.starts_with("fLaC")) return openMiniaudioSource(path, "flac");
  if (header.starts_with("OggS")) return openMiniaudioSource(path, "ogg");
  if (header.ends_with("AIFF") || header.ends_with("AIFC")) {
    return openMiniaudioSource(path, "aiff");
  }
  return openFfmpegSource(path, startOffset);
}

}  // namespace belter
