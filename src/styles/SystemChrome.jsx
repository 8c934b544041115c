import { StatusBar } from 'react-native'

/** The status bar lies on the bezel, which is dark by day and by night. */
export const SystemChrome = () => <StatusBar barStyle='light-content' />
