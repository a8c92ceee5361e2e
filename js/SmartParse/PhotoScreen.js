import {useTemporaries} from '../state/Temporaries';
import {wording} from '../Wording';
import {PhotoSteps} from './PhotoSteps';

// Takes the product form's photo, with the same camera and crop as a scan.
export function PhotoScreen({navigation, route}) {
  const temporaries = useTemporaries();

  function giveToForm(newPhoto) {
    if (navigation.isFocused()) {
      temporaries.handOver(newPhoto);
      navigation.popTo('ProductForm', {newPhoto}, {merge: true});
    }
  }

  return (
    <PhotoSteps
      title={wording.scan.photoTitle}
      source={route.params.source}
      doneTitle={wording.scan.usePhoto}
      temporaries={temporaries}
      onCropped={giveToForm}
      onBack={() => navigation.isFocused() && navigation.goBack()}
    />
  );
}
