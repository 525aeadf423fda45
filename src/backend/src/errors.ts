import { inspect } from 'node:util'
import type {
  FastifyError,
  FastifyReply,
  FastifyRequest,
  FastifySchemaValidationError,
} from 'fastify'

const MAX_MESSAGE_LENGTH = 500

/** An expected failure, whose `message` is sent to the client. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
    /** Logged with a 5xx status, and never sent. */
    readonly detail?: string
  ) {
    super(message)
  }
}

/** A refused connection to a dual-stack host is an AggregateError with a code and no message. */
export function describeError(error: unknown): string {
  const { message, code } = error as NodeJS.ErrnoException
  return message || String(code)
}

function describeValidationIssue(
  { instancePath, keyword, message }: FastifySchemaValidationError,
  body: unknown
): string {
  const keys = instancePath.split('/').filter(Boolean)
  const description = `${['body', ...keys].join('.')}: ${message}`
  if (keyword === 'unrecognized_keys') return description

  const value = keys.reduce((parent, key) => Object(parent)[key], body)
  // Unlike JSON.stringify, inspect stops at `depth`, so nesting cannot overflow the stack.
  const excerpt = inspect(value, {
    depth: 0,
    maxStringLength: 40,
    breakLength: Infinity,
  })
  return `${description}, got ${Array.isArray(value) ? `an array of length ${value.length}` : excerpt}`
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply
) {
  const statusCode = error.statusCode ?? 500
  const firstIssue = error.validation?.[0]
  let message = firstIssue
    ? describeValidationIssue(firstIssue, request.body)
    : error.message

  if (statusCode >= 500 && error instanceof HttpError) {
    request.log.error({ detail: error.detail }, message)
  } else if (statusCode >= 500) {
    request.log.error(error)
    message = 'internal server error'
  } else if (statusCode === 413) {
    message = `body must be at most ${request.routeOptions.bodyLimit} bytes`
  } else if (statusCode === 415) {
    message = `Content-Type must be application/json, got ${request.headers['content-type']}`
  }
  return reply
    .code(statusCode)
    .send({ message: message.slice(0, MAX_MESSAGE_LENGTH) })
}
