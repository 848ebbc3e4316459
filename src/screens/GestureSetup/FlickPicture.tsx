import type { ReactElement } from 'react';
import Svg, { G, Line, Path, Rect, Text } from 'react-native-svg';
import { FIGURE_FONT } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';

const FOREARM =
  'M6 46 Q6 38 14 38 L196 47 Q206 40 226 40 L252 42 Q268 44 268 58 L267 72 Q265 84 250 84 L222 84 Q206 84 196 77 L14 88 Q6 88 6 80 Z';
const KNUCKLES = 'M248 53 H266 M248 63 H267 M248 73 H265';
const TURN_OUT = 'M160 104 C184 104 184 20 160 20 M169 12 L159 20 L169 28';
const TURN_BACK = 'M212 20 C236 20 236 104 212 104 M221 96 L211 104 L221 112';

/** A forearm with the phone strapped on, turning about its length and back. */
export function FlickPicture(): ReactElement {
  const { tones, text, card, outline } = useColors();
  const arrow = {
    fill: 'none',
    strokeWidth: 5,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  const word = { fontFamily: FIGURE_FONT, fontSize: 19 };
  return (
    <Svg
      role="img"
      aria-label="A forearm with the phone strapped on, twisting along its length and back"
      width="100%"
      height={128}
      viewBox="0 0 290 124"
    >
      <Path d={FOREARM} fill={tones.blue.soft} stroke={outline} strokeWidth={2} />
      <Path d={KNUCKLES} stroke={outline} strokeWidth={2} strokeLinecap="round" />
      <Line
        x1={0}
        y1={63}
        x2={290}
        y2={63}
        stroke={outline}
        strokeWidth={1.5}
        strokeDasharray="5 6"
      />
      <G fill={outline}>
        <Rect x={52} y={38} width={12} height={49} rx={3} />
        <Rect x={112} y={41} width={12} height={43} rx={3} />
      </G>
      <Rect x={40} y={44} width={96} height={38} rx={8} fill={card} stroke={text} strokeWidth={3} />
      <Text {...word} x={88} y={71} fontSize={24} textAnchor="middle" fill={text}>
        0:30
      </Text>
      <Path {...arrow} d={TURN_OUT} stroke={tones.green.strong} />
      <Path {...arrow} d={TURN_BACK} stroke={tones.blue.strong} />
      <Text {...word} x={150} y={26} textAnchor="end" fill={tones.green.text}>
        1 Twist
      </Text>
      <Text {...word} x={234} y={112} fill={tones.blue.text}>
        2 Back
      </Text>
    </Svg>
  );
}
