import { SEARCH_TYPES } from '@zafral/domain/search/ranking.js';
import debounce from 'lodash.debounce';
import { useEffect, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordStore } from '../../../services/records/hooks.js';
import { scheduleIdleTask } from '../../../services/time/scheduleIdleTask.js';
import { useFocusedValue } from '../../ui/useHeldValue.js';
import { createSearchIndex } from '../createSearchIndex.js';

const REBUILD_DEBOUNCE_MS = 300;

const affectsSearch = ({ affectsAllTypes, changedTypes, changedRecords }) =>
  affectsAllTypes || SEARCH_TYPES.some((typeName) => changedTypes?.includes(typeName) || changedRecords?.has(typeName));

/** Returns `{index, rebuildIndex}`. The index is replaced when its records change, once the screen is focused. */
export function useSearchIndex() {
  const { t } = useTranslation('vocabulary');
  const store = useRecordStore();
  const getLabel = (key) => (key === 'recordType.delivery' ? `${t(key)} ${t('harvest:delivery.ticket')}` : t(key));
  const createIndex = () => createSearchIndex({ store, getLabel });
  const [latestIndex, rebuildIndex] = useReducer(createIndex, null, createIndex);
  const index = useFocusedValue(latestIndex);

  useEffect(() => {
    const scheduleRebuild = debounce(rebuildIndex, REBUILD_DEBOUNCE_MS);
    const unsubscribe = store.state.subscribe(({ lastChange }, previousState) => {
      if (lastChange !== previousState.lastChange && affectsSearch(lastChange)) scheduleRebuild();
    });
    return () => {
      unsubscribe();
      scheduleRebuild.cancel();
    };
  }, [store]);

  useEffect(() => scheduleIdleTask(index.loadResidentEntries), [index]);

  return { index, rebuildIndex };
}
