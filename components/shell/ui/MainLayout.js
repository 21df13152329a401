import { useNavigationState } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useIsDesktop } from '../../ui/index.js';
import { SideNavigation } from './SideNavigation.js';

const MAX_MOUNTED_SCREEN_COUNT = 5;

/** The `layout` of the signed-in stack: on a desktop, the side navigation stays beside every screen. */
export function MainLayout({ state, navigation, children }) {
  const isDesktop = useIsDesktop();
  return (
    <View style={styles.layout}>
      {isDesktop && <SideNavigation route={state.routes[state.index]} navigation={navigation} />}
      <View style={styles.screens}>{children}</View>
    </View>
  );
}

/** The side navigation only pushes, so on a desktop a screen deep in the stack unmounts until Back nears it. */
export function RecentScreen({ route, children }) {
  const isDesktop = useIsDesktop();
  const isOld = useNavigationState(({ routes }) =>
    routes.slice(0, -MAX_MOUNTED_SCREEN_COUNT).some(({ key }) => key === route.key),
  );
  return isDesktop && isOld ? null : children;
}

const styles = StyleSheet.create({
  layout: { flex: 1, flexDirection: 'row' },
  screens: { flex: 1 },
});
