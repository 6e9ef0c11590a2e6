@import './fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: none;
}

/* A phone draws no focus ring around a text field. */
input,
textarea {
  outline: none;
}

/* The element from which react-native-safe-area-context reads the insets. */
body > div[style*='safe-area-inset'] {
  padding: 44px 0 24px !important;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}
/*
 * A phone keeps the layout of a covered screen. With the navigator's `display: none`,
 * FlashList measures every row as 0 high and mounts all of them.
 */
div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
