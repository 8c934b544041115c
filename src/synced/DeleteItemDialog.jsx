import { useDispatch } from 'react-redux'

import { deleteItem } from '../store/synced/index.js'
import { ConfirmDialog } from '../ui/index.js'

export function DeleteItemDialog ({ collection, item: { id, name }, onDismiss }) {
  const dispatch = useDispatch()

  return (
    <ConfirmDialog
      title={`Delete “${name}”?`}
      message='It is deleted on every device. This can’t be undone.'
      confirmLabel='Delete'
      isDanger
      onConfirm={() => dispatch(deleteItem(collection, id))}
      onDismiss={onDismiss}
    />
  )
}
