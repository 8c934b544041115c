import { useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { formatCount } from '../../../../lib/format.js'
import { selectIsKeepingWatch } from '../../../store/anchor/index.js'
import { selectRefusedCount, selectWaitingCount } from '../../../store/queue/index.js'
import { selectPlan } from '../../../store/recording/index.js'
import { signOut } from '../../../store/session/index.js'
import { selectUnsentCount } from '../../../store/synced/index.js'
import { Banner, ConfirmDialog, Row } from '../../../ui/index.js'

function SignOutDialog ({ onDismiss }) {
  const dispatch = useDispatch()
  const isRecording = useSelector(selectPlan) !== null
  const isKeepingWatch = useSelector(selectIsKeepingWatch)
  const unsent = useSelector(selectWaitingCount) + useSelector(selectRefusedCount)
  const unsynced = useSelector(selectUnsentCount)

  return (
    <ConfirmDialog
      title='Sign out?'
      message='Signing in again needs your password and a connection.'
      confirmLabel={isRecording ? 'Stop and sign out' : 'Sign out'}
      onConfirm={() => dispatch(signOut())}
      onDismiss={onDismiss}
    >
      {isRecording && (
        <Banner tone='caution' icon='record-circle-outline' title='Recording is on' message='Signing out ends the trip.' />
      )}
      {isKeepingWatch && <Banner tone='caution' icon='anchor' title='Anchor watch is on' message='Signing out disarms it.' />}
      {unsent > 0 && (
        <Banner
          tone='caution'
          icon='cloud-upload-outline'
          title={`${formatCount(unsent, 'point')} not uploaded yet`}
          message='They stay on this device, and nobody sees them until you sign in here again.'
        />
      )}
      {unsynced > 0 && (
        <Banner
          tone='caution'
          icon='cloud-sync-outline'
          title={`${formatCount(unsynced, 'change')} not synced yet`}
          message='Changes to routes and waypoints wait on this device until you sign in here again.'
        />
      )}
    </ConfirmDialog>
  )
}

export function SignOutRow ({ title = 'Sign out' }) {
  const [isAsking, setIsAsking] = useState(false)

  return (
    <>
      <Row icon='logout' title={title} onPress={() => setIsAsking(true)} />
      {isAsking && <SignOutDialog onDismiss={() => setIsAsking(false)} />}
    </>
  )
}
