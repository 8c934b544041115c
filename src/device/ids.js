import uuid from 'react-native-uuid'

import { randomBytes } from './random'

// Left to itself, react-native-uuid draws on Math.random, which could repeat an id across phones.
export const newId = () => uuid.v4({ random: randomBytes(16) })
