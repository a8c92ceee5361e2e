import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {memo} from 'react';
import {useTheme} from '../Theme';

// Always decoration: the control around it carries the label.
export const Icon = memo(function Glyph({name, size = 24, tone = 'text', color}) {
  const {colors} = useTheme();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={color ?? colors[tone]} />;
});
