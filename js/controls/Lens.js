import {memo, useId, useState} from 'react';
import {Image} from 'react-native';
import Svg, {Circle, Defs, Path, RadialGradient, Stop} from 'react-native-svg';
import {tintOf} from '../rules/Tint';

// All of one shade's fibers are a single path, which keeps a lens to a handful of nodes.
function fibers(count, turn) {
  const point = (angle, radius) =>
    `${(50 + radius * Math.cos(angle)).toFixed(1)} ${(50 + radius * Math.sin(angle)).toFixed(1)}`;
  return Array.from({length: count}, (_, index) => {
    const wobble = (pace) => Math.abs(Math.sin((index + turn) * pace));
    const angle = ((index + turn + wobble(12.9) * 0.6) / count) * 2 * Math.PI;
    return `M${point(angle, 22 + wobble(7.3) * 10)}L${point(angle, 39 + wobble(4.7) * 8)}`;
  }).join('');
}

const texture = (
  <>
    <Path d={fibers(44, 0)} stroke="#fff" strokeOpacity="0.26" strokeWidth="0.9" />
    <Path d={fibers(44, 0.5)} stroke="#000" strokeOpacity="0.17" strokeWidth="0.9" />
  </>
);
const smallestWithFibers = 30;
// Outlines a dark lens on a dark tile.
const edge = <Stop offset="1" stopColor="#7d8b8c" />;

// A product's photo or, without one, a lens drawn in its color.
export const Lens = memo(function LensPicture({size, colorFamily, colorName = '', photo}) {
  const id = `iris${useId().replace(/\W/g, '')}`;
  const [broken, setBroken] = useState(null);
  if (photo && photo !== broken) {
    const frame = {width: size, height: size, borderRadius: size / 2};
    return <Image aria-hidden source={{uri: photo}} onError={() => setBroken(photo)} style={frame} />;
  }
  const {body, glow, rim} = tintOf({colorFamily, colorName});
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Defs>
        <RadialGradient id={id} cx="50" cy="50" r="50" gradientUnits="userSpaceOnUse">
          <Stop offset="0.4" stopColor={glow} />
          <Stop offset="0.62" stopColor={body} />
          <Stop offset="0.84" stopColor={body} />
          <Stop offset="0.97" stopColor={rim} />
          {edge}
        </RadialGradient>
      </Defs>
      <Circle cx="50" cy="50" r="34" fill="none" stroke={`url(#${id})`} strokeWidth="31" />
      {size >= smallestWithFibers && texture}
    </Svg>
  );
});
