import { MAX_VERTEX_COUNT, MIN_RING_VERTEX_COUNT } from '@zafral/domain/geometry/boundary.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../styles/tokens.js';
import { ActionMenu, Banner, Button, ChipGroup, Column, Divider, IconButton, Row, Text } from '../../ui/index.js';
import { DrawingToolbar } from './DrawingToolbar.js';
import { WalkButton, WalkStatus } from './WalkControls.js';

function SelectedVertexRow({ drawing: { editor, selectNextVertex } }) {
  const { t } = useTranslation('map');
  return (
    <Row gap={0} style={styles.actionRow}>
      <Text variant="bodyStrong" aria-live="polite" style={styles.flexible}>
        {t('boundary.selectedPoint', { number: editor.selectedIndex + 1 })}
      </Text>
      <IconButton
        icon="trash-can-outline"
        color="danger"
        label={t('boundary.removePoint')}
        onPress={() => editor.spliceVertices(editor.selectedIndex, 1)}
      />
      <IconButton icon="chevron-right" label={t('boundary.nextPoint')} onPress={selectNextVertex} />
      <IconButton icon="close" label={t('boundary.deselectPoint')} onPress={() => editor.selectVertex(null)} />
    </Row>
  );
}

function ToolAction({ drawing: { tool, editor, walk, placeAtCrosshair } }) {
  const { t } = useTranslation('map');
  if (tool === 'walk') return <WalkButton walk={walk} hasVertices={editor.ring.length > 0} />;
  if (tool === 'crosshair') {
    const label = t(editor.selectedIndex === null ? 'boundary.addPoint' : 'boundary.movePoint');
    return <Button compact variant="secondary" label={label} onPress={placeAtCrosshair} />;
  }
  const hint = editor.ring.length > MIN_RING_VERTEX_COUNT ? 'adjust' : 'tap';
  return (
    <Text variant="caption" color="muted">
      {t(`boundary.hints.${hint}`)}
    </Text>
  );
}

/** Everything under the map: warnings, the choice of ring, the active tool's action and the toolbar. */
export function DrawingPanel({ drawing, defect }) {
  const { t } = useTranslation('map');
  const { editor } = drawing;
  const getRingName = ({ isHole, number }) => t(isHole ? 'boundary.rings.hole' : 'boundary.rings.part', { number });
  const isRingComplete = editor.ring.length >= MIN_RING_VERTEX_COUNT;
  const isRingRemovable = editor.rings.some(({ path, isHole }) => !isHole && path !== editor.activeRing.path);
  const menuActions = [
    editor.ring.length > 0 && {
      icon: 'vector-point-select',
      label: t('boundary.nextPoint'),
      onPress: drawing.selectNextVertex,
    },
    isRingComplete && {
      icon: 'shape-polygon-plus',
      label: t('boundary.addPart'),
      onPress: () => editor.addRing('additionalOuterRings'),
    },
    isRingComplete && {
      icon: 'vector-difference-ba',
      label: t('boundary.addHole'),
      onPress: () => editor.addRing('innerRings'),
    },
    editor.ring.length > 0 && { icon: 'eraser', label: t('boundary.clearRing'), onPress: () => editor.replaceRing([]) },
    isRingRemovable && {
      icon: 'trash-can-outline',
      tone: 'danger',
      label: t('boundary.removeRing', { name: getRingName(editor.activeRing) }),
      onPress: editor.removeActiveRing,
    },
  ];
  const canShowDefect = defect && (defect.position || defect.path !== editor.activeRing.path);

  return (
    <>
      <Column gap="sm" style={styles.panel}>
        {defect && (
          <Banner
            tone="danger"
            message={t(`errors:${defect.code}`, { maximum: MAX_VERTEX_COUNT })}
            action={canShowDefect ? { label: t('boundary.showDefect'), onPress: drawing.showDefect } : undefined}
          />
        )}
        {drawing.isFar && <Banner tone="warning" message={t('boundary.farFromFarm')} />}
        {drawing.tool === 'walk' && <WalkStatus walk={drawing.walk} />}
        {editor.rings.length > 1 && (
          <ChipGroup
            scroll
            aria-label={t('boundary.rings.label')}
            options={editor.rings.map((entry) => ({ value: entry.path, label: getRingName(entry) }))}
            value={editor.activeRing.path}
            onChange={editor.selectRing}
          />
        )}
        {editor.selectedIndex !== null && <SelectedVertexRow drawing={drawing} />}
        <Row gap={0} style={styles.actionRow}>
          <Column flex>
            <ToolAction drawing={drawing} />
          </Column>
          <IconButton
            icon="undo-variant"
            label={t('common:actions.undo')}
            disabled={!editor.canUndo}
            onPress={editor.undo}
          />
          <ActionMenu title={t('boundary.moreTools')} label={t('boundary.moreTools')} actions={menuActions} />
        </Row>
      </Column>
      <Divider />
      <DrawingToolbar drawing={drawing} />
    </>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  actionRow: { marginRight: -spacing.sm },
  flexible: { flex: 1 },
});
