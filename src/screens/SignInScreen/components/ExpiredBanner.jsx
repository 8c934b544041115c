import { useSelector } from 'react-redux'

import { formatCount } from '../../../../lib/format.js'
import { selectWaitingCount } from '../../../store/queue/index.js'
import { selectPlan } from '../../../store/recording/index.js'
import { selectIsSessionExpired } from '../../../store/session/index.js'
import { Banner } from '../../../ui/index.js'

export function ExpiredBanner () {
  const isExpired = useSelector(selectIsSessionExpired)
  const isRecording = useSelector(selectPlan) !== null
  const waiting = useSelector(selectWaitingCount)
  if (!isExpired) return null

  const sentences = [
    isRecording && 'Recording goes on.',
    waiting > 0 ? `This device keeps ${formatCount(waiting, 'point')} until you sign in again.` : 'Nothing is lost. Sign in again to go on.'
  ]
  return <Banner icon='clock-alert-outline' title='Your sign-in has expired' message={sentences.filter(Boolean).join(' ')} />
}
