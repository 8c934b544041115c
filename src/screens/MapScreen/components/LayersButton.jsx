import { useState } from 'react'

import { ChartButton } from '../../../chart/index.js'
import { Sheet } from '../../../ui/index.js'

/** Opens the Layers sheet, which holds `children`. */
export function LayersButton ({ children }) {
  const [isOpen, setIsOpen] = useState(false)

  return (
    <>
      <ChartButton icon='layers-outline' label='Layers' onPress={() => setIsOpen(true)} />
      {isOpen && <Sheet title='Layers' onDismiss={() => setIsOpen(false)}>{children}</Sheet>}
    </>
  )
}
