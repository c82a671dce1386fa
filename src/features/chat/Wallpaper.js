import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { wallpaperColors } from '../../theme/chat.js';

const repeat = (count, draw) => Array.from({ length: count }, (_, index) => draw(index)).join('');
const circle = (x, y, r) => `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

/** Lines on a sheet 120 wide and 200 high. */
const DRAWINGS = {
  hardwood: repeat(10, (plank) => {
    const [x, joint] = [plank * 12, (plank * 37) % 70];
    return `M${x} 0v200${repeat(3, (row) => `M${x} ${joint + row * 70}h12`)}`;
  }),
  blacktop: [
    `M0 100h120${circle(60, 100, 15)}`,
    `M10 0v20a50 50 0 0 0 100 0v-20M45 0v44h30v-44${circle(60, 44, 15)}`,
    `M10 200v-20a50 50 0 0 1 100 0v20M45 200v-44h30v44${circle(60, 156, 15)}`,
  ].join(''),
  net: repeat(17, (cord) => `M${cord * 15 - 120} 0l120 200M${cord * 15} 0l-120 200`),
  sunset: [
    `${circle(60, 100, 40)}M20 100h80M60 60v80M32 72q24 28 0 56M88 72q-24 28 0 56`,
    repeat(6, (ripple) => `M${ripple * 9} ${140 + ripple * 8}H${120 - ripple * 9}`),
  ].join(''),
};

/** Fills its parent with the named wallpaper, if there is one. */
export function Wallpaper({ name }) {
  if (!name) return null;
  const { top, bottom, line } = wallpaperColors[name];
  return (
    <LinearGradient
      aria-hidden
      testID={`wallpaper-${name}`}
      colors={[top, bottom]}
      style={StyleSheet.absoluteFill}
    >
      <Svg width="100%" height="100%" viewBox="0 0 120 200" preserveAspectRatio="xMidYMid slice">
        <Path d={DRAWINGS[name]} stroke={line} fill="none" />
      </Svg>
    </LinearGradient>
  );
}
