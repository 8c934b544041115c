import { Banner } from './Banner.jsx'
import { Dialog } from './Dialog.jsx'
import { useAttempt } from './useAttempt.js'

/** Asks first. It closes once `onConfirm` is done, unless that resolves to `{ error }`, which it then shows. */
export function ConfirmDialog ({ confirmLabel, cancelLabel = 'Cancel', isDanger, onConfirm, onDismiss, children, ...dialog }) {
  const { attempt, isBusy, failure } = useAttempt(onConfirm, onDismiss)
  const actions = [
    { label: cancelLabel, onPress: onDismiss },
    { label: confirmLabel, kind: 'main', isDanger, isBusy, onPress: () => attempt() }
  ]

  return (
    <Dialog actions={actions} onDismiss={onDismiss} {...dialog}>
      {children}
      {!!failure && <Banner tone='caution' message={failure} />}
    </Dialog>
  )
}
