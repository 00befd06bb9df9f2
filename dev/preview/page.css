@font-face {
  font-family: 'Inter-Regular';
  font-weight: 100 900;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: 'Inter-Medium';
  font-weight: 100 900;
  src: url('../../assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: 'Inter-SemiBold';
  font-weight: 100 900;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: 'Inter-Bold';
  font-weight: 100 900;
  src: url('../../assets/fonts/Inter-Bold.ttf');
}

/* The CSS minifier compiles light-dark() to variables that this declaration defines. */
:root {
  color-scheme: light dark;
}

html,
body,
#root {
  height: 100%;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone draws no scroll bar gutter and no focus ring around a text field. */
* {
  scrollbar-width: none;
}

input:focus,
textarea:focus {
  outline: none;
}

/* The safe area provider measures an element padded with env(safe-area-inset-*), which is 0 in an iframe. */
.framed [style*='safe-area-inset'] {
  padding: 47px 0 34px !important;
}
