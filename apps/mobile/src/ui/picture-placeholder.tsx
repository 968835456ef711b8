import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Text } from 'react-native-svg';
import { filledWith } from './style-by';
import { useTheme } from './theme';
import { fontFamily, fontWeight } from './typography';
import { Weave } from './weave';

/** The name's initial on a plate, on a mat whose colour is always the same for that name. */
export function PicturePlaceholder({ name }: { name: string }) {
  const { colors, tints, tones } = useTheme();
  const letters = Array.from(name.trim());
  const seed = letters.reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  const { solid, soft } = tints[seed % tints.length] ?? tones.accent;

  return (
    <View style={[StyleSheet.absoluteFill, filledWith(soft)]}>
      <Weave color={solid} />
      <Svg width="100%" height="100%" viewBox="-50 -50 100 100" style={StyleSheet.absoluteFill}>
        <Circle r={33} cy={2} fill={solid} fillOpacity={0.16} />
        <Circle r={33} fill={colors.surface} />
        <Circle r={25} fill="none" stroke={solid} strokeOpacity={0.2} />
        <Text
          dy={10}
          fill={solid}
          fontFamily={fontFamily}
          fontWeight={fontWeight.heavy}
          fontSize={28}
          textAnchor="middle"
        >
          {letters[0]?.toUpperCase()}
        </Text>
      </Svg>
    </View>
  );
}
