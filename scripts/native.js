// What can be checked of a phone build without Gradle or Xcode: that every native library is linked, that its
// code generation passes, and that both bundles, made as a release build makes them, compile under Hermes.
// Usage: node scripts/native.js [android|ios]
import { execFileSync } from 'node:child_process'
import { existsSync, mkdirSync, readFileSync, statSync } from 'node:fs'
import { createRequire } from 'node:module'
import { dirname, join } from 'node:path'
import { fileURLToPath } from 'node:url'

const ROOT = fileURLToPath(new URL('..', import.meta.url))
const PLATFORMS = process.argv[2] ? [process.argv[2]] : ['android', 'ios']
const HERMESC = { linux: 'linux64-bin/hermesc', darwin: 'osx-bin/hermesc', win32: 'win64-bin/hermesc.exe' }

const { resolve } = createRequire(import.meta.url)
const inPackage = (name, file) => join(dirname(resolve(`${name}/package.json`)), file)

function run (program, args) {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'production' }
  return execFileSync(program, args, { cwd: ROOT, env, encoding: 'utf8', stdio: 'pipe', maxBuffer: Infinity })
}

const runNode = (script, ...args) => run(process.execPath, [script, ...args])

function bundle (platform, file) {
  runNode(
    inPackage('expo', 'bin/cli'), 'export:embed', '--platform', platform, '--dev', 'false', '--minify', 'false',
    '--entry-file', 'index.js', '--bundle-output', file, '--sourcemap-output', `${file}.map`, '--assets-dest', dirname(file)
  )
  return `${(statSync(file).size / 1e6).toFixed(1)} MB`
}

function compile (platform, file) {
  if (process.platform === 'linux' && process.arch !== 'x64') return 'skipped: hermesc has no build for Linux on Arm'
  // Without the optimiser, which takes six times as long. It is the parser that refuses code.
  const hermesc = inPackage('hermes-compiler', `hermesc/${HERMESC[process.platform]}`)
  run(hermesc, ['-w', '-O0', '-emit-binary', '-out', `${file}.hbc`, file])
  return 'passed'
}

// A package whose JavaScript is bundled while its native half is not linked crashes the app at launch.
function checkLinks (platform, file) {
  const autolink = (...args) => JSON.parse(runNode(inPackage('expo', 'bin/autolinking'), ...args, '--json'))
  const linked = new Set([
    ...Object.keys(autolink('react-native-config', '--platform', platform).dependencies),
    ...autolink('resolve', '--platform', platform === 'ios' ? 'apple' : platform).modules.map(({ packageName }) => packageName)
  ])

  const { sources } = JSON.parse(readFileSync(`${file}.map`, 'utf8'))
  const bundled = new Set(sources.flatMap(source => /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source)?.[1] ?? []))
  const hasNativeCode = name => name !== 'react-native' && existsSync(join(ROOT, 'node_modules', name, platform))
  const unlinked = [...bundled].filter(name => hasNativeCode(name) && !linked.has(name))
  if (unlinked.length > 0) throw new Error(`Bundled but not linked: ${unlinked.join(', ')}`)
  return `${linked.size} libraries`
}

function generateCode (platform, file) {
  const script = inPackage('react-native', 'scripts/generate-codegen-artifacts.js')
  runNode(script, '--path', ROOT, '--targetPlatform', platform, '--outputPath', join(dirname(file), 'codegen'))
  return 'passed'
}

const STEPS = { bundle, hermesc: compile, autolinking: checkLinks, codegen: generateCode }

for (const platform of PLATFORMS) {
  const file = join(ROOT, '.cache/native', platform, 'main.jsbundle')
  mkdirSync(dirname(file), { recursive: true })
  for (const [name, step] of Object.entries(STEPS)) {
    try {
      console.log(`${platform} ${name}: ${step(platform, file)}`)
    } catch (error) {
      console.error(`${platform} ${name} failed\n${error.stdout ?? ''}${error.message}`)
      process.exit(1)
    }
  }
}
