import { existsSync } from 'node:fs'
import { resolve } from 'node:path'

import { startTrack } from '../support/trackProcess.js'
import { hull, offCentrePx, statusLine } from './support/chart.js'
import { expect, signIn, test } from './support/index.js'

const LOG = resolve('../shared/data/boat/nmea/baltic-crossing-busy-ais.nmea')

if (!existsSync(LOG)) console.log(`Skipping the replay off Møn: ${LOG} is not there.`)

async function readPosition (page) {
  const [, ...parts] = /(\d+)°([\d.]+)′N (\d+)°([\d.]+)′E$/.exec(await hull(page).getAttribute('aria-label')).map(Number)
  return { lat: parts[0] + parts[1] / 60, lon: parts[2] + parts[3] / 60 }
}

test('a real passage, replayed by btr track, shows the boat moving off Møn', async ({ page, server, skipper, boat }, { outputDir }) => {
  test.skip(!existsSync(LOG), 'The real logs are not there.')
  await signIn(page, skipper)
  await expect(statusLine(page)).toHaveText('Not recording')

  const args = ['--data', outputDir, '--replay', LOG, '--mode', 'race', '--speed', '20', '--shift-to-now']
  const tracker = startTrack({ server, as: skipper, boat, args })

  try {
    await expect(statusLine(page)).toHaveText(/^Live/)
    const first = await readPosition(page)
    // Within some 20 miles of Møns Klint.
    expect(Math.abs(first.lat - 54.97)).toBeLessThan(0.35)
    expect(Math.abs(first.lon - 12.55)).toBeLessThan(0.6)

    await expect(page.getByRole('group', { name: /^Trip 0\.[1-9]\d nm$/ })).toBeVisible()
    const later = await readPosition(page)
    expect(Math.hypot(later.lat - first.lat, later.lon - first.lon)).toBeGreaterThan(0.0005)
    await expect(page.getByRole('group', { name: /^SOG [1-9]\.\d kn$/ })).toBeVisible()
    await expect(page.getByRole('img', { name: /^Track colours/ })).toBeVisible()
    await expect.poll(() => offCentrePx(page)).toBeLessThan(5)
  } finally {
    await tracker.stop('SIGKILL')
  }
})
