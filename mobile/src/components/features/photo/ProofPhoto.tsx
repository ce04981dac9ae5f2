import { Image, type ImageProps } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { buildApiUrl, getBearerToken } from '../../../services/client';
import { useThemeColors } from '../../../theme';
import { Icon, Pressable, Text, TextButton } from '../../ui';
import { PhotoViewer } from './PhotoViewer';

interface ProofPhotoProps {
  photoUrl: string;
  /** The caption, such as "Mia's photo". */
  label: string;
}

function buildImageProps(photoUrl: string): ImageProps {
  return {
    source: { uri: buildApiUrl(photoUrl), headers: { Authorization: `Bearer ${getBearerToken()}` } },
    // The disk cache would keep a child's photo on the device after signing out.
    cachePolicy: 'memory',
    style: StyleSheet.absoluteFill,
  };
}

function PhotoLoader({ photoUrl, label, onError }: ProofPhotoProps & { onError: () => void }): ReactElement {
  const colors = useThemeColors();
  // Computed once, because a source with a renewed token would be downloaded again.
  const [imageProps] = useState(() => buildImageProps(photoUrl));
  const [isLoaded, setIsLoaded] = useState(false);
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  return (
    <>
      <Pressable
        aria-label={label}
        aria-busy={!isLoaded}
        onPress={() => setIsViewerOpen(true)}
        className="aspect-[17/9] items-center justify-center overflow-hidden rounded-field bg-input"
      >
        {!isLoaded && <ActivityIndicator aria-hidden color={colors.muted} />}
        <Image
          {...imageProps}
          accessibilityLabel=""
          contentFit="cover"
          onLoad={() => setIsLoaded(true)}
          onError={onError}
        />
        <View className="absolute bottom-2 right-2 max-w-[90%] flex-row items-center gap-1 rounded-full bg-photo-caption px-2.5 py-1">
          <Icon name="expand-outline" size={13} color="on-fill" />
          <Text variant="small" numberOfLines={1} className="shrink text-on-fill">
            {label}
          </Text>
        </View>
      </Pressable>
      {isViewerOpen && (
        <PhotoViewer title={label} onClose={() => setIsViewerOpen(false)}>
          <Image {...imageProps} accessible accessibilityLabel={label} contentFit="contain" allowDownscaling={false} />
        </PhotoViewer>
      )}
    </>
  );
}

/** An uploaded photo, which opens full screen when pressed. */
export function ProofPhoto({ photoUrl, label }: ProofPhotoProps): ReactElement {
  const { t } = useTranslation();
  const [failedUrl, setFailedUrl] = useState<string | null>(null);

  if (failedUrl === photoUrl) {
    return (
      <View className="items-center rounded-field bg-input px-4 pb-3 pt-6">
        <Icon name="image-outline" size={28} color="muted" />
        <Text className="mt-1 text-center">{t('review.photoFailed')}</Text>
        <TextButton icon="refresh" color="foreground" label={t('common.retry')} onPress={() => setFailedUrl(null)} />
      </View>
    );
  }
  return <PhotoLoader key={photoUrl} photoUrl={photoUrl} label={label} onError={() => setFailedUrl(photoUrl)} />;
}
