import { useWindowDimensions } from 'react-native';
import { spacing } from '../../styles/tokens.js';
import { Card } from './Card.js';
import { Icon } from './Icon.js';
import { Row } from './Stack.js';
import { Text } from './Text.js';

const MIN_TILE_WIDTH = 88;

/** A wrapping row of tiles for `actions` (`{label, icon, onPress}`). */
export function ActionTiles({ actions }) {
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  const tileStyle = { flexGrow: 1, flexBasis, alignItems: 'center', gap: spacing.xs, padding: spacing.sm };
  return (
    <Row wrap align="stretch">
      {actions.map(({ label, icon, onPress }) => (
        <Card key={label} aria-label={label} onPress={onPress} style={tileStyle}>
          <Icon name={icon} size={24} color="success" />
          <Text variant="label" align="center">
            {label}
          </Text>
        </Card>
      ))}
    </Row>
  );
}
