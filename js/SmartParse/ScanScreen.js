import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import {ActivityIndicator} from 'react-native-paper';
import {Button} from '../controls/Button';
import {Message} from '../controls/Message';
import {Page} from '../controls/Page';
import {Screen} from '../controls/Screen';
import {useActions} from '../state/Hooks';
import {useTemporaries} from '../state/Temporaries';
import {coinCosts} from '../tables/Coins';
import {wording} from '../Wording';
import {PhotoSteps} from './PhotoSteps';

const words = wording.scan;

export function ScanScreen({navigation}) {
  const {scanBox} = useActions();
  const temporaries = useTemporaries();
  const [step, setStep] = useState('photo');
  const reading = useRef(null);

  // Leaving, in any way, drops the reading before it is charged.
  useFocusEffect(
    useCallback(() => {
      setStep((current) => (current === 'reading' ? 'photo' : current));
      return () => reading.current?.abort();
    }, []),
  );

  async function read(uri) {
    reading.current = new AbortController();
    const {signal} = reading.current;
    setStep('reading');
    const {scan} = navigation.isFocused() ? await scanBox(uri, signal) : {};
    // A Cancel that came too late to stop the charge still gets the wearer what they paid for.
    if (scan && navigation.isFocused()) {
      navigation.replace('ProductForm', {scanId: scan.id});
    } else if (!signal.aborted) {
      setStep('failed');
    }
  }

  function startOver() {
    reading.current.abort();
    setStep('photo');
  }

  if (step === 'photo') {
    return (
      <PhotoSteps
        title={words.title}
        source="camera"
        doneTitle={words.read(coinCosts.smart_parse)}
        temporaries={temporaries}
        onCropped={read}
        onBack={navigation.goBack}
      />
    );
  }
  return (
    <Screen title={words.title} onBack={navigation.goBack}>
      <Page centered>
        {step === 'reading' ? (
          <Message
            picture={<ActivityIndicator aria-label={words.reading} size={64} />}
            title={words.reading}
            hint={words.readingHint}>
            <Button kind="outlined" title={wording.cancel} onPress={startOver} />
          </Message>
        ) : (
          <Message icon="text-box-search-outline" title={words.failed} hint={words.failedHint}>
            <Button title={wording.tryAgain} onPress={startOver} />
            <Button kind="outlined" title={words.enterManually} onPress={() => navigation.replace('ProductForm')} />
          </Message>
        )}
      </Page>
    </Screen>
  );
}
