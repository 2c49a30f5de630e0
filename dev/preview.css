@font-face {
  font-family: Inter-Regular;
  src: url('../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../assets/fonts/Inter-SemiBold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

html {
  color-scheme: light dark;
  background: light-dark(#f4f2ee, #0e1014);
  -webkit-font-smoothing: antialiased;
}

body {
  overflow: hidden;
  user-select: none;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
}

/* The browser ignores `cursorColor`, and a phone draws no focus ring around a field. */
[data-testid='expression-input'] {
  caret-color: light-dark(#c9430d, #ff8547);
  outline: none;
}

@media (hover: none) {
  * {
    outline: none;
  }
}

/* Otherwise the browser scrolls instead of reporting the drag. */
[data-testid^='drag-handle-'] {
  touch-action: none;
}

/* A desktop window shows a phone-sized frame. The transform keeps modals inside it. */
@media (hover: hover) and (min-width: 1000px) and (min-height: 600px) {
  html {
    display: grid;
    place-items: center;
    overflow: hidden;
    background: light-dark(#d9d6cf, #23262c);
  }

  body {
    width: 390px;
    height: min(800px, 100vh - 32px);
    border-radius: 28px;
    box-shadow: 0 20px 60px rgb(0 0 0 / 30%);
    transform: translateZ(0);
  }
}
