/** Every row of every table, as text, by table. For finding out whether anything has changed, or was left behind. */
export async function dumpDatabase (db) {
  const dump = {}
  for (const { name } of await db.introspection.getTables()) {
    dump[name] = (await db.selectFrom(name).selectAll().execute()).map(row => JSON.stringify(row)).sort()
  }
  return dump
}
