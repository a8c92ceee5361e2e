import {trigger} from 'react-native-haptic-feedback';

const effects = {
  success: 'notificationSuccess',
  undo: 'impactLight',
  discard: 'impactMedium',
  warning: 'notificationWarning',
};

export const haptics = {
  play: (kind) => trigger(effects[kind]),
};
