.card {
  display: flex;
  flex-direction: column;
  gap: 4px;
  padding: 16px;
  border: 1px solid var(--outline);
  border-radius: 18px;
  background: var(--surface);
  overflow-wrap: anywhere;
}

.card h2 {
  margin-bottom: 6px;
  color: var(--text-secondary);
  font:
    12px/16px 'Inter-SemiBold',
    sans-serif;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.card summary {
  padding: 6px 0;
  cursor: pointer;
}

.card details p {
  white-space: pre-line;
}

.icon {
  color: var(--primary);
  font: 20px/1 'MaterialDesignIcons';
  letter-spacing: 0;
}

.code {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 10px 16px;
  border-radius: 12px;
  background: var(--surface-raised);
  cursor: pointer;
  font:
    40px/48px 'BarlowSemiCondensed-SemiBold',
    sans-serif;
  letter-spacing: 0.2em;
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
  box-sizing: content-box;
  width: 100%;
  margin: 0 -8px;
  padding: 8px;
  border-radius: 12px;
  cursor: pointer;
}

.row:hover {
  background: var(--surface-raised);
}

.row:active,
.code:active {
  background: var(--outline);
}

.row:has(:focus-visible) {
  outline: 2px solid var(--primary);
}

.row .icon:first-child {
  padding: 9px;
  border-radius: 50%;
  background: var(--surface-raised);
}

.row-text {
  display: grid;
  flex: 1;
}

.row small {
  font-size: 12px;
}

.row [type='file'] {
  position: absolute;
  width: 1px;
  opacity: 0;
}

.row [role='switch'] {
  width: 42px;
  height: 24px;
  margin: 0;
  border-radius: 12px;
  appearance: none;
  background: radial-gradient(circle, var(--surface) 8.5px, transparent 9.5px)
    left / 24px no-repeat #8591ab;
  cursor: inherit;
  outline: none;
  transition: background 150ms;
}

.row [role='switch']:checked {
  background-color: var(--primary);
  background-position: right;
}
