import { useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { metresFigure } from '../../../../lib/anchor/words.js'
import { formatDuration, formatPosition } from '../../../../lib/format.js'
import { Checks, RadiusField, useWatchStatus } from '../../../anchor/index.js'
import { useNow } from '../../../hooks/index.js'
import { isInContact, listenToWatch, orderAnchor, selectListenedWatch, selectMayOrder } from '../../../store/anchor/index.js'
import { selectBoats } from '../../../store/apis/boats.js'
import { toNumber } from '../../../tools/checkRule.js'
import { Banner, Button, ConfirmDialog, Divider, Figure, FormDialog, Row, Screen, Stack, SwitchRow, useNotice } from '../../../ui/index.js'
import { AnchorChart } from './AnchorChart.jsx'

const SOURCES = { phone: 'Armed from the phone', map: 'Armed from the map', device: 'Armed by the boat’s own device' }
const DRAG_HINT = '\nDrag the point A to where the anchor lies.'

function ListenRow ({ watch }) {
  const dispatch = useDispatch()
  const notify = useNotice()
  const isOn = useSelector(selectListenedWatch)?.id === watch.id

  async function change (isWanted) {
    const { error } = await dispatch(listenToWatch(isWanted ? watch.id : null))
    if (error) notify(error.message)
  }

  return (
    <SwitchRow
      icon={isOn ? 'bell-ring-outline' : 'bell-outline'}
      title='Stay connected'
      detail={isOn ? 'Its alarm sounds here in the background too, and so does lost contact.' : 'Its alarm sounds here only while the app is in front.'}
      value={isOn}
      onChange={change}
    />
  )
}

export function Watching ({ watch }) {
  const dispatch = useDispatch()
  const nowMs = useNow()
  const { message, ...status } = useWatchStatus(watch)
  const name = useSelector(state => selectBoats(state)?.find(({ id }) => id === watch.boatId)?.name)
  const mayOrder = useSelector(state => selectMayOrder(state, watch))
  const [dialog, setDialog] = useState(null)
  const close = () => setDialog(null)
  const order = details => dispatch(orderAnchor(watch, details))
  const ageMs = watch.deviceId ? Math.max(0, nowMs - watch.contactAt) : null
  const isCurrent = watch.deviceId ? isInContact(watch, nowMs) : true

  return (
    <Screen title='Anchor watch' subtitle={name} footer={mayOrder && <Button label='Disarm' isDanger onPress={() => setDialog('disarm')} />}>
      <Banner {...status} message={status.tone !== 'ok' && message} />
      <Stack isRow isPadded gap={5}>
        <Figure label='Distance' value={metresFigure(isCurrent ? watch.distanceM : null)} unit='m' />
        <Figure label='Radius' value={metresFigure(watch.radiusM)} unit='m' />
      </Stack>
      {watch.lat !== null && (
        <AnchorChart watch={watch} name={name ?? 'The boat'} staleMs={isCurrent ? null : ageMs} onMove={mayOrder && (place => order({ kind: 'change', ...place }))} />
      )}
      <Divider />
      <Row icon='anchor' title={SOURCES[watch.armedBy]} detail={watch.lat !== null && formatPosition(watch) + (mayOrder ? DRAG_HINT : '')} />
      {watch.deviceId
        ? <Row icon='access-point' title={`Kept by ${watch.deviceName}`} detail={`Last contact ${formatDuration(ageMs)} ago`} />
        : <Row icon='cellphone' title='Kept by this device' detail='It must stay aboard. It needs no network.' />}
      {!!watch.deviceId && <ListenRow watch={watch} />}
      {mayOrder && <Row icon='radius-outline' title='Change the radius' onPress={() => setDialog('radius')} />}
      <Checks />

      {dialog === 'radius' && (
        <FormDialog
          title='Change the radius'
          defaultValues={{ radiusM: String(watch.radiusM) }}
          onSubmit={({ radiusM }) => order({ kind: 'change', radiusM: toNumber(radiusM) })}
          onDismiss={close}
        >
          {({ control, submit }) => <RadiusField control={control} onSubmitEditing={submit} />}
        </FormDialog>
      )}
      {dialog === 'disarm' && (
        <ConfirmDialog
          title='Disarm the anchor watch?'
          message='No alarm will sound if the boat drags.'
          confirmLabel='Disarm'
          isDanger
          onConfirm={() => order({ kind: 'disarm' })}
          onDismiss={close}
        />
      )}
    </Screen>
  )
}
