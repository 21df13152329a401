import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet } from 'react-native';
import { usePhotoUri } from '../../../services/photos/hooks.js';
import { useStyles, useTheme } from '../../../services/theme/index.js';
import { Icon, Touchable } from '../../ui/index.js';

export function PhotoThumbnail({ photo, number, onPress, style }) {
  const { t } = useTranslation('inspections');
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { uri, error } = usePhotoUri(photo, 'thumbnail');
  return (
    <Touchable aria-label={t('photos.open', { number })} onPress={onPress} style={[styles.frame, style]}>
      {uri && <Image aria-hidden source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />}
      {error && <Icon name="image-off-outline" size={28} color="muted" />}
      {!uri && !error && <ActivityIndicator aria-hidden color={colors.textMuted} />}
    </Touchable>
  );
}

const createStyles = ({ colors, radius }) => ({
  frame: {
    // A browser drops a click whose target, such as the spinner, is replaced during the press.
    pointerEvents: 'box-only',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.input,
    backgroundColor: colors.track,
  },
});
