import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {Button} from '../controls/Button';
import {Lens} from '../controls/Lens';
import {Message} from '../controls/Message';
import {Page} from '../controls/Page';
import {Ring} from '../controls/Ring';
import {Text} from '../controls/Text';
import {coinCosts} from '../tables/Coins';
import {wording} from '../Wording';
import {Ledge} from './Ledge';
import {useScanRoute} from './ScanRoute';
import {UnsavedScans} from './UnsavedScans';

const words = wording.shelf;

export function EmptyShelf() {
  const navigation = useNavigation();
  const scanRoute = useScanRoute();
  const picture = (
    <>
      <View style={styles.lenses}>
        <Lens size={60} colorFamily="grey" />
        <Ring size={112} standing="fine" share={0.72}>
          <Lens size={88} colorFamily="hazel" />
        </Ring>
        <Lens size={60} colorFamily="violet" />
      </View>
      <Ledge />
    </>
  );
  return (
    <Page centered>
      <Message picture={picture} title={words.empty} hint={words.emptyHint}>
        <UnsavedScans onOpen={navigation.navigate} />
        <Button icon="pencil-outline" title={words.addManually} onPress={() => navigation.navigate('ProductForm')} />
        <Button
          kind="outlined"
          icon="line-scan"
          title={words.scanBox}
          onPress={() => navigation.navigate(...scanRoute)}
        />
        <Text kind="small" tone="muted" centered>
          {words.scanCost(coinCosts.smart_parse)}
        </Text>
      </Message>
    </Page>
  );
}

const styles = StyleSheet.create({
  lenses: {flexDirection: 'row', alignItems: 'flex-end', gap: 8, paddingHorizontal: 12},
});
