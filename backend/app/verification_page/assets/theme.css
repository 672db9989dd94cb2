@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('fonts/Inter-Regular.woff2');
}

@font-face {
  font-family: Inter;
  font-weight: 700;
  font-display: swap;
  src: url('fonts/Inter-Bold.woff2');
}

:root {
  --background: #f2f6fb;
  --surface: #ffffff;
  --surface-raised: #e6edf6;
  --outline: #d5deeb;
  --on-surface: #10192e;
  --on-surface-variant: #4f5d7a;
  --primary: #00669c;
  --on-primary: #ffffff;
  --success: #086b43;
  --warning: #8a5000;
  --danger: #b81f30;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0e1428;
    --surface: #17213d;
    --surface-raised: #212e52;
    --outline: #2d3b62;
    --on-surface: #f5f8ff;
    --on-surface-variant: #a6b3d3;
    --primary: #22c3ff;
    --on-primary: #06182b;
    --success: #4ade9b;
    --warning: #ffbe4d;
    --danger: #ff8189;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--on-surface);
  font: 1rem/1.5 Inter, system-ui, sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 1.75rem;
  letter-spacing: -0.02em;
  line-height: 1.2;
}

h2 {
  font-size: 1.25rem;
  line-height: 1.3;
}

p {
  color: var(--on-surface-variant);
}

svg {
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
}
