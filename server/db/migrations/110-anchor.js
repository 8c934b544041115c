import { partOf, primary, required } from '../columns.js'

export async function up ({ schema }) {
  await schema.createTable('deviceTokens')
    .addColumn('id', 'text', primary)
    .addColumn('boatId', 'text', partOf('boats.id'))
    .addColumn('name', 'text', required)
    .addColumn('tokenHash', 'text', column => column.notNull().unique())
    .addColumn('createdAt', 'bigint', required)
    .addColumn('usedAt', 'bigint')
    .execute()
  await schema.createIndex('deviceTokensByBoat').on('deviceTokens').column('boatId').execute()

  // `watch` and `body` are JSON, which the server only passes on.
  await schema.createTable('anchorDevices')
    .addColumn('boatId', 'text', partOf('boats.id'))
    .addColumn('deviceId', 'text', required)
    .addColumn('deviceName', 'text', required)
    .addColumn('isStandingBy', 'integer', required)
    .addColumn('contactAt', 'bigint', required)
    .addColumn('watch', 'text')
    .addPrimaryKeyConstraint('anchorDevicesKey', ['boatId', 'deviceId'])
    .execute()

  await schema.createTable('anchorOrders')
    .addColumn('id', 'text', primary)
    .addColumn('boatId', 'text', required)
    .addColumn('deviceId', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('expiresAt', 'bigint')
    .addForeignKeyConstraint('anchorOrdersDevice', ['boatId', 'deviceId'], 'anchorDevices', ['boatId', 'deviceId'],
      key => key.onDelete('cascade'))
    .execute()
  await schema.createIndex('anchorOrdersByDevice').on('anchorOrders').columns(['boatId', 'deviceId']).execute()
}
