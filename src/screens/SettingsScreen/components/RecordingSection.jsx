import { useNavigation } from '@react-navigation/native'
import { useSelector } from 'react-redux'

import { formatCount } from '../../../../lib/format.js'
import { selectIsLeading, selectRefusedCount, selectWaitingCount } from '../../../store/queue/index.js'
import { selectReadinessSteps } from '../../../store/readiness/index.js'
import { Row, Section, Tag } from '../../../ui/index.js'

const CENTRED = { alignSelf: 'center' }

function selectUploadSummary (state) {
  if (!selectIsLeading(state)) return 'Handled by another tab'
  const parts = Object.entries({ waiting: selectWaitingCount(state), refused: selectRefusedCount(state) })
    .filter(([, count]) => count > 0)
    .map(([what, count]) => `${formatCount(count, 'point')} ${what}`)
  return parts.join(', ') || 'Nothing is waiting'
}

export function RecordingSection () {
  const navigation = useNavigation()
  const stepsLeft = useSelector(selectReadinessSteps).filter(({ isDone }) => !isDone).length

  return (
    <Section title='Recording'>
      <Row
        icon='clipboard-check-outline'
        title='Recording guide'
        detail='Permissions and battery'
        right={stepsLeft > 0 && <Tag tone='caution' label={`${stepsLeft} to do`} style={CENTRED} />}
        isLink
        onPress={() => navigation.navigate('Guide')}
      />
      <Row
        icon='cloud-upload-outline'
        title='Uploads'
        detail={useSelector(selectUploadSummary)}
        isLink
        onPress={() => navigation.navigate('Uploads')}
      />
    </Section>
  )
}
