import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStyles } from '../../../services/theme/index.js';
import { Icon, Row, Text, Touchable } from '../../ui/index.js';
import { CoordinatesSheet } from './CoordinatesSheet.js';

/** With `isOn` it is a switch; without, a button. */
function ToolButton({ icon, label, accessibleName = label, isOn, onPress }) {
  const styles = useStyles(createStyles);
  const color = isOn ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      aria-label={accessibleName}
      onPress={onPress}
      style={[styles.tool, isOn && styles.activeTool]}
    >
      <Icon name={icon} color={color} />
      <Text variant="small" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

export function DrawingToolbar({ drawing }) {
  const { t } = useTranslation('map');
  const styles = useStyles(createStyles);
  const [isTyping, setIsTyping] = useState(false);
  const { tool, toggleTool, editor, walk } = drawing;
  return (
    <Row wrap gap="xs" role="group" aria-label={t('boundary.tools.label')} style={styles.toolbar}>
      <ToolButton
        icon="target"
        label={t('boundary.tools.crosshair')}
        isOn={tool === 'crosshair'}
        onPress={() => toggleTool('crosshair')}
      />
      <ToolButton
        icon={walk.isDenied ? 'map-marker-off-outline' : 'walk'}
        label={t('boundary.tools.walk')}
        isOn={tool === 'walk'}
        onPress={() => toggleTool('walk')}
      />
      <ToolButton
        icon="keyboard-outline"
        label={t('boundary.tools.coordinates')}
        accessibleName={t('boundary.coordinates.title')}
        onPress={() => setIsTyping(true)}
      />
      <ToolButton
        icon="grid"
        label={t('boundary.tools.grid')}
        accessibleName={t('boundary.tools.gridName')}
        isOn={drawing.snapOptions.isGridSnapOn}
        onPress={drawing.toggleGridSnap}
      />
      <CoordinatesSheet
        visible={isTyping}
        selectedPosition={editor.ring[editor.selectedIndex]}
        onSubmit={drawing.placeTypedVertices}
        onClose={() => setIsTyping(false)}
      />
    </Row>
  );
}

const createStyles = ({ colors, radius, sizes, spacing }) => ({
  toolbar: { padding: 6 },
  tool: {
    flexGrow: 1,
    minWidth: '22%',
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    gap: 2,
    borderRadius: radius.card,
  },
  activeTool: { backgroundColor: colors.primary },
});
