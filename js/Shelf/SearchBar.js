import {View} from 'react-native';
import {Input} from '../controls/Input';
import {themedStyles} from '../Theme';
import {wording} from '../Wording';

export function SearchBar({query, onChange}) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <Input
        autoFocus
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={200}
        label={wording.shelf.search}
        placeholder={wording.shelf.searchHint}
        value={query}
        onChangeText={onChange}
      />
    </View>
  );
}

const useStyles = themedStyles(({gutter}) => ({bar: {paddingHorizontal: gutter, paddingBottom: 6}}));
