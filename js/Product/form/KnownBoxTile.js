import {Button} from '../../controls/Button';
import {Lens} from '../../controls/Lens';
import {LensName} from '../../controls/LensName';
import {Row} from '../../controls/Row';
import {Text} from '../../controls/Text';
import {Tile} from '../../controls/Tile';
import {useLensLook} from '../../state/Hooks';
import {wording} from '../../Wording';

export function KnownBoxTile({product, onAddBox}) {
  const look = useLensLook(product);
  return (
    <Tile title={wording.scan.known}>
      <Row leading={<Lens size={44} {...look} />} title={<LensName {...product} />} detail={wording.stock(product)} />
      <Button title={wording.scan.addBox} onPress={onAddBox} />
      <Text kind="small" tone="muted" centered>
        {wording.scan.addAsNew}
      </Text>
    </Tile>
  );
}
