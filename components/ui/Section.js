import { Column, Row } from './Stack.js';
import { Text } from './Text.js';

export function Section({ title, description, action, children, style }) {
  return (
    <Column style={style}>
      <Row>
        <Column flex gap={2}>
          <Text variant="heading" headingLevel={2}>
            {title}
          </Text>
          {description ? (
            <Text variant="caption" color="muted">
              {description}
            </Text>
          ) : null}
        </Column>
        {action}
      </Row>
      {children}
    </Column>
  );
}
