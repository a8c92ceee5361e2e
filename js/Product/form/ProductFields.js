import {memo} from 'react';
import {TextField} from '../../controls/TextField';
import {Tile} from '../../controls/Tile';
import {wording} from '../../Wording';
import {LensFields} from './LensFields';
import {PhotoField} from './PhotoField';
import {PrescriptionFields} from './PrescriptionFields';
import {StockFields} from './StockFields';

// Each field follows its own value, so the rest need not be drawn again as the form changes or saves.
export const ProductFields = memo(function Fields({control, setValue, start, photo, onPhoto}) {
  const fieldOf = (name) => ({control, name, label: wording.form[name], scanned: start.scanned.includes(name)});
  return (
    <>
      <Tile>
        <PhotoField control={control} photo={photo} onRemove={() => onPhoto({photoUri: null})} />
        <LensFields fieldOf={fieldOf} setValue={setValue} start={start.values} />
      </Tile>
      <StockFields fieldOf={fieldOf} />
      <PrescriptionFields control={control} fieldOf={fieldOf} />
      <Tile>
        <TextField multiline {...fieldOf('notes')} />
      </Tile>
    </>
  );
});
