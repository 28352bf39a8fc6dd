@font-face {
  font-family: 'Preview Inter';
  src: url('/vendor/Inter_400Regular.ttf');
}

@font-face {
  font-family: 'Preview Inter';
  font-weight: 600;
  src: url('/vendor/Inter_600SemiBold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
  overflow: clip;
}

/* A phone shows a caret instead of a focus ring, and overlays its scroll indicators. */
#root :is(input, textarea) {
  outline: none;
}

#root * {
  scrollbar-width: none;
}

.date-time-picker {
  display: grid;
  justify-items: center;
  gap: 16px;
  align-self: stretch;
  padding: 28px 16px;
  border-radius: 20px;
  background: light-dark(#ffffff, #1a1b20);
  color: light-dark(#16171b, #f3f2ee);
  font:
    600 20px 'Preview Inter',
    sans-serif;

  input {
    padding: 12px 16px;
    border: 0;
    border-radius: 12px;
    background: light-dark(#edebe5, #282a31);
    font: inherit;
  }
}

.camera-view {
  position: absolute;
  width: 100%;
  height: 100%;
  transition: filter 0.2s;
}

.workbench {
  display: flex;
  align-items: center;
  justify-content: safe center;
  gap: 48px;
  box-sizing: border-box;
  height: 100%;
  padding: 12px 24px;
  overflow-x: auto;
  background: #dedbd3;
  color: #16171b;
  font:
    14px/20px 'Preview Inter',
    sans-serif;
}

/* An iframe has no safe-area insets, so the earpiece and home indicator are in the bezel. */
.phone {
  display: flex;
  flex: none;
  flex-direction: column;
  align-items: center;
  max-height: 100%;
  padding: 0 10px;
  border-radius: 44px;
  background: #000000;
  box-shadow:
    0 0 0 2px #4a4b50,
    0 24px 60px #16171b40;
}

.phone::before,
.phone::after {
  content: '';
  flex: none;
  width: 56px;
  height: 5px;
  margin: 12px 0;
  border-radius: 3px;
  background: #2a2c33;
}

.phone::after {
  width: 130px;
  background: #a3a5ae;
}

.phone iframe {
  width: 390px;
  height: 844px;
  min-height: 0;
  border: 0;
  border-radius: 22px;
  background: #f7f6f2;
}

#controls {
  flex: none;
  width: 400px;
  height: min(100%, 902px);
  overflow-y: auto;
  scrollbar-width: thin;

  h1 {
    margin: 12px 0 4px;
    font-size: 26px;
    line-height: 32px;
    letter-spacing: -0.6px;
  }

  h2 {
    margin: 0;
    font-size: 15px;
  }

  p {
    margin: 0;
    color: #53555c;
    white-space: pre-line;
  }

  section {
    display: grid;
    gap: 8px;
    margin-top: 12px;
    padding: 16px;
    border-radius: 20px;
    background: #ffffff;
  }

  article {
    display: grid;
    gap: 4px;
    padding-top: 10px;
    border-top: 1px solid #e6e3dc;
  }

  .row {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 6px;
  }

  .row > :is(label, strong) {
    flex: 1;
  }

  input {
    margin: 0 8px 0 0;
    accent-color: #16171b;
    vertical-align: -2px;
  }

  :is(a, button, select) {
    padding: 5px 12px;
    border: 0;
    border-radius: 15px;
    background: #edebe5;
    color: inherit;
    font:
      500 13px/20px 'Preview Inter',
      sans-serif;
    text-decoration: none;
    cursor: pointer;

    &:hover {
      background: #dedbd3;
    }

    &[aria-current='true'] {
      background: #16171b;
      color: #ffffff;
    }
  }
}

@media (width <= 500px) {
  .phone iframe {
    position: fixed;
    inset: 0;
    width: 100%;
    height: 100%;
    border-radius: 0;
  }

  #controls {
    display: none;
  }
}
