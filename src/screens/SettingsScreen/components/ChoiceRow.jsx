import { useState } from 'react'

import { ChoiceDialog, Row } from '../../../ui/index.js'

export function ChoiceRow ({ icon, title, options, value, onChoose }) {
  const [isOpen, setIsOpen] = useState(false)

  return (
    <>
      <Row icon={icon} title={title} detail={options.find(option => option.value === value)?.label} onPress={() => setIsOpen(true)} />
      {isOpen && <ChoiceDialog title={title} options={options} value={value} onChoose={onChoose} onDismiss={() => setIsOpen(false)} />}
    </>
  )
}
