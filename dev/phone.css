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

/* The app is unmounted while sample data is written. */
#root:empty::after {
  content: 'Preparing…';
  display: grid;
  flex: 1;
  place-items: center;
  background: #0e1428;
  color: #a6b3d3;
  font: 16px Inter-Regular;
}

/* A phone reserves no width for scroll bars and draws no ring round a field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* fontScale.ts sets these properties while the text size is not 100%. */
[style*='--scaled-fontSize'] {
  font-size: var(--scaled-fontSize) !important;
}

[style*='--scaled-lineHeight'] {
  line-height: var(--scaled-lineHeight) !important;
}

.fill-parent {
  position: absolute;
  inset: 0;
  box-sizing: border-box;
  width: 100%;
  height: 100%;
}

.viewfinder {
  overflow: hidden;
  pointer-events: none;
}

.viewfinder-frame {
  object-fit: contain;
}

.viewfinder-backdrop {
  object-fit: cover;
  filter: blur(24px);
  scale: 1.2;
}

.viewfinder[data-torch='true'] {
  filter: brightness(1.15);
}

.viewfinder[data-active='false'] {
  filter: brightness(0);
}

.pdf-view {
  overflow-y: auto;
}

.pdf-view canvas {
  display: block;
  width: 100%;
  margin-bottom: 10px;
}
