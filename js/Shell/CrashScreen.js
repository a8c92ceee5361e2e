import {Button} from '../controls/Button';
import {Message} from '../controls/Message';
import {Page} from '../controls/Page';
import {wording} from '../Wording';

export function CrashScreen({resetErrorBoundary}) {
  return (
    <Page centered>
      <Message icon="alert-circle-outline" title={wording.crash.title} hint={wording.crash.body}>
        <Button title={wording.tryAgain} onPress={resetErrorBoundary} />
      </Message>
    </Page>
  );
}
