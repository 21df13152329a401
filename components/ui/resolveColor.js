/** Resolves 'muted', a tone name (its text shade) or a key of `colors`; any other `color` is returned unchanged. */
export function resolveColor(colors, color) {
  if (color === 'muted') return colors.textMuted;
  return colors.tones[color]?.text ?? colors[color] ?? color;
}
