import {createAsyncStorage} from '@react-native-async-storage/async-storage';

/** SQLite on the device. A call is atomic, and takes up to 900 keys. */
export const storage = createAsyncStorage('till');
