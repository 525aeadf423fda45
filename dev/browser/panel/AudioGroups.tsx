import { useState } from 'react'
import { useStore } from 'zustand'
import { FAKE_DEVICES, ROUTE_TYPES } from '../../fakes/createFakeAudioRouting'
import type { MicSource } from '../audio/createBrowserAudioServices'
import { Checkbox, Group, Select, type PanelProps } from './controls'

export function MicGroup({ services: { audioControls } }: PanelProps) {
  const [status, setStatus] = useState('Source: microphone')
  const setSource = (source: MicSource) =>
    audioControls.setMicSource(source).then(
      () => setStatus(`Source: ${source.type}`),
      (error) => setStatus(String(error))
    )
  return (
    <Group title="Microphone">
      {(['microphone', 'synthetic-voice', 'silence'] as const).map((type) => (
        <button key={type} onClick={() => setSource({ type })}>
          {type}
        </button>
      ))}
      <input
        type="file"
        accept="audio/*"
        aria-label="Audio file as the microphone"
        onChange={({ target }) =>
          target.files?.[0] &&
          setSource({ type: 'file', file: target.files[0] })
        }
      />
      <span>{status}</span>
      <button onClick={audioControls.failNextStart}>Fail the next start</button>
      <button onClick={audioControls.raiseFailure}>Fail the engine</button>
    </Group>
  )
}

export function RoutingGroup({
  services: { audioRouting, audioControls },
}: PanelProps) {
  const { store, events } = audioRouting
  const { currentType, isPickerOpen } = useStore(store)
  const [sampleRate, setSampleRate] = useState('48000')
  return (
    <Group title="Output and interruptions">
      <Select
        label="Route"
        value={currentType}
        options={ROUTE_TYPES}
        onChange={audioRouting.selectRoute}
      />
      <button onClick={audioRouting.disconnectRoute}>Disconnect</button>
      <Checkbox label="Pickup patterns" store={store} field="hasMicPatterns" />
      <button onClick={() => events.emit('interruptionBegan')}>
        Begin call
      </button>
      <button onClick={() => events.emit('interruptionEnded')}>End call</button>
      <button onClick={() => events.emit('streamsInvalidated')}>
        Reset media services
      </button>
      <Select
        label="Sample rate"
        value={sampleRate}
        options={['16000', '44100', '48000', '96000']}
        onChange={(value) => {
          setSampleRate(value)
          audioControls.setHardwareSampleRate(Number(value))
          events.emit('streamsInvalidated')
        }}
      />
      {isPickerOpen && (
        <dialog
          aria-label="System route picker"
          ref={(dialog) => dialog?.showModal()}
          onClose={() => store.setState({ isPickerOpen: false })}
        >
          <form method="dialog">
            System route picker
            {ROUTE_TYPES.map((type) => (
              <button key={type} onClick={() => audioRouting.selectRoute(type)}>
                {FAKE_DEVICES[type].name}
              </button>
            ))}
          </form>
        </dialog>
      )}
    </Group>
  )
}
