export { DeleteItemDialog } from './DeleteItemDialog.jsx'
export { RefusedWrites } from './RefusedWrites.jsx'
export { SyncedList } from './SyncedList.jsx'
export { UnsentTag } from './UnsentTag.jsx'
