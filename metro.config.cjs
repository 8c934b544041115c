const path = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)

// Build output and the server's data change while Metro runs, and hold nothing that the app imports.
const escapeRegExp = text => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')
const ownFolder = name => new RegExp(`^${escapeRegExp(path.join(__dirname, name, path.sep))}`)
config.resolver.blockList = [config.resolver.blockList, ['.cache', 'data', 'dist'].map(ownFolder)].flat()

module.exports = config
