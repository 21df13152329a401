/** i18next options for "… field 12", but "… Field 12" (context `named`) for a name that starts with a word. */
export const getFieldNameParams = ({ name }) => ({ name, context: /^\p{L}{3}/u.test(name) ? 'named' : undefined });

export const getCurrentFieldTitle = (field, t) => t('inspections:gps.inField', getFieldNameParams(field));
