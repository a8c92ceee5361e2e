import {StyleSheet, View} from 'react-native';
import {wording} from '../Wording';
import {Badge} from './Badge';
import {Text} from './Text';
import {Wrap} from './Wrap';

// The label above a form control, and its error or hint below. `scanned` marks a value read from a box.
export function Field({label, hint, hintTone = 'muted', error, scanned, children}) {
  return (
    <View style={styles.field}>
      <Wrap>
        <Text kind="label">{label}</Text>
        {scanned && <Badge kind="tinted" title={wording.form.fromBox} />}
      </Wrap>
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" kind="label" tone="danger">
          {error}
        </Text>
      ) : (
        hint && (
          <Text kind="small" tone={hintTone}>
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({field: {gap: 5}});
