import { resetRoutes } from './resetRoutes.js'
import { securityRoutes } from './securityRoutes.js'

export async function passwords (app) {
  securityRoutes(app)
  resetRoutes(app)
}
