import {View} from 'react-native';
import {Icon} from '../controls/Icon';
import {Touch} from '../controls/Touch';
import {useAppState} from '../state/Hooks';
import {selectWornToday} from '../state/Selectors';
import {themedStyles} from '../Theme';
import {wording} from '../Wording';

export function WearButton({product: {id, colorName}, wearable, onWear}) {
  const styles = useStyles();
  const worn = useAppState((state) => selectWornToday(state).has(id));
  return (
    (worn || wearable) && (
      <Touch
        label={worn ? wording.shelf.worn(colorName) : wording.shelf.wear(colorName)}
        disabled={worn}
        onPress={() => onWear(id)}
        style={styles.target}>
        <View style={[styles.disc, worn && styles.worn]}>
          <Icon name={worn ? 'check' : 'eye-plus-outline'} size={21} tone={worn ? 'onPrimary' : 'onTint'} />
        </View>
      </Touch>
    )
  );
}

const useStyles = themedStyles(({colors}) => ({
  target: {position: 'absolute', top: 0, right: 0, padding: 7},
  disc: {
    width: 36,
    height: 36,
    borderRadius: 18,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tint,
  },
  worn: {backgroundColor: colors.primary},
}));
