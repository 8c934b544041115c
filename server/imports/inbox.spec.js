import { appendFileSync, existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { box, geoJsonFile } from '../../test/support/chartFiles.js'
import { listCharts, removeChart } from '../chart/store/folder.js'
import { createInbox } from './inbox.js'

const ZONES = geoJsonFile([box([1, 2, 3, 4])])

let dataDir, logged

beforeEach(() => {
  dataDir = mkdtempSync(join(tmpdir(), 'btr-inbox-'))
  mkdirSync(inInbox('.'))
  logged = []
})
afterEach(() => rmSync(dataDir, { recursive: true }))

const inInbox = name => join(dataDir, 'inbox', name)
const imported = async () => (await listCharts(dataDir)).map(({ name }) => name)
const note = (_, message) => logged.push(message)
const openInbox = () => createInbox({ dataDir, log: { info: note, warn: note }, signal: new AbortController().signal })

async function settle (inbox) {
  await inbox.sweep()
  await inbox.sweep()
}

test('a file is left alone while it grows, or has the name of an unfinished one', async () => {
  const inbox = openInbox()
  for (const name of ['.zones.json.x1', 'zones.json.part']) writeFileSync(inInbox(name), ZONES)
  for (const piece of ZONES.match(/.{1,60}/g)) {
    appendFileSync(inInbox('zones.json'), piece)
    await inbox.sweep()
  }
  expect(logged).toEqual([])

  await inbox.sweep()
  expect(await imported()).toEqual(['zones.json'])
})

test('a copy that stalls is refused in a report, and imported once it is whole', async () => {
  const inbox = openInbox()
  const report = () => readFileSync(inInbox('reports/zones.json.txt'), 'utf8')
  writeFileSync(inInbox('zones.json'), ZONES.slice(0, 50))
  await settle(inbox)
  expect([report(), await imported()]).toEqual([expect.stringMatching(/^Refused zones.json. It is not whole JSON/), []])

  appendFileSync(inInbox('zones.json'), ZONES.slice(50))
  await settle(inbox)
  expect([report(), await imported()]).toEqual([expect.stringContaining('1 closed zone'), ['zones.json']])

  rmSync(inInbox('zones.json'))
  await inbox.sweep()
  expect([existsSync(inInbox('reports/zones.json.txt')), await imported()]).toEqual([false, ['zones.json']])
})

test('of several servers one imports a file, and neither a restart nor a removal brings it in again', async () => {
  const inboxes = [openInbox(), openInbox()]
  writeFileSync(inInbox('zones.json'), ZONES)
  await Promise.all(inboxes.map(settle))
  await removeChart(dataDir, 'zones.json')
  for (const inbox of [...inboxes, openInbox()]) await settle(inbox)

  expect([logged, await imported()]).toEqual([['Imported a file'], []])
})
