#pragma once

namespace belter {

/** Call it before JavaScript runs. */
void registerAudioModules();

}  // namespace belter
