import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { spacing } from '../../../styles/tokens.js';
import { Card, Icon, Row, Text } from '../../ui/index.js';

const MIN_TILE_WIDTH = 88;

const FIELD_ACTIONS = [
  { labelKey: 'tasks:form.newTitle', icon: 'clipboard-plus-outline', getHref: ({ id }) => `/tasks/new?fieldId=${id}` },
  { labelKey: 'calendar:field.action', icon: 'calendar-month-outline', getHref: ({ id }) => `/fields/${id}/calendar` },
];

/** The field's actions besides Inspect, as a row of tiles. */
export function FieldActions({ field }) {
  const { t } = useTranslation();
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  const tileStyle = { flexGrow: 1, flexBasis, alignItems: 'center', gap: spacing.xs, padding: spacing.sm };
  return (
    <Row wrap align="stretch">
      {FIELD_ACTIONS.map(({ labelKey, icon, getHref }) => (
        <Card key={labelKey} aria-label={t(labelKey)} onPress={() => router.push(getHref(field))} style={tileStyle}>
          <Icon name={icon} size={24} color="success" />
          <Text variant="label" align="center">
            {t(labelKey)}
          </Text>
        </Card>
      ))}
    </Row>
  );
}
