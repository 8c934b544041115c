import { useDispatch, useSelector } from 'react-redux'

import { RULES } from '../../../../lib/rules.js'
import { saveItem, selectItems } from '../../../store/synced/index.js'
import { freeName } from '../../../tools/freeName.js'
import { Field, FormDialog } from '../../../ui/index.js'

export function SaveDialog ({ route, draft, onSaved, onDismiss }) {
  const dispatch = useDispatch()
  const offeredName = useSelector(state => route.name ?? freeName('Route', selectItems(state, 'routes')))
  const losesPlan = route.kind === 'weather' && draft.isChanged

  async function save ({ name }) {
    const drawn = draft.isChanged && { kind: 'manual', params: undefined, points: draft.points.map(({ lat, lon }) => ({ lat, lon })) }
    const saved = await dispatch(saveItem('routes', { ...route, ...drawn, name: name.trim() }))
    if (saved.id) onSaved()
    return saved
  }

  return (
    <FormDialog
      title='Save route'
      message={losesPlan && 'It becomes a hand-drawn route: its times are dropped, and nothing checks it for land or depth.'}
      defaultValues={{ name: offeredName }}
      onSubmit={save}
      onDismiss={onDismiss}
    >
      {({ control, submit }) => (
        <Field control={control} name='name' label='Name' kind='name' rule={RULES.itemName} autoFocus selectTextOnFocus onSubmitEditing={submit} />
      )}
    </FormDialog>
  )
}
