// Usage: npm test [STEP...]. Runs every check, or those named, and goes on past a failure.
import { spawnSync } from 'node:child_process'
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs'

import { missingPackages } from './debianPackages.js'

const RESULTS = '.cache/test-results.json'

const jest = (projects, ...before) => [...before, 'scripts/jest.js', projects, '--maxWorkers=100%', '--json', `--outputFile=${RESULTS}`]

const STEPS = {
  lint: ['node_modules/eslint/bin/eslint.js', '--max-warnings=0', '.'],
  node: jest('lib,store,server'),
  postgres: jest('server', 'scripts/withPostgres.js'),
  system: jest('system'),
  field: jest('field'),
  app: jest('screens,phone'),
  browser: ['node_modules/@playwright/test/cli.js', 'test', '--reporter=dot,json'],
  native: ['scripts/native.js']
}

function readCounts () {
  if (!existsSync(RESULTS)) return { passed: 0, failed: 0, skipped: 0 }
  const { stats, numPassedTests, numFailedTests, numPendingTests } = JSON.parse(readFileSync(RESULTS, 'utf8'))
  return stats
    ? { passed: stats.expected, failed: stats.unexpected + stats.flaky, skipped: stats.skipped }
    : { passed: numPassedTests, failed: numFailedTests, skipped: numPendingTests }
}

function runStep (name) {
  console.log(`\n== ${name}`)
  rmSync(RESULTS, { force: true })
  const startedAt = Date.now()
  const env = { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: RESULTS }
  const isGood = spawnSync(process.execPath, STEPS[name], { stdio: 'inherit', env }).status === 0
  const counts = readCounts()
  return { name, isGood, seconds: Math.round((Date.now() - startedAt) / 1000), ...counts, failed: counts.failed || Number(!isGood) }
}

const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(STEPS)
if (!names.every(name => STEPS[name])) {
  console.error(`The steps are: ${Object.keys(STEPS).join(', ')}.`)
  process.exit(1)
}

const missing = missingPackages()
if (missing.length > 0) {
  console.error(`The tests need programs that are missing. On Debian: sudo apt-get install ${missing.join(' ')}`)
  process.exit(1)
}

mkdirSync('.cache', { recursive: true })
const results = names.map(runStep)
const total = field => results.reduce((sum, result) => sum + result[field], 0)

console.log()
for (const { name, isGood, seconds } of results) console.log(`${isGood ? 'ok    ' : 'FAILED'} ${name.padEnd(10)} ${seconds} s`)
console.log(`${total('passed')} passed, ${total('failed')} failed, ${total('skipped')} skipped`)
process.exitCode = results.every(result => result.isGood) ? 0 : 1
