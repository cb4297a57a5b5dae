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

/* This keyword came with the oldest browsers that the app is built for. */
#root {
  display: none;
}
#too-old {
  margin: 48px 24px;
  font: 20px sans-serif;
}
@supports (color: revert-layer) {
  #root {
    display: flex;
  }
  #too-old {
    display: none;
  }
}

/* A kept screen holds on to its layout, where the browser can do that. */
[data-in-sight='false'] {
  content-visibility: hidden;
  z-index: -1;

  @supports not (content-visibility: hidden) {
    display: none;
  }
}

/*
 * React Native's defaults, for Box, PlainText, Scroller and Touchable. `:where` lets any style win.
 * `position: relative` is left out, as it costs a layer for each element: one that holds an
 * absolute child, or lies over an absolute sibling, has to ask for it.
 */
:where(.box) {
  display: flex;
  flex: none;
  flex-direction: column;
  align-content: flex-start;
  align-items: stretch;
  box-sizing: border-box;
  min-width: 0;
  min-height: 0;
  border: 0 solid;
}

:where(.scroller) {
  position: relative;
  flex: 1 1 auto;
  overflow: hidden auto;
}
:where(.sideways) {
  flex-direction: row;
}
:where(.scroller.sideways) {
  overflow: auto hidden;
}

:where(.touchable) {
  margin: 0;
  padding: 0;
  background: none;
  cursor: pointer;
  -webkit-user-select: none;
  user-select: none;
}
.touchable[data-pressed] {
  opacity: 0.65;
}
.touchable:disabled {
  opacity: 0.4;
  cursor: default;
}

.tap-shield {
  position: fixed;
  z-index: 100000;
  cursor: pointer;
  -webkit-tap-highlight-color: transparent;
  -webkit-user-select: none;
  user-select: none;
}

:where(.text) {
  box-sizing: border-box;
  margin: 0;
  font-weight: normal;
  text-align: start;
  unicode-bidi: plaintext;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}
:where(.one-line) {
  min-width: 0;
  max-width: 100%;
  overflow: clip;
  text-overflow: ellipsis;
  white-space: nowrap;
}
:where(.some-lines) {
  display: -webkit-box;
  -webkit-box-orient: vertical;
  max-width: 100%;
  overflow: clip;
}
@supports not (overflow: clip) {
  :where(.one-line, .some-lines) {
    overflow: hidden;
  }
}
