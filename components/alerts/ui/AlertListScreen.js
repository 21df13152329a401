import { ALERT_JOB_TIME } from '@zafral/domain/alerts/schedule.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../services/auth/hooks.js';
import { useIsDownloadRunning, useRecords } from '../../../services/records/hooks.js';
import { spacing } from '../../../styles/tokens.js';
import {
  Button,
  EmptyState,
  Row,
  SegmentedControl,
  SelectionBar,
  Skeleton,
  Toolbar,
  useSelection,
} from '../../ui/index.js';
import { useAcknowledgeAlerts } from '../hooks/useAcknowledgeAlerts.js';
import { useAlertList } from '../hooks/useAlertList.js';
import { AlertCard } from './AlertCard.js';
import { NotificationPrompt } from './NotificationPermission.js';

function NoAlerts({ state }) {
  const { t } = useTranslation('alerts');
  const { inspectionGapDays } = useSession().organization;
  const isDownloadRunning = useIsDownloadRunning();
  if (isDownloadRunning) return <Skeleton />;
  return (
    <EmptyState
      icon="bell-check-outline"
      title={t(`empty.${state}.title`)}
      message={t(`empty.${state}.message`, { time: ALERT_JOB_TIME, inspectionGapDays })}
    />
  );
}

function SelectionFooter({ selection }) {
  const { t } = useTranslation('alerts');
  const acknowledgeAlerts = useAcknowledgeAlerts();
  const { selectedItems: alerts, stopSelecting } = selection;

  async function acknowledgeSelection() {
    if (await acknowledgeAlerts(alerts)) stopSelecting();
  }

  return (
    <>
      <SelectionBar selection={selection} countLabel={t('selectedCount', { count: alerts.length })} />
      <Button
        icon="check-all"
        label={t('acknowledgeSelection')}
        disabled={alerts.length === 0}
        onPress={acknowledgeSelection}
      />
    </>
  );
}

/**
 * Lists the alerts of `farmId`, or of every farm, in a `ScreenComponent`. `children` precede the list, which leaves
 * out `excludedAlertId`.
 */
export function AlertListScreen({ ScreenComponent, farmId, excludedAlertId, children, ...screenProps }) {
  const { t } = useTranslation('alerts');
  const [state, setState] = useState('open');
  const showsFarm = useRecords('farm').length > 1 && !farmId;
  const alertsByState = { open: useAlertList(farmId, 'open'), acknowledged: useAlertList(farmId, 'acknowledged') };
  const alertsInState = alertsByState[state];
  const alerts = useMemo(
    () => alertsInState.filter(({ id }) => id !== excludedAlertId),
    [alertsInState, excludedAlertId],
  );
  const selection = useSelection(alerts);
  const { isSelecting, selectedIds, startSelecting, stopSelecting, toggleItem } = selection;
  const stateOptions = Object.entries(alertsByState).map(([value, { length }]) => ({
    value,
    label: t(`states.${value}`, { alertCount: length }),
  }));

  function changeState(nextState) {
    stopSelecting();
    setState(nextState);
  }

  const renderAlert = ({ item }) => (
    <AlertCard
      alert={item}
      showsFarm={showsFarm}
      isSelecting={isSelecting}
      isSelected={selectedIds?.has(item.id)}
      onToggle={state === 'open' ? toggleItem : undefined}
    />
  );

  return (
    <ScreenComponent
      {...screenProps}
      footer={isSelecting && <SelectionFooter selection={selection} />}
      list={{
        data: alerts,
        initialNumToRender: 5,
        renderItem: renderAlert,
        empty: alertsInState.length === 0 && <NoAlerts state={state} />,
      }}
    >
      {children}
      <NotificationPrompt />
      <Toolbar>
        <SegmentedControl aria-label={t('states.label')} options={stateOptions} value={state} onChange={changeState} />
        {state === 'open' && alerts.length > 1 && (
          <Row justify="flex-end" style={{ marginTop: -spacing.md, marginBottom: -spacing.sm }}>
            <Button
              compact
              variant="ghost"
              icon="checkbox-multiple-marked-outline"
              label={t('select')}
              disabled={isSelecting}
              onPress={startSelecting}
            />
          </Row>
        )}
      </Toolbar>
    </ScreenComponent>
  );
}
