import { createPortal } from 'react-dom'
import { Modal } from 'react-native'

// react-native-web's Modal traps the focus and closes on Escape, which Paper's does not.
export function ModalLayer ({ label, onDismiss, children }) {
  return <Modal transparent aria-label={label} onRequestClose={onDismiss}>{children}</Modal>
}

export function TopLayer ({ children }) {
  return createPortal(<div style={{ position: 'fixed', inset: 'auto 0 0', zIndex: 10_000 }}>{children}</div>, document.body)
}
