/** In a browser, notices stay inside the page. */
export async function showNotification() {}
