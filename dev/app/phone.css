html {
  display: grid;
  height: 100%;
  place-items: center;
  background: #e4dcd9;
}

body {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  margin: auto;
  overflow: hidden;
  font:
    13px system-ui,
    sans-serif;
  /* Keeps dialogs, which are fixed to the window, inside the phone. */
  transform: scale(1);
}

@media (min-width: 560px) {
  body {
    width: 390px;
    height: min(844px, 96vh);
    border-radius: 24px;
    box-shadow: 0 0 0 8px #2a1816;
  }
}

#root {
  display: flex;
  flex: 1;
  min-height: 0;
}

/* As on a phone, a covered screen keeps its size. With none, its list would draw every row. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

#ribbon {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0 16px;
  background: #2a1816;
  color: #f2c65f;
  font-size: 11px;
}

#ribbon select {
  height: 24px;
  border: 0;
  background: inherit;
  color: inherit;
  font: inherit;
}

#system {
  position: absolute;
  z-index: 10000;
  inset: 28px 8px auto;
  display: grid;
  gap: 4px;
}

#system > * {
  display: flex;
  border-radius: 14px;
  background: #2b2d31;
  color: #fff;
  box-shadow: 0 4px 16px #0006;
}

#system button {
  min-width: 44px;
  padding: 12px;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

#system button:first-child {
  flex: 1;
  overflow-wrap: anywhere;
  text-align: left;
  white-space: pre-wrap;
}

#system strong {
  display: block;
}
