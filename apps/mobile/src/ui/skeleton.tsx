import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, View, type DimensionValue } from 'react-native';
import { Card } from './card';
import { Row } from './row';
import { Stack } from './stack';
import { useTheme } from './theme';
import { pictureSize, radius, space, type Radius } from './tokens';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  corner?: Radius;
}

function Skeleton({ width, height = space.lg, corner = 'sm' }: SkeletonProps) {
  const { colors } = useTheme();
  return (
    <View style={{ width, height, borderRadius: radius[corner], backgroundColor: colors.line }} />
  );
}

/** Pulses the skeletons inside it, and reads out as one "Loading". */
function SkeletonGroup({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const fadeTo = (toValue: number) =>
      Animated.timing(opacity, { toValue, duration: 700, useNativeDriver: Platform.OS !== 'web' });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.5), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={{ opacity, gap: space.md }}
    >
      {children}
    </Animated.View>
  );
}

/** The loading state of an ordinary list. */
export function SkeletonList({ count = 4 }: { count?: number }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <Skeleton width={pictureSize.sm} height={pictureSize.sm} corner="md" />
            <Stack gap="sm" fills>
              <Skeleton width="65%" />
              <Skeleton width="40%" height={space.md} />
            </Stack>
          </Row>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
