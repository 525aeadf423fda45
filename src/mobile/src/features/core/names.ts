import { z } from 'zod'
import { t } from '@/i18n'

/** Lengths count code points, so that no cut splits a surrogate pair. */
export function truncateName(name: string, maxLength: number): string {
  return Array.from(name).slice(0, maxLength).join('').trim()
}

/** Any character but white space, controls, zero-width ones, fillers and the blank Braille cell. */
const VISIBLE_CHARACTER_PATTERN =
  /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]/u

export function hasVisibleText(text: string): boolean {
  return VISIBLE_CHARACTER_PATTERN.test(text)
}

/** A stored name stays valid when the rule for typed names becomes stricter. */
export const storedNameSchema = z.string().min(1)

/** The one rule for a typed name, shared by its form and its feature. Messages are for users. */
export function createNameSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .refine(hasVisibleText, t('names.empty'))
    .refine(
      (name) => Array.from(name).length <= maxLength,
      t('names.tooLong', { maxLength })
    )
}

/**
 * Returns a function that makes each name distinct from `usedNames` and from its earlier results,
 * by appending " (2)", " (3)" and so on within `maxLength`.
 */
export function createNameAllocator(usedNames: string[], maxLength: number) {
  const getKey = (name: string) => name.normalize().toLowerCase()
  const usedKeys = new Set(usedNames.map(getKey))
  return (name: string): string => {
    let candidate = name
    for (let number = 2; usedKeys.has(getKey(candidate)); number++) {
      const suffix = ` (${number})`
      candidate = truncateName(name, maxLength - suffix.length) + suffix
    }
    usedKeys.add(getKey(candidate))
    return candidate
  }
}
