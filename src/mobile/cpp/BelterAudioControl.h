#pragma once

#include <stdbool.h>

// Engine controls for Swift and Kotlin. Callable from any thread, with or without JavaScript.

#ifdef __cplusplus
extern "C" {
#endif

/** Silences all output from the next render quantum, until the session clears it. Lock-free. */
void BelterSetRouteMuted(void);

/**
 * Fades the voice out and releases the input stream, on the engine's control thread. Does not
 * block. Has no effect if the mic is closed.
 */
void BelterCloseMic(void);

#ifdef __cplusplus
}
#endif
