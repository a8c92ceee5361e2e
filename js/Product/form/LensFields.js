import {useMemo, useRef} from 'react';
import {useController} from 'react-hook-form';
import {Chip} from '../../controls/Chip';
import {ChoiceField} from '../../controls/ChoiceField';
import {Lens} from '../../controls/Lens';
import {TextField} from '../../controls/TextField';
import {Wrap} from '../../controls/Wrap';
import {familyOfName} from '../../rules/ColorFamily';
import {brandsByUse, suggestBrands} from '../../rules/Brands';
import {useAppState} from '../../state/Hooks';
import {selectProducts} from '../../state/Selectors';
import {wording} from '../../Wording';

const familyOf = (colorName) => familyOfName(colorName) ?? 'other';
const swatchOf = (family) => <Lens size={18} colorFamily={family} />;

function BrandSuggestions({control, name}) {
  const {field} = useController({control, name});
  const products = useAppState(selectProducts);
  const brands = useMemo(() => brandsByUse(products), [products]);
  const suggested = suggestBrands(brands, field.value);
  return (
    suggested.length > 0 && (
      <Wrap>
        {suggested.map((brand) => (
          <Chip key={brand} title={brand} label={wording.form.useBrand(brand)} onPress={() => field.onChange(brand)} />
        ))}
      </Wrap>
    )
  );
}

export function LensFields({fieldOf, setValue, start}) {
  // The family follows the name until the wearer picks one.
  const picked = useRef(start.colorFamily !== familyOf(start.colorName));
  const followName = (colorName) => picked.current || setValue('colorFamily', familyOf(colorName), {shouldDirty: true});
  return (
    <>
      <TextField autoCapitalize="words" {...fieldOf('brand')} />
      <BrandSuggestions {...fieldOf('brand')} />
      <TextField autoCapitalize="words" onType={followName} {...fieldOf('colorName')} />
      <ChoiceField choices={wording.lives} {...fieldOf('life')} />
      <ChoiceField
        choices={wording.families}
        leadingOf={swatchOf}
        onPick={() => (picked.current = true)}
        {...fieldOf('colorFamily')}
      />
    </>
  );
}
