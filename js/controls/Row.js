import {StyleSheet, View} from 'react-native';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touch} from './Touch';

export function Row({leading, title, detail, detailTone = 'muted', trailing, onPress, ...touch}) {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text kind="strong">{title}</Text>
        {detail && (
          <Text kind="small" tone={detailTone}>
            {detail}
          </Text>
        )}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-right" tone="muted" />)}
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

const styles = StyleSheet.create({
  row: {minHeight: 56, paddingVertical: 8, flexDirection: 'row', alignItems: 'center', gap: 12},
  texts: {flex: 1},
});
