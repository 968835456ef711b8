import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { brand } from './brand';
import { pictureSize } from './tokens';

export function BrandMark({ size = 'sm' }: { size?: keyof typeof pictureSize }) {
  const { t } = useTranslation();
  const side = pictureSize[size];
  return (
    <View accessible role="img" aria-label={t('common.appName')}>
      <Svg width={side} height={side} viewBox={`0 0 ${brand.size} ${brand.size}`}>
        <Rect width={brand.size} height={brand.size} rx={brand.corner} fill={brand.ground} />
        {brand.shapes.map(({ path, fill }) => (
          <Path key={path} d={path} fill={fill} fillRule="evenodd" />
        ))}
      </Svg>
    </View>
  );
}
