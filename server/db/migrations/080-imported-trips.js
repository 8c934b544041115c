import { required } from '../columns.js'

export async function up ({ schema }) {
  await schema.alterTable('trips').addColumn('isImported', 'integer', column => required(column).defaultTo(0)).execute()
}
