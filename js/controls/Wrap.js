import {StyleSheet, View} from 'react-native';

// A row of chips or links that wraps.
export function Wrap({style, ...rest}) {
  return <View style={[styles.wrap, style]} {...rest} />;
}

const styles = StyleSheet.create({wrap: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8}});
