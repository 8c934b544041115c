import { useNavigation } from '@react-navigation/native'
import { shallowEqual, useSelector } from 'react-redux'

import { formatDuration } from '../../../lib/format.js'
import { CollisionBanner, SourceRow, useTraffic } from '../../ais/index.js'
import { selectGatewayBoat, selectInstruments } from '../../store/gateway/index.js'
import { Row, Screen, Section } from '../../ui/index.js'
import { GatewayRow } from './components/GatewayRow.jsx'
import { Readouts } from './components/Readouts.jsx'

const SOURCES = {
  gateway: () => ({ icon: 'gauge', title: 'Instruments: Gateway', detail: 'Over the boat’s Wi-Fi.' }),
  portal: ({ ageMs }) =>
    ({ icon: 'cloud-outline', title: 'Instruments: Portal', detail: `As the boat recorded them ${formatDuration(ageMs)} ago.` }),
  none: () => ({ icon: 'gauge-empty', title: 'Instruments: None', detail: 'Wind and depth need the boat’s NMEA gateway.' })
}

export default function InstrumentsScreen () {
  const navigation = useNavigation()
  const boat = useSelector(selectGatewayBoat)
  const instruments = useSelector(selectInstruments, shallowEqual)
  useTraffic()

  return (
    <Screen title='Instruments' subtitle={boat?.name}>
      <CollisionBanner />
      <Readouts instruments={instruments} />
      <Section title='Sources'>
        <Row {...SOURCES[instruments.source](instruments)} />
        <SourceRow isLink onPress={() => navigation.navigate('Traffic')} />
        {!!boat && <GatewayRow boat={boat} isHeard={instruments.source === 'gateway'} />}
      </Section>
    </Screen>
  )
}
