import type { AppConfig } from './AppConfig'
import type { AudioCodec } from './AudioCodec'
import type { AudioEngine } from './AudioEngine'
import type { AudioRouting } from './AudioRouting'
import type { Billing } from './Billing'
import type {
  AppLifecycle,
  CrashReporter,
  DeviceLocale,
  Haptics,
  KeyValueStorage,
  WakeLock,
} from './Device'
import type { FilePicker, FileSystem, Sharing } from './FileSystem'
import type { InferenceRuntime } from './InferenceRuntime'
import type { MixRecorder } from './MixRecorder'
import type { Permissions } from './Permissions'
import type { PlaybackControls } from './PlaybackControls'
import type { Player } from './Player'
import type { StreamingLibrary } from './StreamingLibrary'
import type { SystemControls } from './SystemControls'

/** Everything that the app needs from the device. An entry point supplies it. */
export interface Services {
  appLifecycle: AppLifecycle
  audioCodec: AudioCodec
  audioEngine: AudioEngine
  audioRouting: AudioRouting
  billing: Billing
  config: AppConfig
  crashReporter: CrashReporter
  filePicker: FilePicker
  fileSystem: FileSystem
  haptics: Haptics
  inferenceRuntime: InferenceRuntime
  keyValueStorage: KeyValueStorage
  locale: DeviceLocale
  mixRecorder: MixRecorder
  /** Feeds the music channels of the DSP module. */
  musicPlayer: Player
  permissions: Permissions
  playbackControls: PlaybackControls
  /** Plays to the output, outside the music volume and the recorded bus. */
  recordingPlayer: Player
  sharing: Sharing
  streamingLibrary: StreamingLibrary
  systemControls: SystemControls
  wakeLock: WakeLock
}
