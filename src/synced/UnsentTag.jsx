import { Tag } from '../ui/index.js'

const LOOKS = {
  waiting: { label: 'Waiting to sync', icon: 'cloud-upload-outline' },
  refused: { label: 'Only on this device', icon: 'cloud-alert-outline' }
}

/** Says that the server lacks an item's last change. */
export const UnsentTag = ({ item: { unsent } }) => !!unsent && <Tag tone='caution' {...LOOKS[unsent]} />
