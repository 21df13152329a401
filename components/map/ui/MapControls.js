import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStyles } from '../../../services/theme/index.js';
import { getMapColors } from '../../../styles/mapColors.js';
import { IconButton } from '../../ui/index.js';

function ButtonGroup({ buttons }) {
  const styles = useStyles(createStyles);
  const availableButtons = buttons.filter(Boolean);
  if (availableButtons.length === 0) return <View />;
  return (
    <View style={styles.group}>
      {availableButtons.map((button) => (
        <IconButton key={button.label} variant="plain" {...button} />
      ))}
    </View>
  );
}

/** `leadingButton` holds the props of an IconButton that goes above the others. */
export function MapControls({ cameraStore, location, onFit, leadingButton, hasZoomButtons = true }) {
  const { t } = useTranslation('map');
  const styles = useStyles(createStyles);
  const zoomBy = (factor) => cameraStore.zoomBy(factor, { shouldRedraw: true });
  const fitButton = onFit && { icon: 'fit-to-screen-outline', label: t('controls.fit'), onPress: onFit };
  const locateButton = location && {
    icon: location.fix ? 'crosshairs-gps' : 'crosshairs',
    label: t(location.isLocating ? 'location.searching' : 'controls.locate'),
    disabled: location.isLocating,
    onPress: location.locateUser,
  };
  const zoomButtons = [
    { icon: 'plus', label: t('controls.zoomIn'), onPress: () => zoomBy(2) },
    { icon: 'minus', label: t('controls.zoomOut'), onPress: () => zoomBy(0.5) },
  ];
  return (
    <View style={styles.column}>
      <ButtonGroup buttons={[leadingButton, fitButton, locateButton]} />
      {hasZoomButtons && <ButtonGroup buttons={zoomButtons} />}
    </View>
  );
}

const createStyles = (theme) => ({
  column: {
    position: 'absolute',
    top: theme.spacing.sm,
    right: theme.spacing.sm,
    bottom: theme.spacing.sm,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  group: {
    borderRadius: theme.radius.card,
    borderWidth: 1,
    borderColor: getMapColors(theme).panelBorder,
    backgroundColor: getMapColors(theme).panel,
  },
});
