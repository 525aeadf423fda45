#include "codec/ContainerInfo.h"

#include <strings.h>

#include <utility>

namespace belter {

namespace {

constexpr uint64_t MAX_TAG_BLOCK_BYTES = 16 << 20;
/** Bounds the work on a file that is mostly zeros, each few of which parse as an empty block. */
constexpr int MAX_BLOCK_COUNT = 1024;

/** The Vorbis comment format, which FLAC and Opus share. */
void parseVorbisComments(std::string_view block, AudioFileInfo& info) {
  uint64_t offset = 4 + parseLittleEndian(block, 0, 4) + 4;
  while (offset < block.size()) {
    const uint64_t size = parseLittleEndian(block, offset, 4);
    const std::string_view comment = sliceBytes(block, offset + 4, size);
    const auto assignField = [&](std::string_view prefix, std::string& field) {
      if (field.empty() && comment.size() > prefix.size() &&
          strncasecmp(comment.data(), prefix.data(), prefix.size()) == 0) {
        field = comment.substr(prefix.size());
      }
    };
    assignField("TITLE=", info.title);
    assignField("ARTIST=", info.artist);
    offset += 4 + size;
  }
}

struct OggPage {
  bool isFirstOfStream;
  /** Negative if no packet ends on the page. */
  int64_t granulePosition;
  uint64_t serialNumber;
  uint64_t payloadOffset;
  uint64_t payloadSize;
};

std::optional<OggPage> readOggPage(BinaryFile& file, uint64_t offset) {
  constexpr uint64_t FIXED_HEADER_BYTES = 27;
  const std::string header = file.readBytes(offset, FIXED_HEADER_BYTES + 255);
  if (!header.starts_with("OggS")) return std::nullopt;
  const uint64_t segmentCount = parseLittleEndian(header, 26, 1);
  OggPage page{
      .isFirstOfStream = (parseLittleEndian(header, 5, 1) & 2) != 0,
      .granulePosition = static_cast<int64_t>(parseLittleEndian(header, 6, 8)),
      .serialNumber = parseLittleEndian(header, 14, 4),
      .payloadOffset = offset + FIXED_HEADER_BYTES + segmentCount,
      .payloadSize = 0,
  };
  for (const uint8_t size : sliceBytes(header, FIXED_HEADER_BYTES, segmentCount))
    page.payloadSize += size;
  return page;
}

struct OggStream {
  uint64_t serialNumber;
  /** Size of the codec's own header at the start of the comment packet. */
  uint64_t commentOffset;
  /** 0 for the codecs whose decoder reports the duration. */
  uint64_t vorbisSampleRate;
};

std::optional<OggStream> identifyOggStream(BinaryFile& file, const OggPage& page) {
  const std::string header = file.readBytes(page.payloadOffset, 16);
  if (header.starts_with("\x01vorbis"))
    return OggStream{page.serialNumber, 7, parseLittleEndian(header, 12, 4)};
  if (header.starts_with("OpusHead")) return OggStream{page.serialNumber, 8, 0};
  if (sliceBytes(header, 1, 4) == "FLAC") return OggStream{page.serialNumber, 4, 0};
  return std::nullopt;
}

}  // namespace

uint64_t getId3TagSize(BinaryFile& file) {
  const std::string header = file.readBytes(0, 10);
  if (!header.starts_with("ID3")) return 0;
  uint64_t size = 0;
  for (const uint8_t byte : sliceBytes(header, 6, 4)) size = size << 7 | (byte & 0x7f);
  return header.size() + size;
}

AudioFileInfo readWavInfo(BinaryFile& file) {
  AudioFileInfo info{.extension = "wav"};
  uint64_t bytesPerSecond = 0;
  uint64_t offset = 12;
  for (int count = 0; count < MAX_BLOCK_COUNT && offset + 8 <= file.getSize(); count++) {
    const std::string header = file.readBytes(offset, 20);
    const uint64_t size = parseLittleEndian(header, 4, 4);
    offset += 8;
    const auto readText = [&]() -> std::string {
      return file.readBytes(offset, std::min(size, MAX_TAG_BLOCK_BYTES)).c_str();
    };
    if (header.starts_with("INAM")) info.title = readText();
    if (header.starts_with("IART")) info.artist = readText();
    if (header.starts_with("fmt ")) bytesPerSecond = parseLittleEndian(header, 16, 4);
    // A file that was streamed or cut short declares more data than it has.
    if (header.starts_with("data") && offset + size > file.getSize() && bytesPerSecond > 0) {
      info.durationMs = 1000.0 * (file.getSize() - offset) / bytesPerSecond;
    }
    // The chunks inside a list follow its 4-byte type.
    offset += header.starts_with("LIST") ? 4 : size + size % 2;
  }
  return info;
}

AudioFileInfo readFlacInfo(BinaryFile& file, uint64_t startOffset) {
  constexpr uint64_t VORBIS_COMMENT_TYPE = 4;
  constexpr uint64_t LAST_BLOCK_FLAG = 0x80;
  AudioFileInfo info{.extension = "flac"};
  uint64_t offset = startOffset + 4;
  for (int count = 0; count < MAX_BLOCK_COUNT && offset < file.getSize(); count++) {
    const std::string header = file.readBytes(offset, 4);
    const uint64_t type = parseBigEndian(header, 0, 1);
    const uint64_t size = parseBigEndian(header, 1, 3);
    if ((type & ~LAST_BLOCK_FLAG) == VORBIS_COMMENT_TYPE) {
      parseVorbisComments(file.readBytes(offset + 4, size), info);
    }
    if (type & LAST_BLOCK_FLAG) break;
    offset += 4 + size;
  }
  return info;
}

AudioFileInfo readOggInfo(BinaryFile& file) {
  AudioFileInfo info{.extension = "ogg"};
  std::optional<OggStream> stream;
  std::string headerPackets;
  bool hasAudioStarted = false;
  // Streams can be chained, and each counts its granule position from 0.
  double streamStartMs = 0;
  for (auto page = readOggPage(file, 0); page;
       page = readOggPage(file, page->payloadOffset + page->payloadSize)) {
    if (page->isFirstOfStream) {
      if (const auto nextStream = identifyOggStream(file, *page)) stream = nextStream;
      streamStartMs = info.durationMs;
      continue;
    }
    if (!stream || page->serialNumber != stream->serialNumber) continue;
    if (!hasAudioStarted && headerPackets.size() < MAX_TAG_BLOCK_BYTES) {
      headerPackets += file.readBytes(page->payloadOffset, page->payloadSize);
    }
    if (page->granulePosition <= 0) continue;
    if (!std::exchange(hasAudioStarted, true)) {
      parseVorbisComments(sliceBytes(headerPackets, stream->commentOffset, UINT64_MAX), info);
    }
    if (stream->vorbisSampleRate == 0) break;
    info.durationMs = streamStartMs + 1000.0 * page->granulePosition / stream->vorbisSampleRate;
  }
  return info;
}

}  // namespace belter
