import {record} from './Records';

export const haptics = {play: (kind) => record('haptics', kind)};
