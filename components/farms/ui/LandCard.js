import { useWindowDimensions } from 'react-native';
import { useToday } from '../../../services/time/hooks.js';
import { BoundarySketch } from '../../map/index.js';
import { Card, Column, Icon, Row, Text } from '../../ui/index.js';
import { useLandSummary } from '../hooks/useLandSummary.js';
import { useStatusColor } from '../hooks/useStatusColor.js';

const MIN_REGULAR_WIDTH = 360;

/** The card of a farm or plot: a sketch of `fields`, a title, a summary line and badges as `children`. */
export function LandCard({
  title,
  subtitle,
  fields,
  timeZone,
  feature = false,
  isCompact = false,
  onPress,
  style,
  children,
}) {
  const summary = useLandSummary(fields);
  const getFillColor = useStatusColor(useToday(timeZone));
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = isCompact || width / fontScale < MIN_REGULAR_WIDTH;
  return (
    <Card feature={feature} onPress={onPress} style={style}>
      <Row gap="md">
        <BoundarySketch fields={fields} size={feature && !isNarrow ? 84 : 60} getFillColor={getFillColor} />
        <Column flex gap="xs">
          <Text variant="heading">{title}</Text>
          <Text variant="caption" color="muted">
            {subtitle ?? summary}
          </Text>
          {children}
        </Column>
        {!isNarrow && <Icon name="chevron-right" color="muted" />}
      </Row>
    </Card>
  );
}
