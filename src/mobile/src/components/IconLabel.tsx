import { StyleSheet } from 'react-native'
import { Icon, type IconName } from './Icon'
import { Row } from './Layout'
import type { ColorName } from './tokens'
import { Typography } from './Typography'

export interface StatusIcon {
  icon: IconName
  color: ColorName
}

/** A short status, in words and as an icon. */
export function IconLabel({
  icon,
  color,
  text,
}: StatusIcon & { text: string }) {
  return (
    <Row gap="xs" style={styles.label}>
      <Icon name={icon} size={16} color={color} />
      <Typography variant="labelSmall" color={color}>
        {text}
      </Typography>
    </Row>
  )
}

const styles = StyleSheet.create({ label: { maxWidth: '100%' } })
