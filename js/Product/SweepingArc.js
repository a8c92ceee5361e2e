import {useEffect} from 'react';
import Animated, {Easing, useAnimatedProps, useSharedValue, withTiming} from 'react-native-reanimated';
import {Circle} from 'react-native-svg';
import {ringLength} from '../controls/Ring';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

// Reanimated skips the sweep when the system asks for reduced motion.
export function SweepingArc({share, ...arc}) {
  const drawn = useSharedValue(0);
  useEffect(() => {
    drawn.set(withTiming(share, {duration: 700, easing: Easing.out(Easing.cubic)}));
  }, [drawn, share]);
  const animatedProps = useAnimatedProps(() => ({strokeDashoffset: ringLength * (1 - drawn.get())}));
  return <AnimatedCircle {...arc} animatedProps={animatedProps} />;
}
