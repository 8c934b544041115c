import { partOf, primary, required } from '../columns.js'

export async function up ({ schema }) {
  await schema.createTable('boats')
    .addColumn('id', 'text', primary)
    .addColumn('ownerId', 'text', partOf('users.id'))
    .addColumn('name', 'text', required)
    .addColumn('lengthM', 'double precision')
    .addColumn('mmsi', 'text')
    .addColumn('createdAt', 'bigint', required)
    .execute()
  await schema.createIndex('boatsByOwner').on('boats').column('ownerId').execute()

  await schema.createTable('boatMembers')
    .addColumn('boatId', 'text', partOf('boats.id'))
    .addColumn('userId', 'text', partOf('users.id'))
    .addColumn('role', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addPrimaryKeyConstraint('boatMembersKey', ['boatId', 'userId'])
    .execute()
  await schema.createIndex('boatMembersByUser').on('boatMembers').column('userId').execute()
}
