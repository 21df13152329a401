import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../services/theme/index.js';
import { LOGO } from '../../styles/logo.js';
import { resolveColor } from './resolveColor.js';
import { Row } from './Stack.js';
import { Text } from './Text.js';

function Logo({ size = 36, color = 'text' }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${LOGO.size} ${LOGO.size}`}>
        <Path d={LOGO.leavesPath} fill={colors.accent} />
        <Path d={LOGO.stalkPath} fill={resolveColor(colors, color)} />
      </Svg>
    </View>
  );
}

export function Wordmark({ color = 'text', style }) {
  const { t } = useTranslation();
  return (
    <Row style={style}>
      <Logo color={color} />
      <Text variant="title" color={color} maxFontSizeMultiplier={1.2}>
        {t('appName')}
      </Text>
    </Row>
  );
}
