import {Text} from './Text';

// Goes inside a Text: the color name, then the brand in a quieter voice.
export function LensName({colorName, brand}) {
  return (
    <>
      {colorName}{' '}
      <Text kind="small" tone="muted">
        {brand}
      </Text>
    </>
  );
}
