import {Badge} from '../controls/Badge';
import {Icon} from '../controls/Icon';
import {Row} from '../controls/Row';
import {useAppState} from '../state/Hooks';
import {wording} from '../Wording';

// Scans that were paid for and never saved, as when the app was closed on the form.
export function UnsavedScans({onOpen}) {
  return useAppState((state) => state.scans).map(({id, fields}) => (
    <Row
      key={id}
      leading={<Icon name="history" size={28} tone="primary" />}
      title={wording.shelf.unsavedScan}
      detail={wording.dotted(fields.brand, fields.colorName) || null}
      trailing={<Badge kind="tinted" title={wording.shelf.paid} />}
      onPress={() => onOpen('ProductForm', {scanId: id})}
    />
  ));
}
