// In order: Edge also calls itself Chrome, Chrome calls itself Safari, and Android calls itself Linux.
const BROWSERS = { Edge: /Edg/, Firefox: /Firefox|FxiOS/, Chrome: /Chrom|CriOS/, Safari: /Safari/ }
const SYSTEMS = { Android: /Android/, iOS: /iPhone|iPad/, Windows: /Windows/, macOS: /Mac OS/, Linux: /Linux|CrOS/ }

const recognise = patterns => Object.keys(patterns).find(name => patterns[name].test(navigator.userAgent))

export const identity = {
  platform: 'web',
  name: [recognise(BROWSERS) ?? 'Browser', recognise(SYSTEMS)].filter(Boolean).join(' on '),
  defaultServerUrl: window.location.origin
}
