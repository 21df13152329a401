import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../services/theme/index.js';
import { Card } from './Card.js';
import { Column, Row } from './Stack.js';

export function SkeletonBlock({ width = '100%', height = 14 }) {
  const { colors, radius } = useTheme();
  return <View style={{ width, height, borderRadius: radius.input, backgroundColor: colors.track }} />;
}

/** The loading state: `count` skeleton cards. */
export function Skeleton({ count = 3 }) {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('loading')}>
      {Array.from({ length: count }, (_item, index) => (
        <Card key={index}>
          <Row gap="md">
            <SkeletonBlock width={56} height={56} />
            <Column flex>
              <SkeletonBlock width="55%" />
              <SkeletonBlock width="85%" />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}
