import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const side = 240;
const cell = 20;
const cells = Array.from({ length: side / cell }, (_, index) => index);

/** Three strands a cell, leaning the other way from its neighbours', as in a banig mat. */
function strands(column: number, row: number) {
  const [x, y] = [column * cell, row * cell];
  return (column + row) % 2 === 0
    ? `M${x + 3} ${y + 4}h14m-14 6h14m-14 6h14`
    : `M${x + 4} ${y + 3}v14m6-14v14m6-14v14`;
}

const path = cells.flatMap((row) => cells.map((column) => strands(column, row))).join('');

/** A woven mat that covers its parent. */
export function Weave({ color }: { color: string }) {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="36 36 168 168"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Path
        d={path}
        transform={`rotate(45 ${side / 2} ${side / 2})`}
        stroke={color}
        strokeOpacity={0.11}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </Svg>
  );
}
