export const restart = remount => remount()
