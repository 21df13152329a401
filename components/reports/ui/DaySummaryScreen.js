import { dateSchema } from '@zafral/domain/records/schemaParts.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../services/device/DeviceProvider.js';
import { useRecord } from '../../../services/records/hooks.js';
import { useToday } from '../../../services/time/hooks.js';
import { MissingRecordScreen } from '../../records/ui/MissingRecordScreen.js';
import {
  Button,
  Card,
  DateInput,
  EmptyState,
  ErrorState,
  Screen,
  Section,
  Skeleton,
  Text,
  useToast,
} from '../../ui/index.js';
import { useDaySummary } from '../hooks/useDaySummary.js';
import { useShareAction } from '../hooks/useShareAction.js';
import { PartialHistoryBanner } from './PartialHistoryBanner.js';

function SummaryActions({ text }) {
  const { t } = useTranslation('reports');
  const { shareText, copyText } = useDevice().sharing;
  const showToast = useToast();
  const shareAction = useShareAction(() => shareText(text));
  const copyAction = useShareAction(async () => {
    await copyText(text);
    showToast(t('summary.copied'));
  });
  return (
    <>
      {copyText && (
        <Button
          icon="content-copy"
          variant={shareText ? 'secondary' : 'primary'}
          label={t('summary.copy')}
          {...copyAction}
        />
      )}
      {shareText && <Button icon="share-variant" label={t('summary.share')} {...shareAction} />}
    </>
  );
}

function SummaryPreview({ text, isLoading, error }) {
  const { t } = useTranslation('reports');
  if (error) return <ErrorState error={error} />;
  if (isLoading) return <Skeleton count={2} />;
  if (!text)
    return (
      <EmptyState icon="calendar-blank-outline" title={t('summary.emptyTitle')} message={t('summary.emptyMessage')} />
    );
  return (
    <Section title={t('summary.preview')}>
      <Card>
        <Text selectable>{text}</Text>
      </Card>
    </Section>
  );
}

function DaySummary({ farm }) {
  const { t } = useTranslation('reports');
  const today = useToday(farm.timeZone);
  const [inputValue, setInputValue] = useState(today);
  const [date, setDate] = useState(today);
  const summary = useDaySummary(farm, date);

  // A date that is still being typed leaves the last complete one in the preview.
  function changeDate(value) {
    setInputValue(value);
    if (dateSchema.safeParse(value).success) setDate(value);
  }

  return (
    <Screen
      title={t('summary.title')}
      subtitle={farm.name}
      backHref={`/farms/${farm.id}/plots`}
      footer={summary.text && <SummaryActions text={summary.text} />}
    >
      <PartialHistoryBanner />
      <DateInput
        label={t('summary.day')}
        value={inputValue}
        max={today}
        timeZone={farm.timeZone}
        onChange={changeDate}
      />
      <SummaryPreview {...summary} />
    </Screen>
  );
}

export function DaySummaryScreen({ farmId }) {
  const farm = useRecord('farm', farmId);
  return farm ? <DaySummary farm={farm} /> : <MissingRecordScreen typeName="farm" />;
}
