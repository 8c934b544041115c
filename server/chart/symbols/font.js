// The symbols as a font, not a sprite: a style can colour a glyph for day and night, and loads without it.
import Pbf from 'pbf'

import { SYMBOL_FONT } from '../../../lib/chart/detailLayers.js'
import { symbolsByLetter } from './shapes.js'

// The box that every symbol fits in.
const [LEFT, RIGHT, BOTTOM, TOP] = [-20, 30, -30, 56]
// What both maps assume of a glyph: its margin, the reach of its distances, the value of its edge, and how far above
// the anchor a centred line of text begins.
const [MARGIN, RADIUS, EDGE, LINE_TOP] = [3, 8, 0.75, 17]
const ADVANCE = 32

function bitmapOf (shape) {
  const [width, height] = [RIGHT - LEFT + 2 * MARGIN, TOP - BOTTOM + 2 * MARGIN]
  return Uint8ClampedArray.from({ length: width * height }, (_, i) =>
    255 * (EDGE - shape(LEFT - MARGIN + i % width + 0.5, TOP + MARGIN - Math.floor(i / width) - 0.5) / RADIUS))
}

function writeGlyph ([letter, shape], pbf) {
  pbf.writeVarintField(1, letter.charCodeAt(0))
  pbf.writeBytesField(2, bitmapOf(shape))
  pbf.writeVarintField(3, RIGHT - LEFT)
  pbf.writeVarintField(4, TOP - BOTTOM)
  pbf.writeSVarintField(5, LEFT + ADVANCE / 2)
  pbf.writeSVarintField(6, TOP - LINE_TOP)
  pbf.writeVarintField(7, ADVANCE)
}

/** The glyphs 0 to 255. It takes a moment, so it runs on a worker. */
export default function makeSymbolFont () {
  const pbf = new Pbf()
  pbf.writeMessage(1, symbols => {
    pbf.writeStringField(1, SYMBOL_FONT)
    pbf.writeStringField(2, '0-255')
    for (const symbol of symbols) pbf.writeMessage(3, writeGlyph, symbol)
  }, symbolsByLetter())
  return pbf.finish()
}
