import { computeAreaHa } from '@zafral/domain/geometry/area.js';
import { MIN_RING_VERTEX_COUNT } from '@zafral/domain/geometry/boundary.js';
import { getRings } from '@zafral/domain/geometry/rings.js';
import { sumBy } from '@zafral/domain/numbers.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../../services/i18n/index.js';
import { useStyles } from '../../../services/theme/index.js';
import { getMapColors } from '../../../styles/mapColors.js';
import { Text } from '../../ui/index.js';

/** The live area and vertex count. A geometry with a `defect` other than an unfinished ring has no meaningful area. */
export function AreaPanel({ geometry, defect }) {
  const { t } = useTranslation('map');
  const { formatHectares } = useFormat();
  const styles = useStyles(createStyles);
  const vertexCount = sumBy(getRings(geometry), (ring) => ring.length);
  const hasArea = geometry.boundary.length >= MIN_RING_VERTEX_COUNT && (!defect || defect.code === 'too_few_vertices');
  return (
    <View role="status" testID="boundary-summary" style={styles.panel}>
      {hasArea && (
        <Text variant="figure" maxFontSizeMultiplier={1.3}>
          {formatHectares(computeAreaHa(geometry))}
        </Text>
      )}
      <Text variant="small" color="muted" maxFontSizeMultiplier={1.4}>
        {t('boundary.pointCount', { count: vertexCount })}
      </Text>
    </View>
  );
}

const createStyles = (theme) => ({
  panel: {
    position: 'absolute',
    top: theme.spacing.sm,
    left: theme.spacing.sm,
    paddingHorizontal: theme.spacing.md,
    paddingVertical: theme.spacing.sm,
    borderRadius: theme.radius.card,
    borderWidth: 1,
    borderColor: getMapColors(theme).panelBorder,
    backgroundColor: getMapColors(theme).panel,
    pointerEvents: 'none',
  },
});
