/** Values fixed when the app is built. */
export interface AppConfig {
  platform: 'ios' | 'android' | 'web'
  appVersion: string
  /** Base URL of the backend; null disables analytics and receipt verification. */
  backendUrl: string | null
  /** The publisher's email address or URL. Without it, the privacy text has no contact section. */
  privacyContact?: string
}
