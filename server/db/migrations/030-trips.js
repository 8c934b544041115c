import { partOf, primary, required } from '../columns.js'

export async function up ({ schema }) {
  await schema.createTable('trips')
    .addColumn('id', 'text', primary)
    .addColumn('boatId', 'text', partOf('boats.id'))
    .addColumn('mode', 'text', required)
    .addColumn('startAt', 'bigint', required)
    .addColumn('endAt', 'bigint')
    .addColumn('endReason', 'text')
    .addColumn('deviceId', 'text')
    .addColumn('deviceName', 'text')
    .addColumn('note', 'text')
    .addColumn('createdAt', 'bigint', required)
    .execute()
  await schema.createIndex('tripsByBoat').on('trips').columns(['boatId', 'startAt']).execute()
}
