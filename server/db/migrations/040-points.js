import { partOf, required } from '../columns.js'

// server/points/README.md explains these tables.
export async function up ({ schema }) {
  await schema.createTable('tracks')
    .addColumn('tripId', 'text', column => partOf('trips.id')(column).primaryKey())
    .addColumn('pointCount', 'integer', required)
    .addColumn('distanceNm', 'double precision', required)
    .addColumn('maxSogKn', 'double precision')
    .addColumn('lastPointAt', 'bigint')
    .addColumn('tail', 'bytea')
    .execute()

  await schema.createTable('trackChunks')
    .addColumn('tripId', 'text', partOf('trips.id'))
    .addColumn('lastPointAt', 'bigint', required)
    .addColumn('points', 'bytea', required)
    .addPrimaryKeyConstraint('trackChunksKey', ['tripId', 'lastPointAt'])
    .execute()

  // `tripId` has no foreign key, which would need an index that every upload updates.
  await schema.createTable('boatContacts')
    .addColumn('boatId', 'text', column => partOf('boats.id')(column).primaryKey())
    .addColumn('tripId', 'text')
    .addColumn('position', 'bytea')
    .addColumn('contactAt', 'bigint')
    .addColumn('batteryPercent', 'double precision')
    .addColumn('stationarySince', 'bigint')
    .execute()
}
