import {createBrowserStore} from './browserStore.web';

// Asks the browser not to evict unsent sales when its disk runs low.
navigator.storage?.persist();

export const storage = createBrowserStore('till');
