import { useEffect } from 'react'

import { device } from '../../device/index.js'
import { hostOf, useLinkServer } from '../../sharing/index.js'
import { EmptyState, Screen, Skeleton } from '../../ui/index.js'
import { LinkView } from './components/LinkView.jsx'
import { useLink } from './useLink.js'

const NOTHING_TO_SHOW = {
  dead: {
    icon: 'link-variant-off',
    title: 'This link is no longer active',
    message: 'It has expired, or the skipper has stopped sharing. That says nothing about the boat. Ask the skipper for a new link.'
  },
  unreachable: {
    icon: 'cloud-off-outline',
    title: 'This page can’t connect',
    message: 'The trouble is with your connection or the server, not with the boat. It keeps trying by itself.'
  }
}

export default function LinkScreen ({ navigation, route: { params: { token, server } } }) {
  const serverUrl = useLinkServer(server)
  const link = useLink(token, serverUrl)
  const boatName = link.status?.boatName
  const nothing = NOTHING_TO_SHOW[link.connection]
  const isInApp = device.platform !== 'web'

  useEffect(() => navigation.setOptions({ title: boatName ?? 'Shared trip' }), [navigation, boatName])

  return (
    <Screen title={boatName ?? 'Boat Tracker'} subtitle={isInApp && serverUrl && hostOf(serverUrl)} hasBack={isInApp} isFilled>
      {link.status
        ? <LinkView key={token} token={token} serverUrl={serverUrl} {...link} />
        : nothing ? <EmptyState {...nothing} /> : <Skeleton rows={3} />}
    </Screen>
  )
}
