import {StyleSheet, View} from 'react-native';
import {wording} from '../Wording';
import {Text} from './Text';

// The label above a form control, and its error or hint below. `scanned` marks a value read from a box.
export function Field({label, hint, hintTone, error, scanned, children}) {
  const note = wording.dotted(scanned && wording.form.fromBox, hint);
  return (
    <View style={styles.field}>
      <Text kind="label">{label}</Text>
      {children}
      {error && (
        <Text role="alert" aria-live="polite" kind="label" tone="danger">
          {error}
        </Text>
      )}
      {!error && note !== '' && (
        <Text kind="small" tone={hintTone ?? (scanned ? 'primary' : 'muted')}>
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({field: {gap: 5}});
