import { ChoiceList } from './ChoiceList.jsx'
import { Dialog } from './Dialog.jsx'

/** One tap chooses and closes. `options` are `{ value, label, detail? }`. */
export function ChoiceDialog ({ title, message, options, value, onChoose, onDismiss }) {
  function choose (chosen) {
    onChoose(chosen)
    onDismiss()
  }

  return (
    <Dialog title={title} message={message} actions={[{ label: 'Cancel', onPress: onDismiss }]} onDismiss={onDismiss}>
      <ChoiceList label={title} options={options} value={value} onChange={choose} />
    </Dialog>
  )
}
