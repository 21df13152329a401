import { spacing } from '../../../styles/tokens.js';
import { Row, Text } from '../../ui/index.js';

/** The heading of a month or a day. Spanish formats both in lower case. */
export function GroupHeading({ title, children }) {
  return (
    <Row wrap style={{ marginTop: spacing.sm }}>
      <Text variant="heading" headingLevel={2} style={{ flexShrink: 1 }}>
        {title[0].toUpperCase() + title.slice(1)}
      </Text>
      {children}
    </Row>
  );
}
