import { StyleSheet } from 'react-native';
import { Button, Card, Column, IconTile, Row, Text } from '../../ui/index.js';

/** Work that needs a decision: the record, the reason, its values as `children`, and `actions` (Button props or falsy). */
export function ReviewCard({ description, icon, tone, reason, actions, disabled, children }) {
  return (
    <Card role="group" aria-label={description.title}>
      <Column>
        <Row gap="md">
          <IconTile name={icon} tone={tone} />
          <Column flex gap={2}>
            <Text variant="bodyStrong" headingLevel={3}>
              {description.title}
            </Text>
            {description.context ? (
              <Text variant="caption" color="muted">
                {description.context}
              </Text>
            ) : null}
          </Column>
        </Row>
        <Text color={tone}>{reason}</Text>
        {children}
        <Row wrap>
          {actions.filter(Boolean).map((action) => (
            <Button key={action.label} compact disabled={disabled} style={styles.action} {...action} />
          ))}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, flexShrink: 1 } });
