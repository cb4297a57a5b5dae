import {unstable_createElement as createElement} from 'react-native-web';

// A cache of props by base and list of styles, as react-native-web would merge them on every render.
const trees = {};

function follow(branch, style) {
  if (!style) {
    return branch;
  }
  if (Array.isArray(style)) {
    return style.reduce(follow, branch);
  }
  branch.next ??= new WeakMap();
  if (!branch.next.has(style)) {
    branch.next.set(style, {});
  }
  return branch.next.get(style);
}

/** The props that give a plain element React Native styles, over the CSS classes of its `base`. */
export function domStyle(base, style) {
  const branch = follow((trees[base] ??= {}), style);
  if (!branch.props) {
    const {className = '', style: inline} = createElement('div', {style}).props;
    branch.props = {className: `${base} ${className}`, style: inline};
  }
  return branch.props;
}
