import { createCaller } from '../db/calls.js'
import { createKysely, plainDriver } from '../db/kysely.js'

export default async function runTask ({ task, input, port, engine }) {
  const call = createCaller(port)
  const db = createKysely(engine, plainDriver(({ sql, parameters }) => call({ sql, parameters })))
  return (await import(task)).default(input, { db })
}
