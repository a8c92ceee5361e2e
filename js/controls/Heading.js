import {Text} from './Text';

export function Heading(props) {
  return <Text role="heading" aria-level={2} kind="heading" {...props} />;
}
