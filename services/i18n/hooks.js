import { getOrCreate } from '@zafral/domain/collections.js';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormat } from './createFormat.js';

const STORAGE_FULL_PATTERN = /QuotaExceeded|SQLITE_FULL|disk is full|ENOSPC|No space left|out of space|enough space/i;

const formatsByLanguage = new Map();

export function useFormat() {
  const { i18n } = useTranslation();
  return getOrCreate(formatsByLanguage, i18n.resolvedLanguage, (language) =>
    createFormat(language, i18n.getFixedT(language)),
  );
}

/** Returns `getErrorMessage(error)`, which translates a RuleError, an ApiError or one of their details by its code. */
export function useErrorMessage() {
  const { t, i18n } = useTranslation();
  return useCallback(
    (error) => {
      const knownError = [...(error?.details ?? []), error].find(
        (candidate) => candidate?.code && i18n.exists(`errors:${candidate.code}`, { ...candidate.params }),
      );
      if (knownError) return t(`errors:${knownError.code}`, { ...knownError.params });
      if (STORAGE_FULL_PATTERN.test(`${error?.name} ${error?.message}`)) return t('common:failure.storageFull');
      return t('common:failure.unexpected');
    },
    [i18n, t],
  );
}
