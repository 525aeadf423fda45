// Tags and durations of the containers that miniaudio decodes. It reads no tags, and reports no
// duration for Vorbis. Malformed metadata is skipped.
#pragma once

#include "codec/BinaryFile.h"
#include "codec/PcmSource.h"

namespace belter {

/** Returns the size of a leading ID3v2 tag, or 0. */
uint64_t getId3TagSize(BinaryFile& file);

AudioFileInfo readWavInfo(BinaryFile& file);
AudioFileInfo readFlacInfo(BinaryFile& file, uint64_t startOffset);
AudioFileInfo readOggInfo(BinaryFile& file);

}  // namespace belter
