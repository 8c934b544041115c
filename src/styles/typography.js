// Each cut is a family of its own, named as its file, which Android, iOS and browsers all resolve alike.
export const FACES = {
  regular: 'Roboto-Regular',
  medium: 'Roboto-Medium',
  title: 'RobotoSlab-Medium',
  figure: 'RobotoCondensed-Bold',
  caption: 'RobotoCondensed-Regular',
  mono: 'RobotoMono-Regular'
}

const font = (fontFamily, fontSize, lineHeight, letterSpacing = 0) =>
  ({ fontFamily, fontSize, lineHeight, letterSpacing, fontWeight: 'normal' })

const figure = (fontSize, lineHeight) => ({ ...font(FACES.figure, fontSize, lineHeight), fontVariant: ['tabular-nums'] })

/** Paper's text variants. The `display` ones are the instrument figures. */
export const TYPE_SCALE = {
  default: { fontFamily: FACES.regular, fontWeight: 'normal', letterSpacing: 0 },
  displayLarge: figure(44, 48),
  displayMedium: figure(32, 36),
  displaySmall: figure(22, 28),
  headlineLarge: font(FACES.title, 30, 38),
  headlineMedium: font(FACES.title, 26, 32),
  headlineSmall: font(FACES.title, 22, 28),
  titleLarge: font(FACES.title, 20, 26),
  titleMedium: font(FACES.medium, 17, 24),
  titleSmall: font(FACES.medium, 15, 20),
  bodyLarge: font(FACES.regular, 17, 24),
  bodyMedium: font(FACES.regular, 15, 21),
  bodySmall: font(FACES.regular, 13, 18),
  labelLarge: font(FACES.medium, 16, 20, 0.1),
  labelMedium: font(FACES.medium, 13, 18, 0.2),
  labelSmall: { ...font(FACES.caption, 13, 16, 0.9), textTransform: 'uppercase' }
}
