import { View } from 'react-native';
import { useIsDesktop, useStyles } from '../../services/theme/index.js';

/** On desktops, `children` (usually a Screen) take a column of `primaryWidth` and `aside` the rest. Phones omit `aside`. */
export function TwoPane({ aside, asideLabel, primaryWidth = 460, children }) {
  const styles = useStyles(createStyles);
  const isDesktop = useIsDesktop();
  return (
    <View style={styles.container}>
      <View style={isDesktop ? { width: primaryWidth, maxWidth: '46%' } : styles.primary}>{children}</View>
      {isDesktop && (
        <View role="complementary" aria-label={asideLabel} style={styles.aside}>
          {aside}
        </View>
      )}
    </View>
  );
}

const createStyles = ({ colors }) => ({
  container: { flex: 1, flexDirection: 'row', backgroundColor: colors.ground },
  primary: { flex: 1 },
  aside: { flex: 1, overflow: 'hidden', borderLeftWidth: 1, borderLeftColor: colors.separator },
});
