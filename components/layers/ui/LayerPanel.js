import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStyles } from '../../../services/theme/index.js';
import { Icon, IconButton, IconTile, Row, Text, Touchable } from '../../ui/index.js';
import { getLayerIcon } from '../layerAppearance.js';
import { ClassLegend } from './ClassLegend.js';
import { LayerSheet } from './LayerSheet.js';
import { PointLegend } from './PointLegend.js';

/** The switcher and legends under the map. It owns its sheet, which must be inside the full-screen map's Modal on iOS. */
export function LayerPanel({ layer, mapPoints }) {
  const { t } = useTranslation('layers');
  const styles = useStyles(createStyles);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t(`${layer.name}.title`);
  return (
    <View style={styles.panel}>
      <Row justify="space-between">
        <Touchable aria-label={t('switcher', { title })} onPress={() => setIsSheetOpen(true)} style={styles.switcher}>
          <IconTile name={getLayerIcon(layer.name)} size={32} />
          <Text variant="bodyStrong" style={styles.title}>
            {title}
          </Text>
          <Icon name="chevron-down" color="muted" />
        </Touchable>
        <IconButton
          role="switch"
          aria-checked={mapPoints.isShown}
          icon={mapPoints.isShown ? 'map-marker-multiple' : 'map-marker-multiple-outline'}
          label={t('points.title')}
          variant={mapPoints.isShown ? 'tonal' : 'plain'}
          onPress={mapPoints.togglePoints}
        />
      </Row>
      <ClassLegend layer={layer} />
      {mapPoints.isShown && <PointLegend mapPoints={mapPoints} />}
      {isSheetOpen && <LayerSheet layer={layer} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

const createStyles = ({ colors, radius, sizes, spacing }) => ({
  panel: { gap: spacing.xs, padding: spacing.sm, borderTopWidth: 1, borderTopColor: colors.separator },
  switcher: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.input,
  },
  title: { flexShrink: 1 },
});
