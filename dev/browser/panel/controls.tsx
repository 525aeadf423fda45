import type { ReactNode } from 'react'
import { useStore, type StoreApi } from 'zustand'
import type { BrowserServices } from '../createBrowserServices'

export interface PanelProps {
  services: BrowserServices
}

export function Group({
  title,
  children,
}: {
  title: string
  children: ReactNode
}) {
  return (
    <fieldset>
      <legend>{title}</legend>
      {children}
    </fieldset>
  )
}

export function Select<Value extends string | null>(props: {
  label: string
  value: Value
  options: readonly Value[]
  onChange(value: Value): void
}) {
  return (
    <label>
      {props.label}{' '}
      <select
        value={props.value ?? 'none'}
        onChange={({ target }) =>
          props.onChange(props.options[target.selectedIndex])
        }
      >
        {props.options.map((option) => (
          <option key={option}>{option ?? 'none'}</option>
        ))}
      </select>
    </label>
  )
}

/** A checkbox bound to a boolean field of a fake's store. */
export function Checkbox<State>(props: {
  label: string
  store: StoreApi<State>
  field: keyof State
}) {
  const { label, store, field } = props
  return (
    <label>
      <input
        type="checkbox"
        checked={useStore(store, (state) => Boolean(state[field]))}
        onChange={({ target }) =>
          store.setState((state) => ({ ...state, [field]: target.checked }))
        }
      />
      {label}
    </label>
  )
}
