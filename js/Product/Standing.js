import {StyleSheet, View} from 'react-native';
import {Lens} from '../controls/Lens';
import {Ring} from '../controls/Ring';
import {Text} from '../controls/Text';
import {useLensLook} from '../state/Hooks';
import {useTheme} from '../Theme';
import {SweepingArc} from './SweepingArc';

// How a pair stands, in words. The `leading` tile of the screen also has the lens in its ring.
export function Standing({product, leading, standing, share, title, detail}) {
  const {standings} = useTheme();
  const look = useLensLook(product);
  return (
    <View>
      {leading && (
        <View style={styles.ring}>
          <Ring size={168} standing={standing} share={share} Arc={SweepingArc}>
            <Lens size={132} {...look} />
          </Ring>
        </View>
      )}
      <Text kind={leading ? 'display' : 'title'} tone={standings[standing]?.tone} centered={leading}>
        {title}
      </Text>
      <Text kind="small" tone="muted" centered={leading}>
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ring: {marginBottom: 6}});
