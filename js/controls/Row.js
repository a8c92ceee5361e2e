import {View} from 'react-native';
import {themedStyles} from '../Theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touch} from './Touch';

// With large text, whatever is `trailing` drops below the title, so that neither is squeezed.
export function Row({leading, title, detail, detailTone = 'muted', trailing, onPress, ...touch}) {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      <View style={styles.rest}>
        <View style={styles.texts}>
          <Text kind="strong">{title}</Text>
          {detail && (
            <Text kind="small" tone={detailTone}>
              {detail}
            </Text>
          )}
        </View>
        {trailing ?? (onPress && <Icon name="chevron-right" tone="muted" />)}
      </View>
    </>
  );
  return onPress ? (
    <Touch onPress={onPress} style={styles.row} {...touch}>
      {content}
    </Touch>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const useStyles = themedStyles(({textScale}) => ({
  row: {minHeight: 56, paddingVertical: 8, flexDirection: 'row', alignItems: 'center', gap: 12},
  rest: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12},
  texts: {flexGrow: 1, flexShrink: 1, flexBasis: 84 * textScale},
}));
