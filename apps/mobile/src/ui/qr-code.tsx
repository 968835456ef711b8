import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';
import { themes } from './palette';
import { pictureSize } from './tokens';

/** Dark on white in either colour scheme, since not every camera reads the reverse. */
export function QrCode({ text, label }: { text: string; label: string }) {
  const { size, data } = encode(text, { ecc: 'M', border: 4 });
  const path = data
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');
  const side = pictureSize.lg * 2.5;

  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={side} height={side} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} rx={2} fill={themes.light.colors.surface} />
        <Path d={path} fill={themes.light.colors.text} />
      </Svg>
    </View>
  );
}
