import billing from './billing.json'
import legal from './legal.json'
import library from './library.json'
import screens from './screens.json'
import session from './session.json'

export const en = { ...billing, ...legal, ...library, ...screens, ...session }
