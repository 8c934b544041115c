import { Row, Section } from '../../../ui/index.js'

export function BrowserLimits () {
  return (
    <Section title='In a browser'>
      <Row
        icon='check'
        title='Watch, browse and share'
        detail='The live chart, trips, crew and links all work as on the phone.'
      />
      <Row
        icon='check'
        title='Record while this page is in front'
        detail='Without a connection, points wait in this browser until it is back.'
      />
      <Row
        icon='close'
        title='No recording with the screen off'
        detail='A browser stops giving positions to a page that is hidden or closed. For a passage, use the phone app.'
      />
    </Section>
  )
}
