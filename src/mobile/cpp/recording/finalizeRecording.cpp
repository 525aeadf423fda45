#include "recording/finalizeRecording.h"

#include <fcntl.h>
#include <unistd.h>

#include <filesystem>

#include "codec/BinaryFile.h"
#include "codec/Mp4Muxer.h"

namespace belter {

namespace {

struct Mp4Structure {
  bool hasHeader = false;
  /** An indexed file has its data before its header. */
  bool isIndexed = false;
  /** End offset of the last complete fragment; 0 if there is none. */
  uint64_t fragmentsEnd = 0;
};

Mp4Structure readStructure(const std::string& path) {
  BinaryFile file(path);
  Mp4Structure structure;
  for (uint64_t offset = 0; offset < file.getSize();) {
    const std::string header = file.readBytes(offset, 8);
    const uint64_t size = parseBigEndian(header, 0, 4);
    if (header.ends_with("mdat") && !structure.hasHeader) return {.isIndexed = true};
    if (size < 8 || size > file.getSize() - offset) break;
    offset += size;
    if (header.ends_with("moov")) structure.hasHeader = true;
    if (header.ends_with("mdat")) structure.fragmentsEnd = offset;
  }
  return structure;
}

void writeIndexedCopy(const std::string& sourcePath, const std::string& destinationPath) {
  const DemuxerPointer demuxer = openDemuxer(sourcePath);
  Mp4Muxer muxer(destinationPath, Mp4Layout::INDEXED);
  const PacketPointer packet(av_packet_alloc());
  for (int result; (result = av_read_frame(demuxer.get(), packet.get())) != AVERROR_EOF;) {
    checkResult(result, "av_read_frame");
    muxer.writePacket(
        {packet->data, static_cast<size_t>(packet->size)}, packet->pts, packet->duration);
    av_packet_unref(packet.get());
  }
  muxer.finishFile();
}

/** Without it, a power loss just after the rename could leave neither version's data. */
void syncFile(const std::string& path) {
  const int descriptor = open(path.c_str(), O_WRONLY | O_CLOEXEC);
  const int error = descriptor < 0 || fsync(descriptor) < 0 ? errno : 0;
  if (descriptor >= 0) close(descriptor);
  if (error != 0) throw std::system_error(error, std::generic_category(), "fsync failed");
}

}  // namespace

bool finalizeRecording(const std::string& path) {
  if (!std::filesystem::exists(path)) return false;
  const Mp4Structure structure = readStructure(path);
  if (structure.isIndexed) return true;
  if (structure.fragmentsEnd == 0) {
    std::filesystem::remove(path);
    return false;
  }
  std::filesystem::resize_file(path, structure.fragmentsEnd);

  // Some apps that receive a shared file cannot seek in fragments or show their duration.
  const std::string temporaryPath = path + ".tmp";
  try {
    writeIndexedCopy(path, temporaryPath);
    syncFile(temporaryPath);
    std::filesystem::rename(temporaryPath, path);
  } catch (const std::exception&) {
    // The truncated file is already playable, so failing here would only lose the recording.
    std::filesystem::remove(temporaryPath);
  }
  return true;
}

}  // namespace belter
