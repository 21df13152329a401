import { listFieldsToIrrigate } from '@zafral/domain/fields/fieldLists.js';
import { joinDetails } from '@zafral/domain/text.js';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';
import { useRecord } from '../../../services/records/hooks.js';
import { useNow } from '../../../services/time/hooks.js';
import { PRIORITY_TONES } from '../../inspections/appearance.js';
import { Badge, Button, ListGroup, ListRow, Section, Sheet, VirtualList } from '../../ui/index.js';
import { useLandSummary } from '../hooks/useLandSummary.js';

const PREVIEW_COUNT = 3;

function IrrigationRow({ field, onPress }) {
  const { t } = useTranslation('vocabulary');
  const { formatAge } = useFormat();
  const now = useNow();
  const plot = useRecord('plot', field.plotId);
  const priority = field.irrigationPriority;
  return (
    <ListRow
      icon="water"
      tone="info"
      title={field.name}
      subtitle={joinDetails([plot?.name, formatAge(field.summary.lastWaterStress.at, now)])}
      trailing={<Badge tone={PRIORITY_TONES[priority]} label={t(`priority.${priority}`)} />}
      onPress={() => onPress(field)}
    />
  );
}

export function IrrigationList({ fields }) {
  const { t } = useTranslation('farms');
  const [isExpanded, setIsExpanded] = useState(false);
  const fieldsToIrrigate = useMemo(() => listFieldsToIrrigate(fields), [fields]);
  const summary = useLandSummary(fieldsToIrrigate);
  if (fieldsToIrrigate.length === 0) return null;

  function openField(field) {
    setIsExpanded(false);
    router.push(`/fields/${field.id}`);
  }

  return (
    <Section
      title={t('irrigationList')}
      description={summary}
      action={
        fieldsToIrrigate.length > PREVIEW_COUNT && (
          <Button compact variant="ghost" label={t('common:actions.showAll')} onPress={() => setIsExpanded(true)} />
        )
      }
    >
      <ListGroup>
        {fieldsToIrrigate.slice(0, PREVIEW_COUNT).map((field) => (
          <IrrigationRow key={field.id} field={field} onPress={openField} />
        ))}
      </ListGroup>
      <Sheet visible={isExpanded} scroll={false} title={t('irrigationList')} onClose={() => setIsExpanded(false)}>
        <VirtualList
          data={fieldsToIrrigate}
          renderItem={({ item }) => <IrrigationRow field={item} onPress={openField} />}
        />
      </Sheet>
    </Section>
  );
}
