/** The colours and icon of a state. The icon is there so that colour is never the only signal. */
export function toneOf ({ colors }, tone) {
  return {
    neutral: { ground: colors.surfaceVariant, ink: colors.onSurfaceVariant, icon: 'information-outline' },
    info: { ground: colors.primaryContainer, ink: colors.onPrimaryContainer, icon: 'information-outline' },
    ok: { ground: colors.okContainer, ink: colors.onOkContainer, icon: 'check-circle-outline' },
    caution: { ground: colors.cautionContainer, ink: colors.onCautionContainer, icon: 'alert-outline' },
    danger: { ground: colors.errorContainer, ink: colors.onErrorContainer, icon: 'alert-octagon-outline' }
  }[tone]
}
