import { useStore } from 'zustand'
import { useElapsedTime } from '@/components/useElapsedTime'
import { Checkbox, Group, type PanelProps } from './controls'

/** The three system surfaces, drawn only from what the app publishes. */
export function SystemSurfaces({ services: { systemControls } }: PanelProps) {
  const { store, sendCommand } = systemControls
  const { published, level, isWatchReachable } = useStore(store)
  const duration = useElapsedTime(published.startedAtMs)
  const isOn = published.state !== 'idle'
  const toggleMic = () => sendCommand(isOn ? 'stop' : 'start')
  const toggle = (
    <button role="switch" aria-checked={isOn} onClick={toggleMic}>
      Mic: {isOn ? published.state : 'off'}
    </button>
  )
  return (
    <>
      <Group title="Lock screen">
        {toggle}
        {published.state !== 'idle' && (
          <>
            <span>
              Activity: {published.state} {duration}
            </span>
            <button onClick={() => sendCommand('stop')}>Stop</button>
          </>
        )}
      </Group>
      <Group title="Control centre">{toggle}</Group>
      <Group title="Watch">
        {isWatchReachable && toggle}
        <meter aria-label="Watch level" value={level} />
        <Checkbox label="Reachable" store={store} field="isWatchReachable" />
      </Group>
    </>
  )
}
