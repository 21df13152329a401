/** A name that starts with a digit reads as a figure outside the app, so '12' becomes 'Field 12'. */
export const getFieldTitle = ({ name }, t) => (/^\d/.test(name) ? `${t('vocabulary:recordType.field')} ${name}` : name);
