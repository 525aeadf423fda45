import { generateKeyPairSync, randomUUID, verify } from 'node:crypto'
import Fastify from 'fastify'
import type { GooglePlayConfig } from '../../../src/backend/src/receipts/createGooglePlayVerifier'

const PURCHASES_PATH =
  '/androidpublisher/v3/applications/app.belter.mic/purchases'

export function createServiceAccount(): GooglePlayConfig['serviceAccount'] {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 })
  return {
    client_email: 'verifier@belter.test',
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
  }
}

/** Google's OAuth token endpoint and the Play Developer API's purchase look-ups, on loopback. */
export async function startPlayApiMock() {
  const serviceAccount = createServiceAccount()
  const accessToken = randomUUID()
  /** By path below `purchases/`: the resource to return, or an error status. */
  const responses = new Map<string, object | number>()
  const app = Fastify()

  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, new URLSearchParams(String(body)))
  )
  app.post<{ Body: URLSearchParams }>('/*', ({ body }, reply) => {
    const [header, claims, signature] = String(body.get('assertion')).split('.')
    const isAuthentic = verify(
      'sha256',
      Buffer.from(`${header}.${claims}`),
      serviceAccount.private_key,
      Buffer.from(signature, 'base64url')
    )
    return isAuthentic
      ? reply.send({ access_token: accessToken, expires_in: 3600 })
      : reply.code(400).send({ error: 'invalid_grant' })
  })
  app.get<{ Params: { '*': string } }>(
    `${PURCHASES_PATH}/*`,
    ({ headers, params }, reply) => {
      const response =
        headers.authorization === `Bearer ${accessToken}`
          ? (responses.get(params['*']) ?? 400)
          : 401
      return typeof response === 'number'
        ? reply
            .code(response)
            .send({ error: { code: response, message: 'Request failed' } })
        : reply.send(response)
    }
  )

  const url = await app.listen({ host: '127.0.0.1', port: 0 })
  const config: GooglePlayConfig = {
    serviceAccount,
    // The library's OAuth URL is a constant, so the transport replaces the origin.
    fetchImplementation: (input, options) =>
      fetch(url + new URL(String(input)).pathname, options),
  }
  return { config, responses, close: () => app.close() }
}
