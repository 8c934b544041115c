// Runs in the page. By day only a track is strongly coloured: land, water and shore are pale.
function install () {
  const MIN_CHROMA = 90
  const { getContext } = HTMLCanvasElement.prototype
  HTMLCanvasElement.prototype.getContext = function (kind, options) {
    return getContext.call(this, kind, kind.startsWith('webgl') ? { ...options, preserveDrawingBuffer: true } : options)
  }

  window.countTrackPixels = () => {
    const chart = [...document.querySelectorAll('canvas')].findLast(canvas => canvas.checkVisibility())
    if (!chart?.width) return 0
    const copy = new OffscreenCanvas(chart.width, chart.height).getContext('2d', { willReadFrequently: true })
    copy.drawImage(chart, 0, 0)
    const { data } = copy.getImageData(0, 0, chart.width, chart.height)
    let count = 0
    for (let i = 0; i < data.length; i += 4) {
      if (Math.max(data[i], data[i + 1], data[i + 2]) - Math.min(data[i], data[i + 1], data[i + 2]) >= MIN_CHROMA) count++
    }
    return count
  }
}

/** Call it before the page opens. Resolves to a function that counts the pixels of track on the light chart in front. */
export async function watchDrawnTrack (page) {
  await page.addInitScript(install)
  return () => page.evaluate(() => window.countTrackPixels())
}
