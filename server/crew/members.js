/** The owner first, then in the order in which they joined. */
export function listMembers (db, boatId) {
  return db.selectFrom('boatMembers').innerJoin('users', 'users.id', 'boatMembers.userId')
    .select(['userId', 'displayName', 'email', 'role', 'boatMembers.createdAt'])
    .where('boatId', '=', boatId).orderBy('role').orderBy('boatMembers.createdAt').orderBy('userId').execute()
}

/** Resolves to whether the user was a viewer of the boat. */
export async function removeViewer ({ db, events }, boatId, userId) {
  const wasViewer = await db.transaction().execute(async trx => {
    const removed = await trx.deleteFrom('boatMembers')
      .where('boatId', '=', boatId).where('userId', '=', userId).where('role', '=', 'viewer')
      .returning('userId').executeTakeFirst()
    if (!removed) return false
    // They may have joined by another's link, and their own would let them back in.
    const email = trx.selectFrom('users').select('email').where('id', '=', userId)
    await trx.deleteFrom('invites').where('boatId', '=', boatId).where('email', '=', email).execute()
    return true
  })
  if (wasViewer) events.emit('access', { boatId, userId })
  return wasViewer
}
