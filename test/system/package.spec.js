// scripts/installCheck.js does the same with real installs, which take minutes and the registry.
import { execFileSync } from 'node:child_process'
import { mkdirSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { dirname, join, resolve } from 'node:path'

import { checkInstalledBtr } from '../support/installedBtr.js'

const readJson = path => JSON.parse(readFileSync(path, 'utf8'))

const folder = mkdtempSync(join(tmpdir(), 'btr-package-'))
afterAll(() => rmSync(folder, { recursive: true }))

test('the package runs outside the checkout with only its dependencies', async () => {
  const [{ filename }] = JSON.parse(execFileSync('npm', ['pack', '--json', '--ignore-scripts', '--pack-destination', folder]))
  execFileSync('tar', ['-xzf', filename], { cwd: folder })
  for (const name of Object.keys(readJson('package.json').dependencies)) {
    const link = join(folder, 'node_modules', name)
    mkdirSync(dirname(link), { recursive: true })
    symlinkSync(resolve('node_modules', name), link)
  }
  await expect(checkInstalledBtr(join(folder, 'package/bin/btr.js'), join(folder, 'data'))).resolves.toBeUndefined()
})

test('its dependencies pull in no React Native', () => {
  const needed = Object.entries(readJson('package-lock.json').packages).filter(([, { dev, devOptional }]) => !dev && !devOptional)
  expect(needed.length).toBeGreaterThan(20)
  expect(needed.map(([path]) => path).filter(path => /react-native|expo/.test(path))).toEqual([])
})
