import { partOf, primary, required } from '../columns.js'

// The tokens of invites and links are stored as they are, because the owner can copy them again.
export async function up ({ schema }) {
  await schema.createTable('invites')
    .addColumn('id', 'text', primary)
    .addColumn('boatId', 'text', partOf('boats.id'))
    .addColumn('email', 'text', required)
    .addColumn('token', 'text', column => column.notNull().unique())
    .addColumn('signUpEmail', 'text')
    .addColumn('createdAt', 'bigint', required)
    .addColumn('expiresAt', 'bigint', required)
    .addUniqueConstraint('invitesByBoat', ['boatId', 'email'])
    .execute()

  // A link to one trip has `onlyTripId`, and goes with that trip. One that follows the boat outlives its first.
  await schema.createTable('links')
    .addColumn('token', 'text', primary)
    .addColumn('boatId', 'text', partOf('boats.id'))
    .addColumn('onlyTripId', 'text', column => column.references('trips.id').onDelete('cascade'))
    .addColumn('firstTripId', 'text', column => column.references('trips.id').onDelete('set null'))
    .addColumn('hideRadiusM', 'integer')
    .addColumn('createdAt', 'bigint', required)
    .addColumn('expiresAt', 'bigint')
    .execute()
  await schema.createIndex('linksByBoat').on('links').column('boatId').execute()
  await schema.createIndex('linksByOnlyTrip').on('links').column('onlyTripId').execute()
  await schema.createIndex('linksByFirstTrip').on('links').column('firstTripId').execute()

  await schema.createTable('passwordResets')
    .addColumn('tokenHash', 'text', primary)
    .addColumn('userId', 'text', partOf('users.id'))
    .addColumn('expiresAt', 'bigint', required)
    .execute()
  await schema.createIndex('passwordResetsByUser').on('passwordResets').column('userId').execute()
}
