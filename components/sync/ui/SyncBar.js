import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStyles } from '../../../services/theme/index.js';
import { Column, CountBadge, Icon, Text, Touchable } from '../../ui/index.js';
import { useSyncSummary } from '../hooks/useSyncSummary.js';

// Work that syncs within this delay never shows the bar, so an online save does not shift the screen.
const PENDING_DELAY_MS = 1500;

function useDelayedFlag(isSet, delayMs) {
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  useEffect(() => {
    if (!isSet) return undefined;
    const timer = setTimeout(() => setHasDelayElapsed(true), delayMs);
    return () => {
      clearTimeout(timer);
      setHasDelayElapsed(false);
    };
  }, [isSet, delayMs]);
  return isSet && hasDelayElapsed;
}

/** The offline banner and pending count. It opens the sync screen, and renders nothing while all is synced. */
export function SyncBar({ style }) {
  const { t } = useTranslation('sync');
  const styles = useStyles(createStyles);
  const { icon, title, message, isOnline, isDownloading, isSettled, error, reviewCount } = useSyncSummary();
  const isLastingWork = useDelayedFlag(!isSettled, PENDING_DELAY_MS);
  if (isOnline && !error && !isDownloading && reviewCount === 0 && !isLastingWork) return null;

  const labelParts = new Set([title, message, reviewCount > 0 && t('status.review', { count: reviewCount })]);
  return (
    <Touchable
      role="link"
      aria-label={[...labelParts].filter(Boolean).join('. ')}
      onPress={() => router.push('/sync')}
      style={[styles.bar, style]}
    >
      <Icon name={icon} color="onHero" />
      <Column flex gap={0}>
        <Text variant="label" color="onHero">
          {title}
        </Text>
        <Text variant="caption" color="onHeroMuted">
          {message}
        </Text>
      </Column>
      <CountBadge count={reviewCount} />
      <Icon name="chevron-right" color="onHeroMuted" />
    </Touchable>
  );
}

const createStyles = ({ colors, radius, sizes, spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.heroStart,
    backgroundColor: colors.heroEnd,
  },
});
