import {useNavigation} from '@react-navigation/native';
import {Lens} from '../controls/Lens';
import {LensName} from '../controls/LensName';
import {Row} from '../controls/Row';
import {useLensLook} from '../state/Hooks';
import {useTheme} from '../Theme';
import {wording} from '../Wording';

function detailOf({product, standing, pairs, daysLeft}) {
  if (!standing) {
    return wording.stock(product);
  }
  return pairs > 0 ? wording.summary.pairRow(pairs, daysLeft) : wording.summary.boxRow(daysLeft);
}

export function SummaryRow({row}) {
  const navigation = useNavigation();
  const {standings} = useTheme();
  const look = useLensLook(row.product);
  return (
    <Row
      leading={<Lens size={40} {...look} />}
      title={<LensName {...row.product} />}
      detail={detailOf(row)}
      detailTone={standings[row.standing]?.tone}
      onPress={() => navigation.navigate('Product', {productId: row.product.id})}
    />
  );
}
