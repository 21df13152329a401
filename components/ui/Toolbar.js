import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsDesktop } from '../../services/theme/index.js';
import { Row } from './Stack.js';

/** A list's controls: side by side on a desktop, and left to the screen's own column on a phone. */
export function Toolbar({ children }) {
  if (!useIsDesktop()) return children;
  return (
    <Row gap="lg" justify="space-between">
      {Children.map(children, (child) => child && <View style={styles.control}>{child}</View>)}
    </Row>
  );
}

const styles = StyleSheet.create({ control: { flex: 1, maxWidth: 360 } });
