import { countDaysSinceInspection } from '@zafral/domain/inspections/fieldHealth.js';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';
import { useToday } from '../../../services/time/hooks.js';
import { spacing } from '../../../styles/tokens.js';
import { useStatusColor } from '../../farms/hooks/useStatusColor.js';
import { useFieldMenu } from '../../fields/hooks/useFieldMenu.js';
import { FieldBadges } from '../../fields/ui/FieldBadges.js';
import { BoundarySketch } from '../../map/index.js';
import { ActionMenu, Card, ListRow, Text } from '../../ui/index.js';

export function FieldRow({ field }) {
  const { t } = useTranslation('fields');
  const { formatDayOffset, formatHectares } = useFormat();
  const today = useToday(field.timeZone);
  const getFillColor = useStatusColor(today);
  const sketchFields = useMemo(() => [field], [field]);
  const menuActions = useFieldMenu(field);
  const inspectionAgeDays = countDaysSinceInspection(field, today);
  return (
    <Card padded={false}>
      <ListRow
        title={field.name}
        subtitle={[formatHectares(field.areaHa), field.variety].filter(Boolean).join(' · ')}
        leading={<BoundarySketch fields={sketchFields} size={56} getFillColor={getFillColor} />}
        action={
          menuActions.length > 0 && (
            <ActionMenu title={field.name} label={t('actionsFor', { name: field.name })} actions={menuActions} />
          )
        }
        onPress={() => router.push(`/fields/${field.id}`)}
      >
        <Text variant="caption" color="muted">
          {inspectionAgeDays === null
            ? t('neverInspected')
            : t('inspected', { when: formatDayOffset(-inspectionAgeDays) })}
        </Text>
        <FieldBadges field={field} today={today} style={{ marginTop: spacing.xs }} />
      </ListRow>
    </Card>
  );
}
