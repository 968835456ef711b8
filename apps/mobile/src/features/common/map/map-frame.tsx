import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { api } from '../../../data/api';
import type { MapStyle } from '../../../platform/map-props';
import { QueryView } from '../../../shell/query-view';
import { Pressable } from '../../../ui/pressable';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { makeStyles } from '../../../ui/theme';
import { mapHeight, radius, space, stroke } from '../../../ui/tokens';
import { useIsWide } from '../../../ui/use-breakpoint';

interface MapFrameProps {
  mapStyle: MapStyle | undefined;
  isCompact?: boolean;
  children: ReactNode;
}

/** The box that a map is drawn in, with the credit that its data asks for. */
export function MapFrame({ mapStyle, isCompact = false, children }: MapFrameProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const fullHeight = useIsWide() ? mapHeight.wide : mapHeight.phone;
  const [isCreditOpen, setIsCreditOpen] = useState(false);
  const source = mapStyle?.sources.town;
  const credit = source && 'attribution' in source ? source.attribution : undefined;

  return (
    <View style={[styles.frame, { height: isCompact ? mapHeight.compact : fullHeight }]}>
      {children}
      {credit ? (
        <Pressable onPress={() => setIsCreditOpen(true)} style={styles.creditTarget}>
          <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.2} style={styles.credit}>
            {credit}
          </Text>
        </Pressable>
      ) : null}
      <Sheet
        isTextOnly
        title={t('map.copyright')}
        isOpen={isCreditOpen}
        onClose={() => setIsCreditOpen(false)}
      >
        <Copyright />
      </Sheet>
    </View>
  );
}

function Copyright() {
  const query = useQuery({
    queryKey: ['map-copyright'],
    queryFn: () => api.getMapCopyright(),
    meta: { dependsOn: [], isTransient: true },
  });
  return <QueryView query={query}>{(text) => <Text variant="small">{text}</Text>}</QueryView>;
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderWidth: stroke.thin,
    borderColor: colors.line,
    backgroundColor: colors.sunken,
  },
  creditTarget: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    maxWidth: '100%',
    justifyContent: 'flex-end',
  },
  credit: {
    paddingLeft: space.sm,
    paddingRight: space.md,
    borderTopLeftRadius: radius.sm,
    backgroundColor: colors.surface,
  },
}));
