import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { useCanWrite } from '../../../services/auth/hooks.js';
import { spacing } from '../../../styles/tokens.js';
import { Button, Row, Section, useIsDesktop } from '../../ui/index.js';
import { FarmCard } from './FarmCard.js';

const MAX_CARD_WIDTH = 340;
// Leaves the edge of the next card in view.
const CARD_WIDTH_FRACTION = 0.82;

function FarmCards({ farms }) {
  const isDesktop = useIsDesktop();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  if (isDesktop || farms.length === 1)
    return (
      <Row wrap align="stretch" gap="xl">
        {farms.map((farm) => (
          <FarmCard key={farm.id} farm={farm} style={styles.gridCard} />
        ))}
      </Row>
    );

  const cardStyle = { flexGrow: 1, width: Math.min(MAX_CARD_WIDTH * fontScale, windowWidth * CARD_WIDTH_FRACTION) };
  return (
    <FlatList
      horizontal
      data={farms}
      renderItem={({ item }) => <FarmCard farm={item} isCompact style={cardStyle} />}
      initialNumToRender={3}
      snapToInterval={cardStyle.width + spacing.md}
      decelerationRate="fast"
      style={styles.carousel}
      contentContainerStyle={styles.carouselContent}
    />
  );
}

/** The farms take one row on a phone, however many there are, so that Today stays in view. */
export const FarmList = memo(function FarmList({ farms }) {
  const { t } = useTranslation('home');
  const canCreate = useCanWrite('farm', 'create');
  return (
    <Section
      title={t('farms')}
      style={canCreate && styles.sectionWithAction}
      action={
        canCreate && (
          <Button compact variant="ghost" icon="plus" label={t('addFarm')} onPress={() => router.push('/farms/new')} />
        )
      }
    >
      <FarmCards farms={farms} />
    </Section>
  );
});

const styles = StyleSheet.create({
  sectionWithAction: { gap: spacing.xs },
  gridCard: { flexGrow: 1, flexShrink: 1, flexBasis: MAX_CARD_WIDTH },
  carousel: { marginHorizontal: -spacing.lg },
  carouselContent: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
