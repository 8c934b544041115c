// Chart conventions: buff land and white water by day. Red is kept for danger and magenta for routes,
// so the speed ramp uses neither. It also grows lighter with speed, which reads without colour vision.
export const CHART_PALETTES = {
  light: {
    missing: '#D5D9DD',
    water: '#F1F8FC',
    shore: '#BFE0F2',
    lake: '#D9ECF7',
    land: '#F1E3B9',
    coast: '#7C7458',
    graticule: '#B4C8D6',
    graticuleName: '#587387',
    label: '#4A4432',
    labelHalo: '#F8F0D8',
    ink: '#10283C',
    paper: '#FFFFFF',
    ownBoat: '#0B4F8A',
    otherBoat: '#0A7268',
    stale: '#7B858E',
    gap: '#56636F',
    trackCasing: '#17344D',
    speeds: ['#3743A8', '#2673CF', '#14A0C4', '#1DBB94', '#70CB45', '#CDD524', '#FFC21A']
  },
  dark: {
    missing: '#1C1F22',
    water: '#060D14',
    shore: '#0E2538',
    lake: '#0A1824',
    land: '#28251B',
    coast: '#5C5640',
    graticule: '#1A2A38',
    graticuleName: '#667E91',
    label: '#9C9479',
    labelHalo: '#15140F',
    ink: '#BCC9D4',
    paper: '#0A121A',
    ownBoat: '#7DB4E0',
    otherBoat: '#5DB5A8',
    stale: '#6C767F',
    gap: '#7B8792',
    trackCasing: '#04080C',
    speeds: ['#4A55A8', '#3A72B5', '#278FA8', '#269C80', '#5AA347', '#9CA32E', '#C99A26']
  }
}
