import { Refusal, refuseOver } from '../../imports/refusal.js'
import { writeChart } from '../store/write.js'
import { addDepthGrid, MAX_GRID_BYTES, refuseUnlessMetres } from './depthGrid.js'

const GEOGRAPHIC = 2
const PIXEL_IS_POINT = 2
const METRE = 9001
// A strip or tile is unpacked whole.
const MAX_CHUNK_CELLS = 100e6

async function refuseIfCutShort ({ fileDirectory, isTiled }, size) {
  const prefix = isTiled ? 'Tile' : 'Strip'
  const [offsets, lengths] = await Promise.all(['Offsets', 'ByteCounts'].map(tag => fileDirectory.loadValue(prefix + tag)))
  if (offsets.some((offset, i) => Number(offset) + Number(lengths[i]) > size)) throw new Refusal('It is cut short.')
}

async function readGrid ({ path, name, size }) {
  const { fromFile } = await import('geotiff')
  const image = await (await fromFile(path)).getImage()
  const keys = image.getGeoKeys()
  if (keys?.GTModelTypeGeoKey !== GEOGRAPHIC) {
    throw new Refusal('Its grid is not in longitude and latitude. Convert it with "gdalwarp -t_srs EPSG:4326".')
  }
  if (image.getSamplesPerPixel() !== 1) throw new Refusal('It has several bands, as a picture does. A depth grid has one.')
  refuseOver(MAX_CHUNK_CELLS, image.getTileWidth() * image.getTileHeight(), 'cells in one strip')
  await refuseIfCutShort(image, size)

  const [[lon, lat], [lonStep, latStep]] = [image.getOrigin(), image.getResolution()]
  const [cols, rows] = [image.getWidth(), image.getHeight()]
  const toCentre = keys.GTRasterTypeGeoKey === PIXEL_IS_POINT ? 0 : 0.5
  const noData = image.getGDALNoData() ?? NaN
  const { SCALE = 1, OFFSET = 0, UNITTYPE } = await image.getGDALMetadata(0) ?? {}
  refuseUnlessMetres(UNITTYPE)
  if ((keys.VerticalUnitsGeoKey || METRE) !== METRE) refuseUnlessMetres(`EPSG:${keys.VerticalUnitsGeoKey}`)
  const [factor, offset] = [Number(SCALE), Number(OFFSET)]
  return {
    grid: { lon: lon + lonStep * toCentre, lat: lat + latStep * toCentre, lonStep, latStep, cols, rows },
    readRows: (from, to) => image.readRasters({ window: [0, from, cols, to], interleave: true }),
    toDepthM: value => value === noData || value === Math.fround(noData) ? NaN : -(value * factor + offset),
    description: `${name} ${JSON.stringify(await image.getGDALMetadata())}`
  }
}

export const geoTiffDepths = {
  title: 'GeoTIFF depth grid',
  maxBytes: MAX_GRID_BYTES,
  recognises: ({ head }) => ['II*\0', 'MM\0*', 'II+\0', 'MM\0+'].includes(head.slice(0, 4)),
  async run (file, { dataDir, progress }) {
    const source = await readGrid(file)
    return writeChart(dataDir, file.name, writer => addDepthGrid(writer, source, progress))
  }
}
