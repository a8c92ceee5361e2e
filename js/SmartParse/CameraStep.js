import {useIsFocused} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from '../controls/Button';
import {Message} from '../controls/Message';
import {Page} from '../controls/Page';
import {Text} from '../controls/Text';
import {useServices} from '../state/Hooks';
import {themedStyles} from '../Theme';
import {wording} from '../Wording';

const words = wording.scan;

export function CameraStep({busy, onCapture, onPick}) {
  const styles = useStyles();
  const {Viewfinder, systemSettings} = useServices();
  const {bottom} = useSafeAreaInsets();
  const camera = useRef();
  const focused = useIsFocused();
  const [status, setStatus] = useState(null);
  const unavailable = status === 'denied' || status === 'missing';

  // The viewfinder stays mounted without a camera, to notice when permission arrives.
  return (
    <>
      <View style={unavailable ? styles.hidden : styles.stage}>
        <Viewfinder ref={camera} active={focused} onStatus={setStatus} style={StyleSheet.absoluteFill} />
        <View style={styles.guide} />
        <Text kind="fitted" tone="onCamera" centered style={styles.hint}>
          {words.guide}
        </Text>
      </View>
      {unavailable ? (
        <Page centered>
          <Message icon="camera-off-outline" title={words[status]} hint={words[`${status}Hint`]}>
            <Button icon="image-outline" title={words.library} busy={busy} onPress={onPick} />
            <Button kind="outlined" title={wording.openSettings} onPress={systemSettings.open} />
          </Message>
        </Page>
      ) : (
        <View style={[styles.controls, {paddingBottom: bottom + 8}]}>
          <Button
            icon="camera"
            title={words.shutter}
            busy={busy}
            disabled={status !== 'ready'}
            onPress={() => onCapture(() => camera.current.capture())}
          />
          <Button kind="plain" icon="image-outline" title={words.library} disabled={busy} onPress={onPick} />
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles(({colors, column, gutter}) => ({
  hidden: {display: 'none'},
  stage: {
    flex: 1,
    marginHorizontal: gutter,
    padding: 20,
    borderRadius: 18,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.camera,
  },
  guide: {
    width: '100%',
    maxWidth: 480,
    flexShrink: 1,
    aspectRatio: 1.4,
    // A tap goes through, to focus the camera.
    pointerEvents: 'none',
    borderRadius: 16,
    borderWidth: 3,
    borderColor: colors.onCamera,
    boxShadow: '0 0 0 999px #00000066',
  },
  hint: {
    position: 'absolute',
    bottom: 12,
    marginHorizontal: 12,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: 14,
    overflow: 'hidden',
    backgroundColor: colors.camera,
  },
  controls: {...column, paddingTop: 16, gap: 4},
}));
