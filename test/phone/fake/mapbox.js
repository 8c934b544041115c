// The library's own offline managers, without its views. They load on first use, which most specs never make.
module.exports = {
  setAccessToken: async () => {},
  get offlineManagerLegacy () { return require('../../../node_modules/@rnmapbox/maps/lib/module/modules/offline/offlineManagerLegacy.js').default }
}
