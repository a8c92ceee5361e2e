import {useState} from 'react';
import {useFormState, useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {Columns} from '../../controls/Columns';
import {Icon} from '../../controls/Icon';
import {Notice} from '../../controls/Notice';
import {Row} from '../../controls/Row';
import {TextField} from '../../controls/TextField';
import {Tile} from '../../controls/Tile';
import {readPower} from '../../rules/Forms';
import {powersDiffer} from '../../rules/Stock';
import {wording} from '../../Wording';

const words = wording.form;
const names = ['powerRight', 'powerLeft', 'baseCurve', 'diameter'];
const signed = {keyboardType: 'numbers-and-punctuation', autoCapitalize: 'none'};
const measured = {inputMode: 'decimal', placeholder: words.millimeters};

// Folded away, unless a scan filled it or it holds an error.
export function PrescriptionFields({control, fieldOf}) {
  const {errors} = useFormState({control, name: names});
  const [open, setOpen] = useState(names.some((name) => fieldOf(name).scanned));
  const [powerRight, powerLeft] = useWatch({control, name: names}).map((text) => readPower(text).value ?? null);
  if (!open && names.some((name) => errors[name])) {
    setOpen(true);
  }
  return (
    <Tile style={open ? styles.open : styles.folded}>
      <Row
        title={words.prescription}
        detail={words.prescriptionHint}
        aria-expanded={open}
        trailing={<Icon name={open ? 'chevron-up' : 'chevron-down'} tone="muted" />}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <>
          <Columns gap={12}>
            <TextField {...signed} {...fieldOf('powerRight')} />
            <TextField {...signed} {...fieldOf('powerLeft')} />
          </Columns>
          {powersDiffer({powerRight, powerLeft}) && <Notice text={words.twoBoxes} />}
          <Columns gap={12}>
            <TextField {...measured} {...fieldOf('baseCurve')} />
            <TextField {...measured} {...fieldOf('diameter')} />
          </Columns>
        </>
      )}
    </Tile>
  );
}

const styles = StyleSheet.create({folded: {paddingVertical: 6}, open: {paddingTop: 6}});
