import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../styles/tokens.js';
import { Card, Column, Icon, ListRow } from '../../ui/index.js';
import { SECTION_APPEARANCE } from '../appearance.js';

/** A card headed by the name and icon of `section`. With `onPress`, its whole header is the target of `actionIcon`. */
export function SectionCard({ section, actionIcon, children, ...rowProps }) {
  const { t } = useTranslation('inspections');
  return (
    <Card padded={false}>
      <ListRow
        title={t(`sections.${section}`)}
        hasChevron={false}
        trailing={actionIcon && <Icon name={actionIcon} size={28} color="primary" />}
        {...SECTION_APPEARANCE[section]}
        {...rowProps}
      />
      {children ? (
        <Column gap="lg" style={styles.content}>
          {children}
        </Column>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({ content: { padding: spacing.lg, paddingTop: spacing.xs } });
