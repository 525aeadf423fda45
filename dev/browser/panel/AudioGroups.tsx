import { useState } from 'react'
import { useStore } from 'zustand'
import type { RouteType } from '@/services/AudioRouting'
import {
  CAST_SETTINGS_STATES,
  FAKE_DEVICES,
  ROUTE_TYPES,
} from '../../fakes/createFakeAudioRouting'
import type { MicSource } from '../audio/createBrowserAudioServices'
import { Checkbox, Group, Select, type PanelProps } from './controls'
import { useOtherAppMusic } from './useOtherAppMusic'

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

function RouteDialog(props: {
  title: string
  routeTypes: RouteType[]
  onSelect(type: RouteType): void
  onClose(): void
}) {
  return (
    <dialog
      aria-label={props.title}
      ref={(dialog) => dialog?.showModal()}
      onClose={props.onClose}
    >
      <form method="dialog">
        {props.title}
        {props.routeTypes.map((type) => (
          <button key={type} onClick={() => props.onSelect(type)}>
            {FAKE_DEVICES[type].name}
          </button>
        ))}
      </form>
    </dialog>
  )
}

export function RoutingGroup({
  services: { audioRouting, audioControls },
}: PanelProps) {
  const { store, events } = audioRouting
  const state = useStore(store)
  useOtherAppMusic(state.isOtherAppPlaying)
  const [sampleRate, setSampleRate] = useState('48000')
  return (
    <Group title="Output and interruptions">
      <Select
        label="Route"
        value={state.currentType}
        options={ROUTE_TYPES}
        onChange={audioRouting.selectRoute}
      />
      <button onClick={audioRouting.disconnectRoute}>Disconnect</button>
      <Select
        label="Android cast settings"
        value={state.castSettings}
        options={CAST_SETTINGS_STATES}
        onChange={(castSettings) => store.setState({ castSettings })}
      />
      <Checkbox
        label="Another app plays music"
        store={store}
        field="isOtherAppPlaying"
      />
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
      {state.isPickerOpen && (
        <RouteDialog
          title="System route picker"
          routeTypes={audioRouting.listPickerTypes()}
          onSelect={audioRouting.selectRoute}
          onClose={() => store.setState({ isPickerOpen: false })}
        />
      )}
      {state.isCastSettingsOpen && (
        <RouteDialog
          title="Cast screen"
          routeTypes={['cast']}
          onSelect={audioRouting.selectRoute}
          onClose={() => store.setState({ isCastSettingsOpen: false })}
        />
      )}
    </Group>
  )
}
