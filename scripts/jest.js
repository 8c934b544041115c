// Usage: node scripts/jest.js PROJECT[,PROJECT] [JEST OPTIONS]
import { spawnSync } from 'node:child_process'

const REACT_NATIVE_PROJECTS = ['screens', 'phone']

const [names, ...options] = process.argv.slice(2)
const projects = names.split(',')
const flags = projects.some(name => REACT_NATIVE_PROJECTS.includes(name))
  ? []
  : ['--experimental-vm-modules', '--disable-warning=ExperimentalWarning']

const command = [...flags, 'node_modules/jest/bin/jest.js', ...options, '--selectProjects', ...projects]
process.exitCode = spawnSync(process.execPath, command, { stdio: 'inherit' }).status ?? 1
