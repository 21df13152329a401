const APP_PATH_PATTERN = /^\/\w/;

/** Returns the `next` query parameter when it is a path inside the app, else null: it must not lead to another site. */
export const parseReturnHref = (next) => (typeof next === 'string' && APP_PATH_PATTERN.test(next) ? next : null);
