/** The icon and tone of each section, by its key under `sections` in the locale. */
export const SECTION_APPEARANCE = {
  candelilla: { icon: 'bug', tone: 'warning' },
  waterStress: { icon: 'water-alert', tone: 'info' },
  weeds: { icon: 'grass', tone: 'success' },
  pests: { icon: 'ladybug', tone: 'warning' },
  diseases: { icon: 'virus', tone: 'danger' },
  photos: { icon: 'camera', tone: 'neutral' },
  notes: { icon: 'note-text', tone: 'neutral' },
};

export const SEVERITY_TONES = ['neutral', 'success', 'warning', 'danger'];
export const PRIORITY_TONES = { low: 'success', medium: 'warning', high: 'danger' };
