import { useState } from 'react'

import { ShareSheet } from '../../../sharing/index.js'
import { Button } from '../../../ui/index.js'

export function ShareButton ({ boat, trip, ...button }) {
  const [isOpen, setIsOpen] = useState(false)

  return (
    <>
      <Button kind='main' icon='share-variant-outline' label='Share' onPress={() => setIsOpen(true)} {...button} />
      {isOpen && <ShareSheet boat={boat} trip={trip} onDismiss={() => setIsOpen(false)} />}
    </>
  )
}
