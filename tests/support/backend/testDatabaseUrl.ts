import { userInfo } from 'node:os'

/** Tests create and drop their own databases through this connection. */
export const TEST_DATABASE_URL =
  process.env.DATABASE_URL ??
  `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/postgres`
