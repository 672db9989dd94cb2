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

/* A phone reserves no width for scroll bars and draws no ring round a field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}
