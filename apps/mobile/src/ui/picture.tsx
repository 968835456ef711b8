import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PicturePlaceholder } from './picture-placeholder';
import { useTheme } from './theme';
import { disabledOpacity, pictureSize, radius, type Radius } from './tokens';

interface PictureProps {
  uri: string | null;
  /** Gives the placeholder its initial and colour. */
  name: string;
  /** A square of this size. Without it the picture is as wide as its parent. */
  size?: keyof typeof pictureSize;
  aspectRatio?: number;
  corner?: Radius;
  /** Shows all of it, where a photo would be cropped to fill the frame. */
  isWhole?: boolean;
  /** For what is closed or sold out. */
  isDimmed?: boolean;
}

/** Hidden from screen readers, since the name always stands beside it. */
export function Picture({
  uri,
  name,
  size,
  aspectRatio = size ? 1 : 2,
  corner = 'md',
  isDimmed = false,
  isWhole = false,
}: PictureProps) {
  const { colors } = useTheme();
  const [failedUri, setFailedUri] = useState<string>();

  return (
    <View
      aria-hidden
      style={{
        width: size ? pictureSize[size] : '100%',
        height: size && pictureSize[size],
        overflow: 'hidden',
        borderRadius: radius[corner],
        backgroundColor: colors.sunken,
        opacity: isDimmed ? disabledOpacity : 1,
      }}
    >
      {/* Padding gives the frame its shape, since Chrome 87 has no aspect-ratio. */}
      <View style={{ paddingTop: `${100 / aspectRatio}%` }} />
      {uri && uri !== failedUri ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          accessibilityLabel=""
          contentFit={isWhole ? 'contain' : 'cover'}
          transition={120}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <PicturePlaceholder name={name} />
      )}
    </View>
  );
}
