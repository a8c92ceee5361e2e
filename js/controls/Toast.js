import {useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {themedStyles, touchSize} from '../Theme';
import {wording} from '../Wording';
import {IconButton} from './IconButton';
import {Text} from './Text';
import {Touch} from './Touch';

const shownMs = 5000;

// Pages end this far above the bottom, so that a toast never hides their last control for good.
export const toastRoom = 72;

// While it is `held`, its time does not run.
export function Toast({toast: {id, text, tone, undo}, held, onUndo, onDismiss}) {
  const styles = useStyles();
  const ink = tone === 'danger' ? 'onDanger' : 'onToast';
  // An error takes longer to read than a confirmation.
  const duration = tone === 'danger' && !undo ? 2 * shownMs : shownMs;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [id, text]);

  useEffect(() => {
    const timer = held ? undefined : setTimeout(onDismiss, duration, id);
    return () => clearTimeout(timer);
  }, [id, held, duration, onDismiss]);

  return (
    <View role={tone === 'danger' ? 'alert' : 'status'} style={[styles.toast, styles[tone]]}>
      <Text kind="label" tone={ink} style={styles.text}>
        {text}
      </Text>
      {undo ? (
        <Touch label={wording.undo} onPress={() => onUndo(id)} style={styles.undo}>
          <Text kind="heading" tone={ink}>
            {wording.undo}
          </Text>
        </Touch>
      ) : (
        <IconButton icon="close" tone={ink} label={wording.dismiss} onPress={() => onDismiss(id)} />
      )}
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  toast: {
    width: '100%',
    maxWidth: 520,
    padding: 4,
    paddingLeft: 16,
    borderRadius: 16,
    flexDirection: 'row',
    alignItems: 'center',
    boxShadow: '0 4px 14px #00000033',
  },
  plain: {backgroundColor: colors.toast},
  danger: {backgroundColor: colors.danger},
  text: {flex: 1, paddingVertical: 8},
  undo: {minHeight: touchSize, paddingHorizontal: 14, justifyContent: 'center'},
}));
