import { copyText } from '../device/clipboard'
import { useNotice } from '../ui/index.js'

export function useCopy () {
  const notify = useNotice()
  return url => copyText(url).then(() => notify('Link copied'), () => notify('Not copied. Select the address and copy it by hand.'))
}
