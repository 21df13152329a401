import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useFormat } from '../../../services/i18n/index.js';
import { useStyles } from '../../../services/theme/index.js';
import { Row, Stat, Touchable } from '../../ui/index.js';
import { getListHref } from '../todayLists.js';

const MIN_TILE_WIDTH = 88;

/** Hero tiles for the lists `figureNames` of `today` (see useTodayLists). Each opens its list. */
export const TodayFigures = memo(function TodayFigures({ today: { lists, getTonnes }, figureNames }) {
  const { t } = useTranslation('today');
  const { formatNumber } = useFormat();
  const styles = useStyles(createStyles);
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <Row wrap align="stretch" style={styles.tiles}>
      {figureNames.map((name) => (
        <Touchable key={name} style={[styles.tile, { flexBasis }]} onPress={() => router.push(getListHref(name))}>
          <Stat
            color="onHero"
            label={t(`lists.${name}.figure`, { count: lists[name].length })}
            value={formatNumber(name === 'harvest' ? getTonnes() : lists[name].length, { maxDecimals: 0 })}
            unit={name === 'harvest' && 't'}
          />
        </Touchable>
      ))}
    </Row>
  );
});

const createStyles = ({ colors, radius, spacing }) => ({
  tiles: { flexGrow: 1 },
  tile: {
    flexGrow: 1,
    paddingLeft: spacing.md,
    paddingRight: 2,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.heroInset,
    backgroundColor: colors.heroStart,
  },
});
