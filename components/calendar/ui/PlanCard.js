import { getAnchorDates } from '@zafral/domain/calendar/occurrences.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';
import { spacing } from '../../../styles/tokens.js';
import { TEMPLATE_APPEARANCE } from '../../templates/appearance.js';
import { Column, ListGroup, ListRow, Row, Text } from '../../ui/index.js';

/** The field's template, and the dates that its activities are counted from. */
export function PlanCard({ field, plan, template, onPress }) {
  const { t } = useTranslation('calendar');
  const { formatDate } = useFormat();
  return (
    <ListGroup>
      <ListRow
        {...TEMPLATE_APPEARANCE}
        title={template?.name ?? t('plan.noTemplate')}
        subtitle={t('plan.change')}
        onPress={onPress}
      />
      <Row wrap gap="md" style={{ paddingHorizontal: spacing.lg, paddingVertical: spacing.md }}>
        {Object.entries(getAnchorDates(field, plan)).map(([anchor, date]) => (
          <Column accessible key={anchor} gap={0} style={{ flexGrow: 1 }}>
            <Text variant="caption" color="muted">
              {t(`vocabulary:anchor.${anchor}`)}
            </Text>
            <Text variant="label">{formatDate(date)}</Text>
          </Column>
        ))}
      </Row>
    </ListGroup>
  );
}
