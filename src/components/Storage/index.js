import {createAsyncStorage} from '@react-native-async-storage/async-storage';

// A named database, because the default export's batches are atomic only on Android.
export const storage = createAsyncStorage('limbal');
