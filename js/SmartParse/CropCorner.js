import {useRef} from 'react';
import {View} from 'react-native';
import {moveCorner} from '../rules/Crop';
import {themedStyles, touchSize} from '../Theme';
import {wording} from '../Wording';

export const corners = {
  topLeft: ['left', 'top'],
  topRight: ['right', 'top'],
  bottomLeft: ['left', 'bottom'],
  bottomRight: ['right', 'bottom'],
};

// A screen reader steps a corner toward the middle, or back.
const steps = {increment: 0.05, decrement: -0.05};
const stepActions = Object.keys(steps).map((name) => ({name}));
const inward = {left: 1, top: 1, right: -1, bottom: -1};

// `size` is the picture's size on screen.
export function CropCorner({corner, crop, size, onChange}) {
  const styles = useStyles();
  const grabbed = useRef();
  const edges = corners[corner];
  const [across, down] = edges;

  function grab({nativeEvent: {pageX, pageY}}) {
    grabbed.current = {crop, pageX, pageY};
  }

  function drag({nativeEvent: {pageX, pageY}}) {
    const from = grabbed.current;
    onChange(moveCorner(from.crop, edges, (pageX - from.pageX) / size.width, (pageY - from.pageY) / size.height));
  }

  const step = ({nativeEvent: {actionName}}) =>
    onChange(moveCorner(crop, edges, ...edges.map((edge) => inward[edge] * steps[actionName])));

  return (
    <View
      accessible
      role="slider"
      aria-label={wording.scan.corners[corner]}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(100 * (across === 'left' ? crop.left : 1 - crop.right))}
      accessibilityActions={stepActions}
      onAccessibilityAction={step}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={grab}
      onResponderMove={drag}
      style={[styles.target, {left: crop[across] * size.width, top: crop[down] * size.height}]}>
      <View style={styles.knob} />
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  target: {position: 'absolute', width: touchSize, height: touchSize, alignItems: 'center', justifyContent: 'center'},
  knob: {
    width: 24,
    height: 24,
    borderRadius: 12,
    borderWidth: 3,
    borderColor: colors.onCamera,
    backgroundColor: colors.accent,
  },
}));
