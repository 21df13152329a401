// The first segment of a path, after any /farms/<id>, by the link of the side navigation that it falls under.
const SEGMENTS_BY_SECTION = {
  home: ['', 'today'],
  search: ['search'],
  plots: ['plots', 'import'],
  fields: ['fields', 'inspections'],
  tasks: ['tasks', 'progress-entries', 'week'],
  harvest: ['harvest', 'fronts', 'deliveries', 'cutting-plan', 'season', 'import-tickets'],
  weather: ['weather'],
  alerts: ['alerts'],
  resources: ['resources', 'crews', 'machines', 'implements', 'machine-logs', 'products', 'templates'],
  settings: ['settings', 'members', 'privacy'],
  sync: ['sync'],
};

export function findSection(pathname) {
  const [, segment] = pathname.replace(/^\/farms\/[^/]+/, '').split('/');
  return Object.keys(SEGMENTS_BY_SECTION).find((section) => SEGMENTS_BY_SECTION[section].includes(segment));
}
