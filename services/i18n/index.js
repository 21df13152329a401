export { createI18n } from './createI18n.js';
export { useErrorMessage, useFormat } from './hooks.js';
