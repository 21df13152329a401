import { Column, Row } from '../Stack.js';
import { Text } from '../Text.js';

/** The content of the cell that names its row. */
export function TableTitle({ leading, title, children }) {
  return (
    <Row flex>
      {leading}
      <Column flex gap={0}>
        <Text variant="label" numberOfLines={children ? 1 : 2}>
          {title}
        </Text>
        {children}
      </Column>
    </Row>
  );
}
