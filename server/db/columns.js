// Column builders for migrations. Portable types: text, integer (also 0 or 1 for a flag), bigint (times, in ms),
// double precision and bytea.

export const required = column => column.notNull()
export const primary = column => column.notNull().primaryKey()

/** The row goes when the row of `target` ('table.column') that it belongs to goes. */
export const partOf = target => column => column.notNull().references(target).onDelete('cascade')
