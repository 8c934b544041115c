import { partOf, required } from '../columns.js'

export async function up ({ schema }) {
  await schema.createTable('alertChoices')
    .addColumn('boatId', 'text', required)
    .addColumn('userId', 'text', required)
    .addColumn('tripStarted', 'integer', required)
    .addColumn('tripEnded', 'integer', required)
    .addColumn('silentMinutes', 'integer')
    .addColumn('byMail', 'integer', required)
    .addPrimaryKeyConstraint('alertChoicesKey', ['boatId', 'userId'])
    .addForeignKeyConstraint('alertChoicesMember', ['boatId', 'userId'], 'boatMembers', ['boatId', 'userId'],
      key => key.onDelete('cascade'))
    .execute()

  // Whichever process inserts the row sends the alert. `happenedAt` tells one silence on a trip from the next.
  await schema.createTable('sentAlerts')
    .addColumn('tripId', 'text', partOf('trips.id'))
    .addColumn('userId', 'text', partOf('users.id'))
    .addColumn('kind', 'text', required)
    .addColumn('happenedAt', 'bigint', required)
    .addPrimaryKeyConstraint('sentAlertsKey', ['tripId', 'userId', 'kind', 'happenedAt'])
    .execute()
  await schema.createIndex('sentAlertsByUser').on('sentAlerts').column('userId').execute()
}
