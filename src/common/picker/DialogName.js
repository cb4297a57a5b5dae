// A phone's modal has no name of its own; see the browser twin.
export default function DialogName() {
  return null;
}
