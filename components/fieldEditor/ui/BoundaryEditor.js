import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStyles } from '../../../services/theme/index.js';
import { FieldLayer } from '../../map/ui/FieldLayer.js';
import { GridLayer } from '../../map/ui/GridLayer.js';
import { InteractiveMap } from '../../map/ui/InteractiveMap.js';
import { MapControls } from '../../map/ui/MapControls.js';
import { PositionLayer } from '../../map/ui/markerLayers.js';
import { useBoundaryEditor } from '../hooks/useBoundaryEditor.js';
import { AreaPanel } from './AreaPanel.js';
import { BoundaryLayer } from './BoundaryLayer.js';
import { Crosshair } from './Crosshair.js';
import { DrawingPanel } from './DrawingPanel.js';

/** An input whose `value` is a geometry: the map with its drawing tools. `neighbors` are the farm's other fields. */
export function BoundaryEditor({ value, onChange, error, farm, plotId, neighbors }) {
  const { t } = useTranslation('map');
  const styles = useStyles(createStyles);
  const drawing = useBoundaryEditor({ geometry: value, onChange, farm, plotId, neighbors });
  const { cameraStore, editor, location, snapOptions, displayedGeometry, defect } = drawing;
  // An unfinished ring is not reported until the user tries to save it.
  const isUnfinished = defect?.code === 'too_few_vertices' || drawing.walk.isRecording;
  const reportedDefect = isUnfinished && !error ? null : defect;

  const overlay = (
    <>
      {drawing.tool === 'crosshair' && (
        <Crosshair
          cameraStore={cameraStore}
          snapOptions={snapOptions}
          anchor={editor.ring.at(editor.selectedIndex ?? -1)}
        />
      )}
      <AreaPanel geometry={displayedGeometry} defect={defect} />
      <MapControls cameraStore={cameraStore} location={location} onFit={drawing.fitContent} />
    </>
  );
  return (
    <View style={styles.card}>
      <InteractiveMap
        cameraStore={cameraStore}
        label={t('boundary.map')}
        onTap={drawing.handleTap}
        beginDrag={drawing.beginDrag}
        overlay={overlay}
      >
        {!snapOptions.isGridSnapOn && <GridLayer origin={snapOptions.gridOrigin} />}
        <FieldLayer fields={neighbors} />
        {snapOptions.isGridSnapOn && <GridLayer origin={snapOptions.gridOrigin} isEmphasized />}
        <BoundaryLayer
          geometry={displayedGeometry}
          activePath={editor.activeRing.path}
          selectedIndex={drawing.isDragging ? null : editor.selectedIndex}
          defect={drawing.isDragging ? null : reportedDefect}
        />
        {location.fix && <PositionLayer fix={location.fix} />}
      </InteractiveMap>
      <DrawingPanel drawing={drawing} defect={reportedDefect} />
    </View>
  );
}

const createStyles = ({ colors, radius }) => ({
  card: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: radius.feature,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.card,
  },
});
