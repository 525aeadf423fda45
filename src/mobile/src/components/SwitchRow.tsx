import { Switch } from 'react-native'
import { InertView } from './InertView'
import { ListRow, type ListRowProps } from './ListRow'
import { usePalette } from './theme'

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon'
> {
  isOn: boolean
  onChange(isOn: boolean): unknown
}

/** The whole row is the control. The system's switch only draws the state. */
export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps) {
  const palette = usePalette()
  const webProps = { activeThumbColor: palette.onFill }
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <InertView isInert>
          <Switch
            {...webProps}
            focusable={false}
            value={isOn}
            thumbColor={palette.onFill}
            trackColor={{
              false: palette.outlineStrong,
              true: palette.accentFill,
            }}
          />
        </InertView>
      }
    />
  )
}
