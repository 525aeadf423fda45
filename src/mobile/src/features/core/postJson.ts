const REQUEST_TIMEOUT_MS = 10_000

/** Rejects after 10 s, or when the caller aborts `controller`. */
export async function postJson(
  url: string,
  body: unknown,
  controller = new AbortController()
): Promise<Response> {
  const timeoutId = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS)
  try {
    return await fetch(url, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
      signal: controller.signal,
    })
  } finally {
    clearTimeout(timeoutId)
  }
}
