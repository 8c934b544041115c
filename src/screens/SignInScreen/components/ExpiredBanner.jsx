import { useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { formatCount } from '../../../../lib/format.js'
import { selectWaitingCount } from '../../../store/queue/index.js'
import { selectPlan, stopRecording } from '../../../store/recording/index.js'
import { selectIsSessionExpired } from '../../../store/session/index.js'
import { Banner, ConfirmDialog } from '../../../ui/index.js'

export function ExpiredBanner () {
  const dispatch = useDispatch()
  const [isAsking, setIsAsking] = useState(false)
  const isExpired = useSelector(selectIsSessionExpired)
  const isRecording = useSelector(selectPlan) !== null
  const waiting = useSelector(selectWaitingCount)
  if (!isExpired) return null

  const sentences = [
    isRecording && 'Recording goes on.',
    waiting > 0
      ? `This device keeps ${formatCount(waiting, 'point')} until you sign in again.`
      : 'Nothing is lost. Sign in again to go on.'
  ]

  return (
    <>
      <Banner
        icon='clock-alert-outline'
        title='Your sign-in has expired'
        message={sentences.filter(Boolean).join(' ')}
        action={isRecording && { label: 'Stop recording', onPress: () => setIsAsking(true) }}
      />
      {isAsking && (
        <ConfirmDialog
          title='Stop recording?'
          message='The trip ends here, and is uploaded when you sign in again.'
          confirmLabel='Stop'
          onConfirm={() => dispatch(stopRecording())}
          onDismiss={() => setIsAsking(false)}
        />
      )}
    </>
  )
}
