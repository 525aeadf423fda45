import { createRoot } from 'react-dom/client'
import { createApp } from '../../src/mobile/App'
import { createBrowserServices } from './createBrowserServices'
import { loadFonts } from './loadFonts'
import './page.css'
import { DeveloperPanel } from './panel/DeveloperPanel'
import { PhoneFrame } from './panel/PhoneFrame'

const services = createBrowserServices()
window.services = services
const App = createApp(services, PhoneFrame)

await loadFonts()
createRoot(document.getElementById('phone')!).render(<App />)
createRoot(document.getElementById('panel')!).render(
  <DeveloperPanel services={services} />
)
