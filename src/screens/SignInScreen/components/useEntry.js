import { useForm, useWatch } from 'react-hook-form'
import { Platform } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { device } from '../../../device/index.js'
import { getServerInfo } from '../../../store/apis/serverInfo.js'
import { selectServerUrl, selectUser, signIn, signUp } from '../../../store/session/index.js'
import { describeError } from '../../../tools/describeError.js'
import { toServerUrl } from '../../../tools/serverAddress.js'

const NO_SERVER = 'No Boat Tracker server answers here. Check the address and your connection.'

/** The state of the sign-in and sign-up form. The portal has its server; a phone is told one, unless `server` fixes it. */
export function useEntry ({ isNew, server, inviteToken }) {
  const dispatch = useDispatch()
  const lastServerUrl = useSelector(selectServerUrl)
  const lastUser = useSelector(selectUser)
  const fixedServer = Platform.OS === 'web' ? device.defaultServerUrl : server
  const firstAddress = fixedServer ?? lastServerUrl ?? device.defaultServerUrl ?? ''

  const { control, formState, handleSubmit, setError, setFocus, clearErrors } = useForm({
    defaultValues: { address: firstAddress, email: lastUser?.email ?? '', password: '', displayName: '' }
  })
  const address = useWatch({ control, name: 'address' })
  const serverUrl = fixedServer ?? toServerUrl(address)

  async function isOurServer () {
    const { data } = await dispatch(getServerInfo.initiate(serverUrl, { subscribe: false }))
    return data?.name === 'boat-tracking-routing'
  }

  async function enter ({ email, password, displayName }) {
    if (!fixedServer && !await isOurServer()) return setError('address', { message: NO_SERVER }, { shouldFocus: true })
    const credentials = { serverUrl, email: email.trim(), password }
    const newcomer = { displayName: displayName.trim(), inviteToken }
    const { error } = await dispatch(isNew ? signUp({ ...credentials, ...newcomer }) : signIn(credentials))
    if (error) setError('root', { message: describeError(error) })
  }

  return {
    control,
    serverUrl,
    asksForServer: !fixedServer,
    // An address that is still being typed is not contacted.
    isServerSettled: !!serverUrl && address === firstAddress,
    isBusy: formState.isSubmitting,
    failure: formState.errors.root?.message,
    submit: () => formState.isSubmitting || handleSubmit(enter)(),
    setFocus,
    clearErrors
  }
}
