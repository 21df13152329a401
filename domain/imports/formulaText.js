// A spreadsheet evaluates a CSV cell that starts with one of these characters, unless an apostrophe precedes it.
const FORMULA_START = /^'*[=+\-@\t\r]/;

export const escapeFormula = (text) => (FORMULA_START.test(text) ? `'${text}` : text);

/** The inverse of `escapeFormula`. */
export const unescapeFormula = (text) => (text[0] === "'" && FORMULA_START.test(text) ? text.slice(1) : text);
