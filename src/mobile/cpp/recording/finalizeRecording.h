#pragma once

#include <string>

namespace belter {

/**
 * Makes a fragmented recording playable, however its writing ended, and rewrites it with an index.
 * Without space for that copy it stays fragmented. Safe to interrupt and to repeat.
 * @return False, with no file left, if the file holds no audio.
 */
bool finalizeRecording(const std::string& path);

}  // namespace belter
