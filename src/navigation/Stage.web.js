/** With no stack, a browser draws the first screen before it loads any navigator. */
export default function Stage({component: Shown}) {
  return <Shown />;
}
