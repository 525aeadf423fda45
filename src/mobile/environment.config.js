/** Names of the environment variables that are inlined into the JavaScript bundle. */
module.exports = [
  'BELTER_BACKEND_URL',
  'BELTER_PRIVACY_CONTACT',
  'BELTER_SENTRY_DSN',
]
