export { AnchorCircle } from './AnchorCircle.jsx'
export { Checks } from './Checks.jsx'
export { DropButton, DropFields, RadiusField, useDrop } from './Drop.jsx'
export { useWatchStatus } from './useWatchStatus.js'
