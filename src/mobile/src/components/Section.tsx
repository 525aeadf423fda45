import type { ReactNode } from 'react'
import { Column } from './Layout'
import { Typography } from './Typography'

export function Section({
  title,
  children,
}: {
  title: string
  children: ReactNode
}) {
  return (
    <Column gap="sm">
      <Typography role="heading" variant="labelSmall" color="onSurfaceVariant">
        {title}
      </Typography>
      {children}
    </Column>
  )
}
