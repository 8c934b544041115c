// Stands in for expo-audio's JavaScript too, which needs Expo's native runtime. The rules are in modules/audio.js.
import path from 'node:path'
import { NativeModules } from 'react-native'

export const setAudioModeAsync = mode => NativeModules.ExpoAudio.setAudioMode(mode)

export const createAudioPlayer = ({ testUri }) => NativeModules.ExpoAudio.createPlayer(path.basename(testUri, '.wav'))
