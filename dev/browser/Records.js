import {createStore} from 'zustand/vanilla';

// What the app has asked of the device since launch, where a browser cannot show it.
export const records = createStore(() => ({haptics: [], shares: [], temporaries: [], settingsOpens: 0}));

export const record = (list, entry) => records.setState((state) => ({[list]: [...state[list], entry]}));
