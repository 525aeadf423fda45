body {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 32px;
  min-height: 100dvh;
  margin: 0;
  background: #e9e7f1;
}

#phone {
  display: flex;
  flex-direction: column;
  width: 100vw;
  height: 100dvh;
  overflow: clip;
  background: #f7f6fb;
  user-select: none;
}

/* A browser would scroll the list and cancel the drag. */
[data-testid='drag-handle'] {
  touch-action: none;
}

#panel {
  width: 400px;
  color: #1a1726;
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
    border: 1px solid #c9c5da;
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
    width: 390px;
    height: min(844px, 100dvh - 32px);
    border-radius: 20px;
    box-shadow: 0 0 0 6px #13111c;
  }

  #panel {
    max-height: 100dvh;
    overflow-y: auto;
  }
}
