import {
  RECEIPT_VERIFICATION_PATH,
  receiptResponseSchema,
} from '@belter/api-schema'
import { afterAll, describe, expect, onTestFinished, test } from 'vitest'
import { createTestCertificateChain } from '../../../../tests/support/backend/createTestCertificateChain'
import { createTestDatabase } from '../../../../tests/support/backend/createTestDatabase'
import { postBody } from '../../../../tests/support/backend/requests'
import {
  createServiceAccount,
  startPlayApiMock,
} from '../../../../tests/support/backend/startPlayApiMock'
import { startDownloadServer } from '../../../../tests/support/testFixtures'
import type { ServerConfig } from '../config'
import { startServer } from '../startServer'

const FUTURE = '2099-01-01T00:00:00.000Z'
const PAST = '2021-01-01T00:00:00.000Z'
const NOT_PRO = { isPro: false, productId: null, expiresAt: null }
const LIFETIME = { isPro: true, productId: 'lifetime', expiresAt: null }
const YEARLY = { isPro: true, productId: 'yearly', expiresAt: FUTURE }

const chain = createTestCertificateChain()
const playApi = await startPlayApiMock()
const database = await createTestDatabase()
const baseConfig: ServerConfig = {
  databaseUrl: database.url,
  port: 0,
  logLevel: 'silent',
}
const server = await startServer({
  ...baseConfig,
  appStore: {
    rootCertificate: chain.rootCertificate,
    appAppleId: 1,
    enableOnlineChecks: false,
  },
  googlePlay: playApi.config,
})
afterAll(async () => {
  await Promise.all([server.close(), playApi.close()])
  await database.drop()
})

function postReceipt(
  platform: string,
  productId: string,
  receipt: string,
  serverUrl = server.url
) {
  return postBody(
    serverUrl + RECEIPT_VERIFICATION_PATH,
    JSON.stringify({ platform, productId, receipt })
  )
}

function createErrorResponse(status: number, messagePattern: RegExp) {
  return { status, body: { message: expect.stringMatching(messagePattern) } }
}

test.each(['ios', 'android'])(
  '%s without credentials gives 404',
  async (platform) => {
    const { url, close } = await startServer(baseConfig)
    onTestFinished(close)

    expect(await postReceipt(platform, 'lifetime', 'token', url)).toEqual(
      createErrorResponse(404, /not configured/)
    )
  }
)

test('an OCSP responder that never answers gives 503 at the deadline', async () => {
  const { rootCertificate, signTransaction } = createTestCertificateChain(
    await startDownloadServer(() => {})
  )
  const { url, close } = await startServer({
    ...baseConfig,
    receiptTimeoutMs: 500,
    appStore: { rootCertificate, appAppleId: 1, enableOnlineChecks: true },
  })
  onTestFinished(close)

  expect(
    await postReceipt('ios', 'lifetime', signTransaction({}), url)
  ).toEqual(createErrorResponse(503, /no verdict within 500 ms/))
})

test.each([
  ['empty', ''],
  ['NUL', 'token\0'],
  ['dot-segment', '..'],
  ['overlong', 'a'.repeat(32_769)],
])('the %s receipt gives 400', async (_name, receipt) => {
  expect(await postReceipt('android', 'yearly', receipt)).toEqual(
    createErrorResponse(400, /^body\.receipt: /)
  )
})

describe('App Store', () => {
  const transaction = {
    bundleId: 'app.belter.mic',
    environment: 'Production',
    productId: 'yearly',
    expiresDate: Date.parse(FUTURE),
    signedDate: Date.parse(PAST),
  }
  const createReceipt = (overrides: object) =>
    chain.signTransaction({ ...transaction, ...overrides })

  test.each([
    ['an active subscription', {}, YEARLY],
    ['a sandbox subscription', { environment: 'Sandbox' }, YEARLY],
    [
      'a lifetime purchase',
      { productId: 'lifetime', expiresDate: undefined },
      LIFETIME,
    ],
    ['an expired subscription', { expiresDate: Date.parse(PAST) }, NOT_PRO],
    ['a subscription without expiry', { expiresDate: undefined }, NOT_PRO],
    ['a refund', { revocationDate: Date.parse(PAST) }, NOT_PRO],
  ])('reports %s', async (_name, overrides, expected) => {
    const { productId } = { ...transaction, ...overrides }
    const { body } = await postReceipt(
      'ios',
      productId,
      createReceipt(overrides)
    )

    expect(receiptResponseSchema.parse(body)).toEqual(expected)
  })

  const otherSignature = createReceipt({ productId: 'weekly' }).split('.')[2]
  test.each([
    [
      'another root',
      createTestCertificateChain().signTransaction(transaction),
      /VERIFICATION_FAILURE/,
    ],
    [
      'an edited payload',
      createReceipt({}).replace(/[^.]+$/, otherSignature),
      /VERIFICATION_FAILURE/,
    ],
    [
      'another app',
      createReceipt({ bundleId: 'app.other' }),
      /INVALID_APP_IDENTIFIER/,
    ],
    [
      'the Xcode environment',
      createReceipt({ environment: 'Xcode' }),
      /INVALID_ENVIRONMENT/,
    ],
    [
      'another product',
      createReceipt({ productId: 'weekly' }),
      /productId is yearly, but the receipt is for weekly/,
    ],
    ['no JWS structure', 'receipt', /FAILURE/],
  ])('refuses a receipt with %s', async (_name, receipt, expected) => {
    expect(await postReceipt('ios', 'yearly', receipt)).toEqual(
      createErrorResponse(422, expected)
    )
  })
})

describe('Google Play', () => {
  function setSubscription(
    state: string,
    expiryTime?: string,
    token = 'token'
  ) {
    playApi.responses.set(`subscriptionsv2/tokens/${token}`, {
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
      lineItems: [{ productId: 'yearly', expiryTime }],
    })
  }

  test.each([
    [0, LIFETIME],
    [1, NOT_PRO],
    [2, NOT_PRO],
  ])('reports a lifetime purchase in state %i', async (purchaseState, body) => {
    playApi.responses.set('products/lifetime/tokens/token', { purchaseState })

    expect(await postReceipt('android', 'lifetime', 'token')).toEqual({
      status: 200,
      body,
    })
  })

  test.each([
    ['ACTIVE', FUTURE, YEARLY],
    ['IN_GRACE_PERIOD', FUTURE, YEARLY],
    ['CANCELED', FUTURE, YEARLY],
    ['CANCELED', PAST, NOT_PRO],
    ['EXPIRED', PAST, NOT_PRO],
    ['ON_HOLD', FUTURE, NOT_PRO],
    ['PENDING', undefined, NOT_PRO],
  ])(
    'reports a subscription in state %s until %s',
    async (state, expiryTime, body) => {
      setSubscription(state, expiryTime)

      expect(await postReceipt('android', 'yearly', 'token')).toEqual({
        status: 200,
        body,
      })
    }
  )

  test('refuses the token of another product', async () => {
    setSubscription('ACTIVE', FUTURE)

    expect(await postReceipt('android', 'weekly', 'token')).toEqual(
      createErrorResponse(422, /receipt is for yearly/)
    )
  })

  test('keeps URL syntax in a token as text', async () => {
    const token = 'a/../b?c=d#e'
    setSubscription('ACTIVE', FUTURE, token)

    expect((await postReceipt('android', 'yearly', token)).body).toEqual(YEARLY)
  })

  test.each([
    [400, 422],
    [410, 422],
    [403, 503],
    [429, 503],
    [500, 503],
  ])('maps API status %i to %i', async (apiStatus, expectedStatus) => {
    playApi.responses.set('subscriptionsv2/tokens/token', apiStatus)

    expect(await postReceipt('android', 'yearly', 'token')).toEqual(
      createErrorResponse(expectedStatus, /Google Play/)
    )
  })

  test('does not report a refused service account as a refused receipt', async () => {
    const { url, close } = await startServer({
      ...baseConfig,
      googlePlay: { ...playApi.config, serviceAccount: createServiceAccount() },
    })
    onTestFinished(close)

    expect(await postReceipt('android', 'yearly', 'token', url)).toEqual(
      createErrorResponse(503, /authentication failed/)
    )
  })
})
