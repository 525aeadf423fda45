import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { z } from 'zod'
import { Button } from './Button'
import { Dialog } from './Dialog'
import { Column } from './Layout'
import { TextField } from './TextField'
import { Typography } from './Typography'

interface NameDialogProps {
  title: string
  submitLabel?: string
  initialName?: string
  schema: z.ZodType<string>
  onSubmit(name: string): unknown
  onClose(): void
}

export function NameDialog({
  title,
  submitLabel,
  initialName = '',
  schema,
  onSubmit,
  onClose,
}: NameDialogProps) {
  const { t } = useTranslation()
  const [name, setName] = useState(initialName)
  const [isSubmitted, setIsSubmitted] = useState(false)
  const result = schema.safeParse(name)
  const errorMessage = isSubmitted ? result.error?.issues[0]?.message : null

  function submitName() {
    setIsSubmitted(true)
    if (!result.success) return
    onSubmit(result.data)
    onClose()
  }

  return (
    <Dialog
      title={title}
      onCancel={onClose}
      actions={
        <>
          <Button
            label={submitLabel ?? t('common.save')}
            onPress={submitName}
          />
          <Button variant="text" label={t('common.cancel')} onPress={onClose} />
        </>
      }
    >
      <Column gap="xs">
        <Typography variant="caption">{t('names.label')}</Typography>
        <TextField
          aria-label={t('names.label')}
          autoFocus
          selectTextOnFocus
          enterKeyHint="done"
          value={name}
          onChangeText={setName}
          onSubmitEditing={submitName}
          isInvalid={Boolean(errorMessage)}
        />
        {errorMessage && (
          <Typography role="alert" variant="labelSmall" color="live">
            {errorMessage}
          </Typography>
        )}
      </Column>
    </Dialog>
  )
}
