import {View} from 'react-native';
import {Icon} from '../controls/Icon';
import {Text} from '../controls/Text';
import {Touch} from '../controls/Touch';
import {themedStyles} from '../Theme';

export function TabBar({state, descriptors, navigation, insets}) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map(({key, name}, index) => {
        const {title, icon} = descriptors[key].options;
        const selected = index === state.index;
        return (
          <Touch
            key={key}
            role="tab"
            label={title}
            aria-selected={selected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}>
            <View style={[styles.pill, selected && styles.selected]}>
              <Icon name={icon} size={22} tone={selected ? 'onTabPill' : 'onTabBar'} />
            </View>
            <Text kind="fitted" tone="onTabBar" numberOfLines={1}>
              {title}
            </Text>
          </Touch>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  bar: {flexDirection: 'row', justifyContent: 'center', backgroundColor: colors.tabBar},
  tab: {flex: 1, maxWidth: 200, paddingVertical: 8, alignItems: 'center', gap: 2},
  pill: {width: 62, height: 30, borderRadius: 15, overflow: 'hidden', alignItems: 'center', justifyContent: 'center'},
  selected: {backgroundColor: colors.tabPill},
}));
