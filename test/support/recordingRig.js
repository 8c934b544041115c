import { fromWire } from '../../lib/track/point.js'
import { selectIsDrained } from '../../src/store/queue/index.js'
import { startRecording } from '../../src/store/recording/index.js'
import { RECORDER_SERVICES } from '../../src/store/services.js'
import { startServer } from './server.js'
import { createTestApp } from './testDevice.js'

/** For a spec file: one server, and for each test a new skipper and boat, with `rig.app` signed in. */
export function setUpRecordingRig (services = RECORDER_SERVICES) {
  const apps = []
  const rig = {
    async launch (options) {
      apps.push(await createTestApp({ services, ...options }))
      return apps.at(-1)
    },

    /** Stops the app, and starts a new one on the same storage. */
    async restart (options) {
      const { storage, clock, boat } = rig.app
      await rig.app.dispose()
      rig.app = await rig.launch({ storage, clock, boat, ...options })
    },

    record: (mode, options, app = rig.app) => app.dispatch(startRecording({ boatId: rig.boat.id, mode, ...options })),

    /** The boat's trips on the server, oldest first, each with its `points`, once the app has sent all it can. */
    async uploaded () {
      await rig.app.until(selectIsDrained)
      const trips = await rig.server.api(rig.skipper, 'GET', `/boats/${rig.boat.id}/trips`)
      const pointsOf = async ({ id }) => (await rig.server.api(rig.skipper, 'GET', `/trips/${id}/points?limit=20000`)).map(fromWire)
      return Promise.all(trips.reverse().map(async trip => ({ ...trip, points: await pointsOf(trip) })))
    }
  }

  beforeAll(async () => { rig.server = await startServer() })
  afterAll(() => rig.server.close())

  beforeEach(async () => {
    rig.skipper = await rig.server.signUp()
    rig.boat = await rig.server.addBoat(rig.skipper)
    rig.app = await rig.launch()
    await rig.app.signIn(rig.server, rig.skipper)
  })
  afterEach(() => Promise.all(apps.splice(0).map(app => app.dispose())))

  return rig
}
