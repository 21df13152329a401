import { Children } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Row } from './Stack.js';

const MIN_INPUT_WIDTH = 140;

/** Lays short inputs side by side, and one under the other on a narrow screen or with large text. */
export function InputPair({ minInputWidth = MIN_INPUT_WIDTH, children }) {
  const cellStyle = { flexGrow: 1, flexShrink: 1, flexBasis: minInputWidth * useWindowDimensions().fontScale };
  return (
    <Row wrap gap="md" align="flex-start">
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </Row>
  );
}
