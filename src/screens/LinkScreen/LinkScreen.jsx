import { useEffect } from 'react'
import { BackHandler } from 'react-native'

import { device } from '../../device/index.js'
import { TripReplay } from '../../replay/index.js'
import { hostOf, useLinkServer } from '../../sharing/index.js'
import { formatTripDate } from '../../tools/tripFacts.js'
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

export default function LinkScreen ({ navigation, route: { params: { token, server, replay } } }) {
  const serverUrl = useLinkServer(server)
  const link = useLink(token, serverUrl)
  const boatName = link.status?.boatName
  const nothing = NOTHING_TO_SHOW[link.connection]
  const isInApp = device.platform !== 'web'
  const replayed = link.status?.trips.find(({ id, startAt }) => id === replay && startAt)
  const isReplaying = !!replayed

  useEffect(() => navigation.setOptions({ title: boatName ?? 'Shared trip' }), [navigation, boatName])

  useEffect(() => {
    if (!isReplaying || device.platform !== 'android') return
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      navigation.setParams({ replay: undefined })
      return true
    })
    return () => listener.remove()
  }, [navigation, isReplaying])

  // The replay is part of this screen, so that the link's socket stays open and a revocation ends it at once.
  if (replayed) {
    const close = { icon: 'close', label: 'Close the replay', onPress: () => navigation.setParams({ replay: undefined }) }
    return (
      <Screen title={boatName} subtitle={`Replay of ${formatTripDate(replayed)}`} actions={[close]} hasBack={false} isFilled>
        <TripReplay trip={replayed} boatName={boatName} shareToken={token} serverUrl={serverUrl} />
      </Screen>
    )
  }

  return (
    <Screen title={boatName ?? 'Boat Tracker'} subtitle={isInApp && serverUrl && hostOf(serverUrl)} hasBack={isInApp} isFilled>
      {link.status
        ? <LinkView key={token} token={token} serverUrl={serverUrl} {...link} />
        : nothing ? <EmptyState {...nothing} /> : <Skeleton rows={3} />}
    </Screen>
  )
}
