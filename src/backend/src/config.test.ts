import { X509Certificate } from 'node:crypto'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { afterAll, expect, test } from 'vitest'
import { createTestCertificateChain } from '../../../tests/support/backend/createTestCertificateChain'
import { readConfig } from './config'

const DATABASE_URL = 'postgres://localhost/belter'

const directory = mkdtempSync(join(tmpdir(), 'belter config '))
afterAll(() => rmSync(directory, { recursive: true }))

function createFile(name: string, content: string | Buffer) {
  const path = join(directory, name)
  writeFileSync(path, content)
  return path
}

test('needs only DATABASE_URL, and treats an empty variable as unset', () => {
  expect(readConfig({ DATABASE_URL, PORT: '', APPLE_APP_ID: '' })).toEqual({
    databaseUrl: DATABASE_URL,
    port: 3000,
    logLevel: 'info',
  })
})

test.each(['DER', 'PEM'])(
  'loads proxies, a key file and a %s certificate',
  (format) => {
    const { rootCertificate } = createTestCertificateChain()
    const serviceAccount = { client_email: 'a@belter.test', private_key: 'key' }

    const config = readConfig({
      DATABASE_URL,
      TRUSTED_PROXIES: '127.0.0.0/8, ::1',
      APPLE_APP_ID: '42',
      APPLE_ROOT_CERTIFICATE_FILE: createFile(
        'root.cer',
        format === 'DER'
          ? rootCertificate
          : new X509Certificate(rootCertificate).toString()
      ),
      GOOGLE_SERVICE_ACCOUNT_FILE: createFile(
        'key.json',
        `\uFEFF${JSON.stringify(serviceAccount)}\r\n`
      ),
    })

    expect(config).toMatchObject({
      trustedProxies: ['127.0.0.0/8', '::1'],
      appStore: { rootCertificate, appAppleId: 42, enableOnlineChecks: true },
      googlePlay: { serviceAccount },
    })
  }
)

test.each([
  ['PORT', '70000', /^PORT: .*65535, got "70000"$/],
  ['LOG_LEVEL', 'trace', /^LOG_LEVEL: .*got "trace"$/],
  ['TRUSTED_PROXIES', 'true', /^TRUSTED_PROXIES.0: .*CIDR ranges, got "true"$/],
  ['APPLE_APP_ID', '42', /together with APPLE_ROOT_CERTIFICATE_FILE/],
  [
    'GOOGLE_SERVICE_ACCOUNT_FILE',
    join(directory, 'absent'),
    /^GOOGLE_SERVICE_ACCOUNT_FILE: .*ENOENT[^;]*$/,
  ],
  [
    'GOOGLE_SERVICE_ACCOUNT_FILE',
    createFile('empty.json', '{}'),
    /FILE\.client_email/,
  ],
  [
    'DATABASE_URL',
    'mysql://user:secret@localhost',
    /^DATABASE_URL: must start with postgres:\/\/$/,
  ],
])('names an invalid %s', (name, value, expected) => {
  expect(() => readConfig({ DATABASE_URL, [name]: value })).toThrow(expected)
})
