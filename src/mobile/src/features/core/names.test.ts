import fc from 'fast-check'
import { expect, test } from 'vitest'
import { createNameAllocator, createNameSchema } from './names'

const schema = createNameSchema(80)

test('a name is trimmed, not empty, and limited in characters', () => {
  const getError = (name) => schema.safeParse(name).error?.issues[0].message
  expect(schema.parse('  Песня ')).toBe('Песня')
  expect(getError(' \t')).toBe('Enter a name.')
  expect(getError('🎤'.repeat(80))).toBeUndefined()
  expect(getError('a'.repeat(81))).toBe('Use 80 characters or fewer.')
})

test('duplicates count up from 2', () => {
  const allocateName = createNameAllocator(['Take', 'Take (3)'], 80)
  expect(['Take', 'Take', 'Other'].map(allocateName)).toEqual([
    'Take (2)',
    'Take (4)',
    'Other',
  ])
})

test('allocated names are distinct, valid and well formed', () => {
  const validName = fc
    .string({ unit: 'binary', maxLength: 80, size: 'max' })
    .filter((name) => schema.safeParse(name).data === name)
  fc.assert(
    fc.property(validName, (name) => {
      const names = Array(12).fill(name).map(createNameAllocator([], 80))
      expect(new Set(names).size).toBe(12)
      expect(
        names.map((result) => schema.parse(result).toWellFormed())
      ).toEqual(names)
    }),
    { seed: 5 }
  )
})

test.each([
  '\u200b',
  '\u200d \u2060',
  '\ufe0f',
  '\u3164',
  '\u2800',
  '\u00ad\0',
])('the invisible name %j is refused, and is valid beside a letter', (text) => {
  expect(schema.safeParse(text).error?.issues[0].message).toBe('Enter a name.')
  expect(schema.parse(`a${text}b`)).toBe(`a${text}b`)
})
