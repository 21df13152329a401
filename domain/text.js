const nameCollator = new Intl.Collator('es', { numeric: true, sensitivity: 'base' });

/** The form in which names, tickets and emails are compared: letter case, outer spaces and Unicode form are ignored. */
export const normalizeName = (text) => text.normalize('NFC').trim().toLowerCase();

/** The form in which text is searched: accents are ignored too. */
export const normalizeSearchText = (text) => normalizeName(text.normalize('NFD').replace(/[\u0300-\u036f]/g, ''));

/** Orders names as people do: "2" before "10". */
export const compareNames = (first, second) => nameCollator.compare(first, second);

/** Orders dates, instants, ids or numbers identically on every platform. */
export const compareValues = (first, second) => (first < second ? -1 : Number(first > second));

/** Joins the truthy `details` into one line. */
export const joinDetails = (details) => details.filter(Boolean).join(' · ');

export const sortByName = (records) => [...records].sort((first, second) => compareNames(first.name, second.name));
