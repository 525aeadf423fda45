import { MAX_ROUND_TRIP_LATENCY_MS } from '@belter/dsp'
import { Checkbox, Group, type PanelProps } from './controls'

const FIELDS = [
  {
    field: 'delayMs',
    label: 'Delay ms',
    min: 10,
    max: MAX_ROUND_TRIP_LATENCY_MS,
  },
  { field: 'gainDb', label: 'Gain dB', min: -60, max: 30 },
] as const

export function RoomGroup({ services: { roomStore } }: PanelProps) {
  return (
    <Group title="Simulated room">
      <Checkbox
        label="Output reaches the mic"
        store={roomStore}
        field="isEnabled"
      />
      {FIELDS.map(({ field, label, ...range }) => (
        <label key={field}>
          {label}{' '}
          <input
            type="number"
            required
            {...range}
            defaultValue={roomStore.getState()[field]}
            onChange={({ target }) => {
              if (target.validity.valid)
                roomStore.setState({ [field]: target.valueAsNumber })
            }}
          />
        </label>
      ))}
    </Group>
  )
}
