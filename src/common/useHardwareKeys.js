/** Phones and tablets are worked by touch; the browser twin listens for keys. */
export function useHardwareKeys() {}
