import { fromByteArray, toByteArray } from 'base64-js'

/** The type of a value after it has crossed the connection. */
export type Remote<Value> = Value extends (
  ...values: infer Values
) => infer Result
  ? (...values: Values) => Promise<Remote<Awaited<Result>>>
  : Value extends Float32Array | Error | Date
    ? Value
    : { [Key in keyof Value]: Remote<Value[Key]> }

type LocalFunction = (...values: never[]) => unknown

type Message = { callId: number } & (
  | { type: 'call'; functionId: number; values: never[] }
  | { type: 'resolve' | 'reject'; result: unknown }
)

type TaggedValue =
  | { $tag: 'function'; content: number }
  | { $tag: 'Error'; content: object }
  | { $tag: 'Float32Array' | 'Date' | 'number' | 'undefined'; content: string }

/**
 * Calls between two JavaScript runtimes, over an ordered channel of text. A function in an argument
 * or a result crosses by reference and becomes asynchronous; other values are copied.
 *
 * @param entryFunction What the other side's `callEntryFunction` calls.
 */
export function connectRpc(
  sendText: (text: string) => void,
  entryFunction: LocalFunction = () => {}
) {
  const functions = [entryFunction]
  const pendingCalls = new Map<
    number,
    Record<'resolve' | 'reject', (result: unknown) => void>
  >()
  let callCount = 0
  let closeReason: Error | undefined

  function tagValue(value: unknown, owner: object): TaggedValue | undefined {
    if (typeof value === 'function') {
      return {
        $tag: 'function',
        content: functions.push(value.bind(owner)) - 1,
      }
    }
    if (value instanceof Error) {
      const { name, message, stack } = value
      return { $tag: 'Error', content: { ...value, name, message, stack } }
    }
    if (value instanceof Float32Array) {
      const bytes = new Uint8Array(value.slice().buffer)
      return { $tag: 'Float32Array', content: fromByteArray(bytes) }
    }
    if (value instanceof Date) return { $tag: 'Date', content: value.toJSON() }
    if (typeof value === 'number' && !Number.isFinite(value)) {
      return { $tag: 'number', content: String(value) }
    }
    if (value === undefined) return { $tag: 'undefined', content: '' }
  }

  function restoreValue(value: TaggedValue | null) {
    switch (value?.$tag) {
      case 'function':
        return (...values: never[]) => callFunction(value.content, values)
      case 'Error':
        return Object.assign(new Error(), value.content)
      case 'Float32Array':
        return new Float32Array(toByteArray(value.content).buffer)
      case 'Date':
        return new Date(value.content)
      case 'number':
        return Number(value.content)
      case 'undefined':
        return undefined
      default:
        return value
    }
  }

  function sendMessage(message: Message) {
    if (closeReason) return
    sendText(
      JSON.stringify(message, function (key, value) {
        return tagValue(this[key], this) ?? value
      })
    )
  }

  function callFunction(functionId: number, values: never[]) {
    return new Promise((resolve, reject) => {
      if (closeReason) throw closeReason
      pendingCalls.set(++callCount, { resolve, reject })
      sendMessage({ type: 'call', callId: callCount, functionId, values })
    })
  }

  return {
    callEntryFunction: <Entry extends LocalFunction>(
      ...values: Parameters<Entry>
    ) => callFunction(0, values) as Promise<Remote<Awaited<ReturnType<Entry>>>>,

    async receiveText(text: string) {
      if (closeReason) return
      const message: Message = JSON.parse(text, (_key, value) =>
        restoreValue(value)
      )
      const { callId } = message
      if (message.type !== 'call') {
        pendingCalls.get(callId)?.[message.type](message.result)
        pendingCalls.delete(callId)
        return
      }
      try {
        const result = await functions[message.functionId](...message.values)
        sendMessage({ type: 'resolve', callId, result })
      } catch (error) {
        sendMessage({ type: 'reject', callId, result: error })
      }
    },

    /** Rejects pending and later calls with `reason`. */
    close(reason: Error) {
      closeReason = reason
      for (const { reject } of pendingCalls.values()) reject(reason)
    },
  }
}
