@import '../fonts.css';
@import './phoneFrame.css';
@import './card.css';

:root {
  --background: #dfe5ef;
  --surface: #ffffff;
  --surface-raised: #eaf0f8;
  --outline: #cdd6e4;
  --text: #10192e;
  --text-secondary: #4f5d7a;
  --primary: #00669c;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    14px/20px 'Inter-Regular',
    sans-serif;
}

h1,
h2,
p {
  margin: 0;
}

p,
small,
summary {
  color: var(--text-secondary);
}

strong {
  font-family: 'Inter-SemiBold', sans-serif;
}

button {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: left;
}

h1 {
  font:
    28px/40px 'Inter-Bold',
    sans-serif;
}

h1 span {
  color: var(--primary);
}

.page {
  display: flex;
  flex-wrap: wrap;
  place-content: center;
  gap: 32px 56px;
  box-sizing: border-box;
  min-height: 100vh;
  padding: 16px 24px;
}

.panel {
  display: grid;
  flex: 1 1 320px;
  grid-template-columns: repeat(auto-fit, minmax(320px, 1fr));
  align-content: start;
  gap: 16px;
  max-width: 720px;
}

.panel header {
  grid-column: 1 / -1;
  padding: 32px 0 8px;
}

.column {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
