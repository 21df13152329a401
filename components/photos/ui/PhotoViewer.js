import { StatusBar } from 'expo-status-bar';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { usePhotoUri } from '../../../services/photos/hooks.js';
import { useStyles, useTheme } from '../../../services/theme/index.js';
import { Banner, Column, FullScreenOverlay, IconButton, Row, Text } from '../../ui/index.js';
import { PhotoTags } from './PhotoTags.js';
import { ZoomableImage } from './ZoomableImage.js';

/** Shows the thumbnail until the full photo is on the device. */
function FullPhoto({ photo, ...imageProps }) {
  const { t } = useTranslation('inspections');
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const thumbnail = usePhotoUri(photo, 'thumbnail');
  const full = usePhotoUri(photo, 'full');
  const uri = full.uri ?? thumbnail.uri;
  return (
    <Column flex justify="center">
      {uri && <ZoomableImage uri={uri} {...imageProps} />}
      {!uri && !full.error && (
        <ActivityIndicator size="large" accessibilityLabel={t('common:loading')} color={colors.onHero} />
      )}
      {full.error && (
        <Banner
          tone="warning"
          message={t(uri ? 'photos.previewOnly' : 'photos.unavailable')}
          action={{ label: t('common:actions.retry'), onPress: full.retry }}
          style={styles.banner}
        />
      )}
    </Column>
  );
}

/** Shows `photos[index]` on the whole screen. `onIndexChange(null)` closes it. */
export function PhotoViewer({ photos, index, timeZone, onIndexChange }) {
  const { t } = useTranslation('inspections');
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const imageRef = useRef(null);
  const photo = photos[index];
  if (!photo) return null;

  const title = t('photos.position', { number: index + 1, total: photos.length });
  const closeViewer = () => onIndexChange(null);
  const showNeighbor = (step) => photos[index + step] && onIndexChange(index + step);
  const renderArrow = (icon, label, step) =>
    photos.length > 1 && (
      <IconButton
        variant="hero"
        icon={icon}
        label={label}
        disabled={!photos[index + step]}
        onPress={() => showNeighbor(step)}
      />
    );

  return (
    <FullScreenOverlay label={title} backgroundColor={colors.viewerGround} onClose={closeViewer}>
      <GestureHandlerRootView>
        <StatusBar style="light" />
        <Row justify="space-between" style={styles.bar}>
          <IconButton variant="hero" icon="close" label={t('common:actions.close')} onPress={closeViewer} />
          <Text variant="bodyStrong" color="onHero" aria-live="polite">
            {title}
          </Text>
          <IconButton
            variant="hero"
            icon="magnify-plus-outline"
            label={t('photos.zoom')}
            onPress={() => imageRef.current?.toggleZoom()}
          />
        </Row>
        <FullPhoto key={photo.id} ref={imageRef} photo={photo} label={photo.caption || title} onSwipe={showNeighbor} />
        <Row style={styles.bar}>
          {renderArrow('chevron-left', t('photos.previous'), -1)}
          <Column flex gap="xs">
            {photo.caption ? (
              <Text color="onHero" align="center" numberOfLines={5}>
                {photo.caption}
              </Text>
            ) : null}
            <PhotoTags photo={photo} timeZone={timeZone} color="onHeroMuted" align="center" />
          </Column>
          {renderArrow('chevron-right', t('photos.next'), 1)}
        </Row>
      </GestureHandlerRootView>
    </FullScreenOverlay>
  );
}

const createStyles = ({ spacing }) => ({
  bar: { padding: spacing.lg },
  banner: { marginHorizontal: spacing.lg },
});
