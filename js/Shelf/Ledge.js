import {memo} from 'react';
import {View} from 'react-native';
import {themedStyles} from '../Theme';

export const Ledge = memo(function Plank() {
  return <View style={useStyles().ledge} />;
});

const useStyles = themedStyles(({colors, gutter}) => ({
  ledge: {
    alignSelf: 'stretch',
    height: 10,
    marginHorizontal: gutter / 2,
    borderRadius: 5,
    backgroundColor: colors.ledge,
    borderTopWidth: 3,
    borderTopColor: colors.ledgeShine,
    boxShadow: `0 5px 7px ${colors.shadow}`,
  },
}));
