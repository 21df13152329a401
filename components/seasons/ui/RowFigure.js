import { Column, Text } from '../../ui/index.js';

/** The `trailing` of a ListRow: a formatted value over a short caption. */
export function RowFigure({ value, caption }) {
  return (
    <Column gap={0}>
      <Text variant="bodyStrong" align="right">
        {value}
      </Text>
      <Text variant="small" color="muted" align="right">
        {caption}
      </Text>
    </Column>
  );
}
