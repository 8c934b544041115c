import { ACCOUNTS } from '../audiences.js'

export const rules = {
  'GET /sync': { audience: ACCOUNTS }
}
