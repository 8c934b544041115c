import { partOf, primary, required } from '../columns.js'

export async function up ({ schema }) {
  await schema.createTable('secrets')
    .addColumn('name', 'text', primary)
    .addColumn('value', 'text', required)
    .execute()

  await schema.createTable('users')
    .addColumn('id', 'text', primary)
    .addColumn('email', 'text', column => column.notNull().unique())
    .addColumn('passwordHash', 'text', required)
    .addColumn('displayName', 'text', required)
    .addColumn('theme', 'text', required)
    .addColumn('units', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute()

  await schema.createTable('sessions')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', partOf('users.id'))
    .addColumn('refreshHash', 'text', column => column.notNull().unique())
    .addColumn('previousRefreshHash', 'text', column => column.unique())
    .addColumn('createdAt', 'bigint', required)
    .addColumn('refreshedAt', 'bigint', required)
    .execute()
  await schema.createIndex('sessionsByUser').on('sessions').column('userId').execute()

  await schema.createTable('deletedIds')
    .addColumn('id', 'text', primary)
    .addColumn('ownerId', 'text', partOf('users.id'))
    .addColumn('deletedAt', 'bigint', required)
    .execute()
  await schema.createIndex('deletedIdsByOwner').on('deletedIds').column('ownerId').execute()
}
