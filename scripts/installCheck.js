// Installs the package for real, from a tarball and from this checkout's last commit, and runs each.
import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { existsSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { pathToFileURL } from 'node:url'

import { checkInstalledBtr } from '../test/support/installedBtr.js'

const npm = (args, cwd) => execFileSync('npm', [...args, '--loglevel=error'], { cwd, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] })

const folder = mkdtempSync(join(tmpdir(), 'btr-install-'))
const sources = {
  tarball: join(folder, npm(['pack', '--pack-destination', folder]).trim().split('\n').at(-1)),
  git: `git+${pathToFileURL('.')}`
}

for (const [name, source] of Object.entries(sources)) {
  const project = join(folder, name)
  mkdirSync(project)
  writeFileSync(join(project, 'package.json'), JSON.stringify({ allowScripts: { 'better-sqlite3': true } }))
  npm(['install', source], project)
  assert.ok(!existsSync(join(project, 'node_modules/react-native')), 'React Native was installed')
  await checkInstalledBtr(join(project, 'node_modules/.bin/btr'), join(project, 'data'))
  console.log(`Installed from ${name}, btr serves the portal.`)
}
rmSync(folder, { recursive: true })
