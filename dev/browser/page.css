:root {
  color-scheme: light dark;
}

body {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 32px;
  min-height: 100dvh;
  margin: 0;
  background: light-dark(#e9e7f1, #2c2940);
}

#phone {
  display: flex;
  flex-direction: column;
  width: 100vw;
  height: 100dvh;
  overflow: clip;
  background: light-dark(#f7f6fb, #13111c);
  user-select: none;

  .cutout,
  .home-indicator {
    position: absolute;
    left: 50%;
    translate: -50%;
    border-radius: 20px;
    pointer-events: none;
  }

  .cutout {
    top: 11px;
    width: 110px;
    background: #000;
  }

  .home-indicator {
    bottom: 8px;
    width: 134px;
    height: 5px;
    background: #8e8aa0;
  }
}

/* A browser would scroll the list and cancel the drag. */
[data-testid='drag-handle'] {
  touch-action: none;
}

#panel {
  width: 400px;
  font:
    13px system-ui,
    sans-serif;

  fieldset {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 6px 10px;
    min-width: 0;
    margin: 0 0 8px;
    border: 1px solid #8e8aa0;
    border-radius: 8px;
  }

  legend {
    font-weight: 600;
  }

  dialog button {
    display: block;
    width: 100%;
    margin-top: 6px;
    padding: 8px 24px;
  }
}

@media (min-width: 600px) {
  #phone {
    width: var(--width, 390px);
    height: min(var(--height, 844px), 100dvh - 32px);
    border-radius: 20px;
    box-shadow: 0 0 0 6px #000;
  }

  #panel {
    max-height: 100dvh;
    overflow-y: auto;
  }
}
