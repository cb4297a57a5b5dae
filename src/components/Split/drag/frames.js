export const frameOf = view =>
  new Promise(resolve =>
    view.measureInWindow((x, y, width, height) =>
      resolve({x, y, width, height}),
    ),
  );

export const contains = (frame, {x, y}) =>
  x >= frame.x &&
  x <= frame.x + frame.width &&
  y >= frame.y &&
  y <= frame.y + frame.height;
