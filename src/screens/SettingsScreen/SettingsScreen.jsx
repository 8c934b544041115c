import { useSelector } from 'react-redux'

import { selectUser } from '../../store/session/index.js'
import { Row, Screen, Section } from '../../ui/index.js'
import { DisplaySection } from './components/DisplaySection.jsx'
import { RecordingSection } from './components/RecordingSection.jsx'
import { SecuritySection } from './components/SecuritySection.jsx'
import { SignOutRow } from './components/SignOutRow.jsx'

export default function SettingsScreen ({ navigation }) {
  const user = useSelector(selectUser)

  return (
    <Screen title='Settings'>
      <DisplaySection />
      <RecordingSection />
      <Section title='Account'>
        <Row icon='account-outline' title={user?.displayName} detail={user?.email} />
        <SignOutRow />
      </Section>
      <SecuritySection />
      <Section title='Boat Tracker'>
        <Row icon='information-outline' title='About and credits' isLink onPress={() => navigation.navigate('About')} />
      </Section>
    </Screen>
  )
}
