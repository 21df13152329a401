import { joinDetails } from '@zafral/domain/text.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';
import { useToday } from '../../../services/time/hooks.js';
import { spacing } from '../../../styles/tokens.js';
import { useFieldMenu } from '../../fields/hooks/useFieldMenu.js';
import { FieldBadges } from '../../fields/ui/FieldBadges.js';
import { FieldSketch } from '../../fields/ui/FieldSketch.js';
import { InspectionAge } from '../../fields/ui/InspectionAge.js';
import { ActionMenu, Card, ListRow } from '../../ui/index.js';

export function FieldRow({ field }) {
  const { t } = useTranslation('fields');
  const { formatHectares } = useFormat();
  const today = useToday(field.timeZone);
  const menuActions = useFieldMenu(field);
  return (
    <Card padded={false}>
      <ListRow
        title={field.name}
        subtitle={joinDetails([formatHectares(field.areaHa), field.variety])}
        leading={<FieldSketch field={field} size={56} />}
        action={
          menuActions.length > 0 && (
            <ActionMenu title={field.name} label={t('actionsFor', { name: field.name })} actions={menuActions} />
          )
        }
        onPress={() => router.push(`/fields/${field.id}`)}
      >
        <InspectionAge field={field} today={today} />
        <FieldBadges field={field} today={today} style={{ marginTop: spacing.xs }} />
      </ListRow>
    </Card>
  );
}
