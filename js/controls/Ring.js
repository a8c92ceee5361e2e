import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {useTheme} from '../Theme';

const radius = 47;
const band = {cx: 50, cy: 50, r: radius, fill: 'none', strokeWidth: 5.4};

export const ringLength = 2 * Math.PI * radius;

const Track = memo(Circle);

function StillArc({share, ...arc}) {
  return <Circle {...arc} strokeDashoffset={ringLength * (1 - share)} />;
}

// The countdown around a lens. `share` is how much of the pair's life is left. Without a `standing` there is no ring.
export function Ring({size, standing, share, Arc = StillArc, children}) {
  const {colors, standings} = useTheme();
  return (
    <View style={[styles.frame, {width: size, height: size}]}>
      {standing && (
        <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
          <Track {...band} stroke={colors.quiet} />
          <Arc
            {...band}
            share={share}
            stroke={standings[standing].ring}
            strokeLinecap="round"
            strokeDasharray={`${ringLength} ${ringLength}`}
            transform="rotate(-90 50 50)"
          />
        </Svg>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({frame: {alignSelf: 'center', alignItems: 'center', justifyContent: 'center'}});
