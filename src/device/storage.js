import { createAsyncStorage } from '@react-native-async-storage/async-storage'

// A named store is SQLite on a phone and IndexedDB in a browser. The default export is the legacy one.
export const storage = createAsyncStorage('boat-tracker')
