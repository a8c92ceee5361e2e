import {Pressable, StyleSheet} from 'react-native';

const doubleTapMs = 400;
const doubleTapReach = 20;

// Shared by all controls, because the first tap may have put another control under the finger.
let lastTap = null;

function isSecondTap({timeStamp, nativeEvent: {pageX, pageY}}) {
  const repeats =
    lastTap !== null &&
    timeStamp >= lastTap.timeStamp &&
    timeStamp - lastTap.timeStamp < doubleTapMs &&
    Math.hypot(pageX - lastTap.pageX, pageY - lastTap.pageY) < doubleTapReach;
  if (!repeats) {
    lastTap = {timeStamp, pageX, pageY};
  }
  return repeats;
}

export const singleTap = (onPress) => (event) => {
  if (!isSecondTap(event)) {
    onPress();
  }
};

// Everything that can be tapped. A double tap counts once, unless the control is `repeatable`.
export function Touch({role = 'button', label, repeatable, onPress, style, ...rest}) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={repeatable ? () => onPress() : singleTap(onPress)}
      style={({pressed}) => [style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({pressed: {opacity: 0.65}});
