import { AppState } from 'react-native'

// iOS is "inactive" behind its own prompts and the control centre, where the app can still be seen.
const isOnScreen = state => state !== 'background'

export const screen = {
  isVisible: () => isOnScreen(AppState.currentState),

  watch (onChange) {
    const subscription = AppState.addEventListener('change', state => onChange(isOnScreen(state)))
    return () => subscription.remove()
  }
}
