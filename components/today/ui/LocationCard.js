import { MAX_LOCATING_ACCURACY_M } from '@zafral/domain/positions/fieldProximity.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../../services/device/DeviceProvider.js';
import { useRecord } from '../../../services/records/hooks.js';
import { useToday } from '../../../services/time/hooks.js';
import { spacing } from '../../../styles/tokens.js';
import { getCurrentFieldTitle } from '../../fieldPicker/index.js';
import { HISTORY_ENTRY_TYPES } from '../../fields/historyEntryTypes.js';
import { FieldBadges } from '../../fields/ui/FieldBadges.js';
import { FieldSketch } from '../../fields/ui/FieldSketch.js';
import { InspectionAge } from '../../fields/ui/InspectionAge.js';
import { Button, Card, ListRow, Row, useIsDesktop } from '../../ui/index.js';

function CurrentFieldCard({ field, role }) {
  const { t } = useTranslation('today');
  const today = useToday(field.timeZone);
  const plot = useRecord('plot', field.plotId);
  const isDesktop = useIsDesktop();
  const actions = [
    { label: t('newTask'), href: `/tasks/new?fieldId=${field.id}` },
    {
      label: t('fields:inspect'),
      icon: HISTORY_ENTRY_TYPES.inspection.icon,
      href: `/inspections/new?fieldId=${field.id}`,
    },
  ];
  return (
    <Card feature padded={false} style={isDesktop && styles.wideCard}>
      <ListRow
        leading={<FieldSketch field={field} size={64} />}
        title={getCurrentFieldTitle(field, t)}
        subtitle={plot?.name}
        hasChevron={false}
        onPress={() => router.push(`/fields/${field.id}`)}
        style={isDesktop ? styles.wideField : styles.field}
      >
        <InspectionAge field={field} today={today} />
        <FieldBadges field={field} today={today} style={styles.badges} />
      </ListRow>
      <Row wrap style={isDesktop ? styles.wideActions : styles.actions}>
        {(role === 'supervisor' ? actions.reverse() : actions).map(({ href, ...buttonProps }, index) => (
          <Button
            key={href}
            compact={!isDesktop}
            variant={index === 0 ? 'secondary' : 'primary'}
            onPress={() => router.push(href)}
            style={styles.action}
            {...buttonProps}
          />
        ))}
      </Row>
    </Card>
  );
}

function getGpsState({ permission, position, error }) {
  if (permission === 'undetermined' || permission === 'denied') return permission;
  if (position && !(position.accuracyM > MAX_LOCATING_ACCURACY_M)) return 'outside';
  return error ? 'unavailable' : 'searching';
}

/** The field where the member stands, from `gps` (see useCurrentField). Only a technician is told why there is none. */
export function LocationCard({ gps, role }) {
  const { t } = useTranslation('today');
  const { openSettings } = useDevice();
  if (gps.field) return <CurrentFieldCard field={gps.field} role={role} />;
  if (role !== 'technician') return null;

  const state = getGpsState(gps);
  const rowProps = {
    undetermined: { icon: 'crosshairs-gps', tone: 'success', onPress: () => gps.requestPermission() },
    denied: { icon: 'crosshairs-off', onPress: openSettings },
    searching: { icon: 'crosshairs-question' },
    unavailable: { icon: 'crosshairs-off' },
    outside: { icon: 'crosshairs-gps' },
  }[state];
  return (
    <Card padded={false}>
      <ListRow tone="neutral" title={t(`gps.${state}.title`)} subtitle={t(`gps.${state}.message`)} {...rowProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  field: { paddingTop: spacing.xs },
  badges: { marginTop: spacing.xs },
  actions: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  action: { flexGrow: 1 },
  wideCard: { flexDirection: 'row', alignItems: 'center' },
  wideField: { flex: 1, paddingVertical: spacing.xs },
  wideActions: { paddingRight: spacing.xl },
});
