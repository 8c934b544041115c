import { Linking } from 'react-native'
import { useSelector } from 'react-redux'

import { hostOf } from '../../../sharing/index.js'
import { selectServerUrl } from '../../../store/session/index.js'
import { Banner, Row } from '../../../ui/index.js'
import { SignOutRow } from '../../SettingsScreen/components/SignOutRow.jsx'

/** The app has one account at a time, and an account is of no use on another server. */
export function OtherServer ({ token, serverUrl }) {
  const ownServerUrl = useSelector(selectServerUrl)

  return (
    <>
      <Banner
        tone='caution'
        icon='server-network'
        title='This invitation is from another server'
        message={`It belongs to ${hostOf(serverUrl)}, and you are signed in to ${hostOf(ownServerUrl)}. You need a separate account there.`}
      />
      <Row
        icon='open-in-new'
        title='Open in the browser'
        detail='The app stays signed in as it is.'
        onPress={() => Linking.openURL(`${serverUrl}/i/${encodeURIComponent(token)}`)}
      />
      <SignOutRow title='Sign out and switch server' />
    </>
  )
}
