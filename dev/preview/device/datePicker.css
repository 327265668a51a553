.date-picker {
  display: grid;
  gap: 8px;
  padding: 12px;
  color: light-dark(#252233, #f4f3fa);
  font: 16px Commissioner-Medium;
}

.date-picker button,
.date-picker select {
  min-height: 44px;
  border: 0;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.date-picker-fields {
  display: flex;
  gap: 8px;
}

.date-picker select {
  flex: 1 1 auto;
  min-width: 0;
  padding: 0 10px;
  border-radius: 12px;
  background: light-dark(#eef1f2, #2e2b3e);
  text-align: center;
  appearance: none;
}

.date-picker-grid {
  display: grid;
  grid-template-columns: repeat(7, 1fr);
  place-items: center;
}

.date-picker-grid span {
  padding: 4px 0;
  color: light-dark(#646a76, #a5a3b8);
  font-size: 12px;
}

.date-picker-grid button {
  width: 100%;
  max-width: 44px;
  padding: 0;
  border-radius: 22px;
  background: none;
}

.date-picker-grid button:disabled {
  opacity: 0.3;
  cursor: default;
}

.date-picker-grid button[aria-pressed='true'] {
  background: var(--accent-color);
  color: #14121d;
  font-family: Commissioner-Bold;
}
