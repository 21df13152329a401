import { toTemplateItemFormValues } from '@zafral/domain/calendar/formSchemas.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../services/device/DeviceProvider.js';
import { bindInput } from '../../forms/index.js';
import { Banner, Button, Column, IconButton } from '../../ui/index.js';
import { ActivitySections } from './ActivitySections.js';
import { ActivitySheet } from './ActivitySheet.js';

function ActivitiesInput({ value: items, onChange, error }) {
  const { t } = useTranslation('calendar');
  const { generateId } = useDevice();
  const [editedValues, setEditedValues] = useState(null);
  const omitItem = ({ itemId }) => items.filter((item) => item.itemId !== itemId);

  function addItem(anchor) {
    const direction = anchor === 'next_cut' ? 'before' : 'after';
    setEditedValues({ itemId: generateId(), anchor, direction, dayCount: null, taskType: 'other', title: '' });
  }

  return (
    <Column gap="lg">
      {error ? <Banner tone="danger" message={error} /> : null}
      <ActivitySections
        items={items}
        renderLastRow={(anchor) => (
          <Button
            variant="ghost"
            icon="plus"
            label={t('activity.add')}
            aria-label={`${t('activity.add')}: ${t(`sections.${anchor}.title`)}`}
            onPress={() => addItem(anchor)}
          />
        )}
        getRowProps={(item, title) => ({
          onPress: () => setEditedValues(toTemplateItemFormValues(item)),
          action: (
            <IconButton
              icon="trash-can-outline"
              color="muted"
              label={t('activity.remove', { title })}
              onPress={() => onChange(omitItem(item))}
            />
          ),
        })}
      />
      {editedValues && (
        <ActivitySheet
          values={editedValues}
          onSubmit={(item) => onChange([...omitItem(item), item])}
          onClose={() => setEditedValues(null)}
        />
      )}
    </Column>
  );
}

export const FormActivitiesInput = bindInput(ActivitiesInput);
