import {useEffect, useEffectEvent, useState} from 'react';
import {ActivityIndicator} from 'react-native-paper';
import {Page} from '../controls/Page';
import {Screen} from '../controls/Screen';
import {useActions, useServices} from '../state/Hooks';
import {wording} from '../Wording';
import {CameraStep} from './CameraStep';
import {CropStep} from './CropStep';

const words = wording.scan;

// Enough pixels for small print to survive a tight crop, and few enough to recognize quickly.
const workingSide = 2400;
const croppedSide = 1600;

// Camera or library, then crop. `onCropped` gets a temporary file, which `temporaries` holds like all the others.
export function PhotoSteps({title, source, doneTitle, temporaries, onCropped, onBack}) {
  const {photoPicker, imageEditor} = useServices();
  const {notify} = useActions();
  const [picture, setPicture] = useState(null);
  const [busy, setBusy] = useState(source === 'library');

  async function render(uri, options) {
    const image = await imageEditor.render(uri, options);
    temporaries.keep(image.uri);
    return image;
  }

  // Each turn starts again from the original, so that quality does not wear away.
  async function show(original, rotate = 0) {
    setPicture({original, rotate, ...(await render(original, {rotate, maxSide: workingSide}))});
    return true;
  }

  async function attempt(task, failure = words.notPicture) {
    setBusy(true);
    const result = await task().catch(() => notify(failure, {tone: 'danger'}));
    setBusy(false);
    return result;
  }

  const pick = () => attempt(() => photoPicker.pick().then((uri) => uri && show(temporaries.keep(uri))));

  const pickOrLeave = useEffectEvent(async () => (await pick()) || onBack());
  useEffect(() => {
    if (source === 'library') {
      pickOrLeave();
    }
  }, [source]);

  if (picture) {
    return (
      <CropStep
        key={picture.uri}
        picture={picture}
        busy={busy}
        doneTitle={doneTitle}
        onRotate={() => attempt(() => show(picture.original, (picture.rotate + 90) % 360))}
        onRetake={source === 'library' ? pick : () => setPicture(null)}
        onDone={(crop) => attempt(async () => onCropped((await render(picture.uri, {crop, maxSide: croppedSide})).uri))}
        onBack={onBack}
      />
    );
  }
  return (
    <Screen title={title} onBack={onBack}>
      {source === 'library' ? (
        <Page centered>
          <ActivityIndicator aria-label={wording.loading} size="large" />
        </Page>
      ) : (
        <CameraStep
          busy={busy}
          onCapture={(capture) => attempt(async () => show(temporaries.keep(await capture())), words.notCaptured)}
          onPick={pick}
        />
      )}
    </Screen>
  );
}
