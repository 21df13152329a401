import { Link } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Touchable } from './Touchable.js';

/** A Touchable that pushes `href`, and is an anchor in a browser. `onPress` may prevent the default navigation. */
export function TouchableLink({ href, onPress, style, ...touchableProps }) {
  return (
    <Link asChild push href={href} onPress={onPress}>
      <Touchable role="link" style={StyleSheet.flatten(style)} {...touchableProps} />
    </Link>
  );
}
