export async function up ({ schema }) {
  await schema.alterTable('boats').addColumn('gatewayHost', 'text').execute()
  await schema.alterTable('boats').addColumn('gatewayPort', 'integer').execute()
}
