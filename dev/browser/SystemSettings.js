import {records} from './Records';

export const systemSettings = {
  open: async () => records.setState(({settingsOpens}) => ({settingsOpens: settingsOpens + 1})),
};
