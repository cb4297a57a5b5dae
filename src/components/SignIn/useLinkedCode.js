/** The code in the link that opened the app. Links open in a browser, so here there is none. */
export const useLinkedCode = () => undefined;
