import { EN_MESSAGES } from './en.js';
import { ES_MESSAGES } from './es.js';

const MESSAGES_BY_LANGUAGE = { en: EN_MESSAGES, es: ES_MESSAGES };

/** Removes line breaks and direction overrides, so that a typed name cannot pose as a header or a line of the mail. */
const toSingleLine = (text) => text.replace(/[\p{Cc}\p{Bidi_Control}\s]+/gu, ' ');

/**
 * Returns `{to, subject, text}` for the message `name` ('code' or 'invitation'). Mail is plain text only, so nothing
 * in `values` is interpreted as markup.
 */
export function composeMessage(name, { to, language, ...values }) {
  const { subject, paragraphs } = MESSAGES_BY_LANGUAGE[language][name](values);
  return { to, subject: toSingleLine(subject), text: `${paragraphs.filter(Boolean).map(toSingleLine).join('\n\n')}\n` };
}
