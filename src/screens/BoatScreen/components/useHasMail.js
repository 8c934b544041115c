import { useSelector } from 'react-redux'

import { useQuery } from '../../../hooks/index.js'
import { getServerInfo } from '../../../store/apis/serverInfo.js'
import { selectServerUrl } from '../../../store/session/index.js'

/** Whether the account's server sends mail; undefined until it has said. */
export const useHasMail = () => useQuery(getServerInfo, useSelector(selectServerUrl)).data?.hasMail
