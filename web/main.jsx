import { createRoot } from 'react-dom/client'

import App from '../src/App.jsx'
import { device } from '../src/device/index.js'
import { createAppStore } from '../src/store/index.js'
import { addFonts } from './fonts.js'
import { keepPortal } from './keepPortal.js'

addFonts()

const { store } = createAppStore(device)
keepPortal(store)

createRoot(document.getElementById('root')).render(<App store={store} />)
