import {View} from 'react-native';
import {themedStyles} from '../Theme';
import {Heading} from './Heading';

export function Tile({title, style, children}) {
  const styles = useStyles();
  return (
    <View style={[styles.tile, style]}>
      {title && <Heading>{title}</Heading>}
      {children}
    </View>
  );
}

const useStyles = themedStyles(({tile}) => ({tile: {...tile, padding: 16, gap: 12}}));
