@font-face {
  font-family: Heebo-Medium;
  src: url('../../src/assets/fonts/Heebo-Medium.ttf');
}
@font-face {
  font-family: Heebo-Bold;
  src: url('../../src/assets/fonts/Heebo-Bold.ttf');
}
@font-face {
  font-family: Heebo-ExtraBold;
  src: url('../../src/assets/fonts/Heebo-ExtraBold.ttf');
}
@font-face {
  font-family: Heebo-Black;
  src: url('../../src/assets/fonts/Heebo-Black.ttf');
}
@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* A phone has no scroll bars that take up space, and no focus ring on a text field. */
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}

/* On a phone, a multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* The safe-area provider measures this probe element; a desktop browser reports no insets. */
body > div[style*='safe-area-inset-top'] {
  padding: 44px 0 20px !important;
}
