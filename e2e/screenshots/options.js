import { parseArgs } from 'node:util';
import { ROLES } from '@zafral/domain/records/enums.js';
import { DATA_SIZES } from '../../dev/demo/generateDemoData.js';
import { DEVICES, LOCALES } from '../support/chromium.js';
import { listRoutes } from '../support/routes.js';

const SIZE_NAMES = ['empty', ...Object.keys(DATA_SIZES)];

export const USAGE = `Usage: npm run screenshots -- [options]

  --route <route>    a route ("/fields/[fieldId]"), or a word that routes contain ("fields"); repeatable
  --variant <parts>  any of phone|desktop|narrow, light|dark and en|es, joined by "-"; repeatable
                     (default: every phone and desktop variant)
  --role <role>      ${ROLES.join(', ')} (default: owner)
  --size <name>      the data: ${SIZE_NAMES.join(', ')} (default: demo)
  --click <name>     press the control with this name or text before the capture; repeatable
  --full-height      make the window as tall as the screen's content
  --offline          capture with no network
  --contact-sheet    also lay the captures side by side in sheet-<number>.png`;

const VARIANTS = Object.keys(DEVICES).flatMap((device) =>
  ['light', 'dark'].flatMap((colorScheme) =>
    Object.keys(LOCALES).map((language) => ({
      name: `${device}-${colorScheme}-${language}`,
      device,
      colorScheme,
      language,
    })),
  ),
);

function selectMatches(optionName, filters, findMatches) {
  const matches = filters.flatMap((filter) => {
    const filterMatches = findMatches(filter);
    if (filterMatches.length === 0) throw new Error(`--${optionName} "${filter}" matches nothing.`);
    return filterMatches;
  });
  return [...new Set(matches)];
}

/** Parses the command line. Throws an error that names an invalid option. */
export function parseOptions() {
  const { values } = parseArgs({
    options: {
      route: { type: 'string', multiple: true, default: [''] },
      variant: { type: 'string', multiple: true, default: ['phone', 'desktop'] },
      role: { type: 'string', default: 'owner' },
      size: { type: 'string', default: 'demo' },
      click: { type: 'string', multiple: true, default: [] },
      'full-height': { type: 'boolean' },
      offline: { type: 'boolean' },
      'contact-sheet': { type: 'boolean' },
    },
  });
  if (!ROLES.includes(values.role)) throw new Error(`Unknown --role "${values.role}".`);
  if (!SIZE_NAMES.includes(values.size)) throw new Error(`Unknown --size "${values.size}".`);

  const routes = listRoutes().filter(({ pattern }) => values.size !== 'empty' || !pattern.includes('['));
  const findRoutes = (filter) =>
    filter.startsWith('/')
      ? [routes.find(({ pattern }) => pattern.split('?')[0] === filter) ?? { pattern: filter, isSignedOut: false }]
      : routes.filter(({ pattern }) => pattern.includes(filter));
  const findVariants = (filter) =>
    VARIANTS.filter(({ name }) => filter.split('-').every((part) => name.split('-').includes(part)));

  return {
    routes: selectMatches('route', values.route, findRoutes),
    variants: selectMatches('variant', values.variant, findVariants),
    role: values.role,
    size: values.size,
    controlNames: values.click,
    isFullHeight: values['full-height'],
    isOffline: values.offline,
    hasContactSheet: values['contact-sheet'],
  };
}
