import {StyleSheet} from 'react-native';
import {CaseRow} from '../controls/CaseRow';
import {Tile} from '../controls/Tile';
import {useActions, useAppState} from '../state/Hooks';
import {selectCaseDaysLeft} from '../state/Selectors';

export function LensCaseTile() {
  const {replaceCase} = useActions();
  const daysLeft = useAppState(selectCaseDaysLeft);
  return (
    daysLeft !== null && (
      <Tile style={styles.tile}>
        <CaseRow daysLeft={daysLeft} onReplace={replaceCase} />
      </Tile>
    )
  );
}

const styles = StyleSheet.create({tile: {paddingVertical: 12}});
