@font-face {
  font-family: Poppins-Regular;
  src: url('../src/assets/fonts/Poppins-Regular.ttf');
  font-display: swap;
}

@font-face {
  font-family: Poppins-Medium;
  src: url('../src/assets/fonts/Poppins-Medium.ttf');
  font-display: swap;
}

@font-face {
  font-family: Poppins-SemiBold;
  src: url('../src/assets/fonts/Poppins-SemiBold.ttf');
  font-display: swap;
}

@font-face {
  font-family: Poppins-Bold;
  src: url('../src/assets/fonts/Poppins-Bold.ttf');
  font-display: swap;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

/* As in the native app: a pull does not reload, and a double tap does not zoom. */
html,
body {
  overflow: hidden;
  overscroll-behavior: none;
}
* {
  touch-action: manipulation;
}

#root {
  display: flex;
}
