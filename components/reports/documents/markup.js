import escapeText from 'xml-escape';

class Markup {
  constructor(source) {
    this.source = source;
  }
}

function renderValue(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return value || value === 0 ? escapeText(String(value)) : '';
}

/** Marks `source`, which must hold no user text, as markup. */
export const trustMarkup = (source) => new Markup(source);

/** A template tag that escapes every value but nested markup. Arrays are joined; null and false give nothing. */
export const renderMarkup = (strings, ...values) =>
  new Markup(strings.reduce((source, string, index) => source + renderValue(values[index - 1]) + string));
