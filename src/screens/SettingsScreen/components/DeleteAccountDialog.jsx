import { useDispatch, useSelector } from 'react-redux'

import { deleteAccount } from '../../../store/apis/account.js'
import { selectBoats } from '../../../store/apis/boats.js'
import { Field, FormDialog, useNotice } from '../../../ui/index.js'

export function DeleteAccountDialog ({ onDismiss }) {
  const dispatch = useDispatch()
  const notify = useNotice()
  const owned = useSelector(selectBoats)?.filter(({ role }) => role === 'owner').map(({ name }) => name) ?? []
  const boats = owned.length > 0 ? ` So are your boats (${owned.join(', ')}) with all their trips and links. Export what you want to keep first.` : ''

  async function remove ({ password }) {
    const { error } = await dispatch(deleteAccount(password))
    if (!error) notify('Your account was deleted')
    return { error }
  }

  return (
    <FormDialog
      title='Delete your account?'
      message={`It is deleted for good.${boats}`}
      submitLabel='Delete for good'
      isDanger
      defaultValues={{ password: '' }}
      onSubmit={remove}
      onDismiss={onDismiss}
    >
      {({ control }) => <Field control={control} name='password' label='Your password' kind='password' />}
    </FormDialog>
  )
}
