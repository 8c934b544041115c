import { inviteRoutes } from './inviteRoutes.js'
import { claimSignUp } from './invites.js'
import { memberRoutes } from './memberRoutes.js'

export async function crew (app) {
  app.signUp.isInvited = account => claimSignUp(app, account)
  memberRoutes(app)
  inviteRoutes(app)
}
