const {hasOwnProperty} = Object.prototype;

const isContainer = value => typeof value === 'object' && value !== null;

/**
 * Whether two values would be stored the same, but for the order of their keys. Every change
 * that is applied compares records, where lodash's `isEqual` takes about twice as long.
 */
export function isSameData(a, b) {
  if (a === b || !isContainer(a) || !isContainer(b)) {
    return a === b;
  }
  if (Array.isArray(a) || Array.isArray(b)) {
    return (
      Array.isArray(a) &&
      Array.isArray(b) &&
      a.length === b.length &&
      a.every((item, index) => isSameData(item, b[index]))
    );
  }
  for (const key in a) {
    if (!isSameData(a[key], b[key])) {
      return false;
    }
  }
  for (const key in b) {
    if (b[key] !== undefined && !hasOwnProperty.call(a, key)) {
      return false;
    }
  }
  return true;
}
