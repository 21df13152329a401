import { Link } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Touchable } from './Touchable.js';

/** A Touchable that pushes `href`, and is an anchor in a browser. `onPress` may prevent the default navigation. */
export function TouchableLink({ href, style, ...touchableProps }) {
  // `onPress` must stay on the child: on Link it replaces the router's handler, and the anchor loads a new document.
  return (
    <Link asChild push href={href}>
      <Touchable role="link" style={StyleSheet.flatten(style)} {...touchableProps} />
    </Link>
  );
}
