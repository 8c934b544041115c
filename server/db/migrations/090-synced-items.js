import { partOf, primary, required } from '../columns.js'

export async function up ({ schema }) {
  await schema.createTable('syncedItems')
    .addColumn('id', 'text', primary)
    .addColumn('collection', 'text', required)
    .addColumn('ownerId', 'text', partOf('users.id'))
    .addColumn('boatId', 'text', column => column.references('boats.id').onDelete('cascade'))
    .addColumn('fields', 'text', required)
    .addColumn('updatedAt', 'bigint', required)
    .execute()
  await schema.createIndex('syncedItemsByOwner').on('syncedItems').columns(['ownerId', 'collection']).execute()
  await schema.createIndex('syncedItemsByBoat').on('syncedItems').column('boatId').execute()
}
