import { getRecordType } from '@zafral/domain/records/recordTypes.js';
import { joinDetails } from '@zafral/domain/text.js';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';
import { useRecordStore, useStoredRecord } from '../../../services/records/hooks.js';
import { formatDateValue, getRecordName } from '../formatValues.js';

/** Returns `describeRecord(typeName, record)`, which gives `{name, context, timeZone}`: what it is, where and when. */
export function useDescribeRecord() {
  const { t } = useTranslation('sync');
  const format = useFormat();
  const store = useRecordStore();
  return useCallback(
    (typeName, record) => {
      const { parentProperty, references, partition } = getRecordType(typeName);
      const field = store.getRecord('field', record.fieldId);
      const parent =
        field ?? (parentProperty && store.getRecord(references[parentProperty].recordType, record[parentProperty]));
      const date = record.date ?? record[partition?.dateProperty];
      const contextParts = [parent && getRecordName(parent, t), date && formatDateValue(date, format, field?.timeZone)];
      return {
        name: getRecordName(record, t),
        context: joinDetails(contextParts),
        timeZone: field?.timeZone,
      };
    },
    [format, store, t],
  );
}

/** Describes a record from `values`. `record` is its stored version, or null when it no longer exists. */
export function useRecordDescription(typeName, id, values) {
  const { t } = useTranslation('sync');
  const { record } = useStoredRecord(typeName, id);
  const { name, context, timeZone } = useDescribeRecord()(typeName, { ...record, ...values });
  const title = joinDetails([t(`vocabulary:recordType.${typeName}`), name]);
  return { record, title, context, timeZone };
}

export function useEntryDescription({ mutation, deletedValues }) {
  return useRecordDescription(mutation.recordType, mutation.recordId, mutation.record ?? deletedValues);
}
