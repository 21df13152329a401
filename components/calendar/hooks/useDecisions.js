import { listSuggestions } from '@zafral/domain/calendar/calendarItems.js';
import { buildAcceptance, buildDismissal, buildDismissalUndo } from '@zafral/domain/calendar/decisions.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordStore } from '../../../services/records/hooks.js';
import { useSaveAction } from '../../forms/index.js';
import { useConfirm, useErrorToast, useToast } from '../../ui/index.js';

/** The actions on calendar items. Each reads the field's decisions afresh, and reports its outcome in a toast. */
export function useDecisions() {
  const { t } = useTranslation('calendar');
  const store = useRecordStore();
  const saveChanges = useSaveAction();
  const confirm = useConfirm();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const [isAcceptingAll, setIsAcceptingAll] = useState(false);

  async function withStoredItems(fieldId, action) {
    try {
      await action(await store.queryRecords('calendarItem', { where: { fieldId } }));
    } catch (error) {
      showErrorToast(error);
    }
  }

  const acceptItem = (item) =>
    withStoredItems(item.fieldId, (storedItems) =>
      saveChanges(buildAcceptance([item], storedItems), t('accept.done', { count: 1 })),
    );

  const undoDismissal = (item) =>
    withStoredItems(item.fieldId, (storedItems) =>
      saveChanges(storedItems.filter(({ id }) => id === item.id).flatMap(buildDismissalUndo), t('dismiss.undone')),
    );

  const dismissItem = (item) =>
    withStoredItems(item.fieldId, (storedItems) =>
      saveChanges(buildDismissal(item, storedItems), t('dismiss.done'), {
        action: { label: t('common:actions.undo'), onPress: () => undoDismissal(item) },
      }),
    );

  /** Accepts the suggestions among `occurrences`, after a confirmation. */
  const acceptAll = (occurrences) =>
    withStoredItems([...new Set(occurrences.map(({ field }) => field.id))], async (storedItems) => {
      const suggestions = listSuggestions(occurrences, storedItems);
      const count = suggestions.length;
      if (count === 0) {
        showToast(t('accept.nothingLeft'), { tone: 'info' });
        return;
      }
      const question = {
        title: t('accept.confirmTitle', { count }),
        message: t('accept.confirmMessage'),
        confirmLabel: t('accept.confirmLabel', { count }),
      };
      if (!(await confirm(question))) return;
      setIsAcceptingAll(true);
      await saveChanges(buildAcceptance(suggestions, storedItems), t('accept.done', { count }));
      setIsAcceptingAll(false);
    });

  return { acceptItem, dismissItem, undoDismissal, acceptAll, isAcceptingAll };
}
