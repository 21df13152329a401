import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../services/theme/index.js';
import { Touchable } from './Touchable.js';

export function Card({ feature = false, padded = true, onPress, style, ...viewProps }) {
  const styles = useStyles(createStyles);
  const cardStyle = [styles.card, feature && styles.feature, padded ? styles.padded : styles.clipped, style];
  if (onPress) return <Touchable onPress={onPress} style={cardStyle} {...viewProps} />;
  return <View style={cardStyle} {...viewProps} />;
}

export function Divider({ style }) {
  return <View style={[useStyles(createStyles).divider, style]} />;
}

/** A card of a few rows, with dividers between them. */
export function ListGroup({ children, style }) {
  const styles = useStyles(createStyles);
  return (
    <Card padded={false} style={style}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider style={styles.insetDivider} />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const createStyles = ({ colors, radius, shadows, spacing }) => ({
  card: { borderRadius: radius.card, backgroundColor: colors.card, ...shadows.card },
  feature: { borderRadius: radius.feature },
  padded: { padding: spacing.lg, gap: spacing.md },
  clipped: { overflow: 'hidden' },
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.separator },
  insetDivider: { marginLeft: spacing.lg },
});
