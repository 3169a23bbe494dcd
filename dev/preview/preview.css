.preview {
  display: flex;
  flex: 1;
  min-width: 0;
  align-items: center;
  justify-content: center;
  gap: 32px;
  color-scheme: light dark;
  background: light-dark(#d9d9de, #050507);
}

.preview-phone {
  display: flex;
  width: 100%;
  height: 100%;
  overflow: clip;
  user-select: none;
}

/* A phone draws no scroll bars. */
.preview-phone * {
  scrollbar-width: none;
}

.preview-panel {
  display: none;
}

@media (min-width: 700px) {
  .preview-phone {
    width: 390px;
    height: min(844px, 100vh);
    border-radius: 40px;
    box-shadow: 0 12px 48px rgb(0 0 0 / 25%);
  }

  .preview-panel,
  .preview-panel label {
    display: grid;
    gap: 8px;
    width: 210px;
    font: 13px system-ui;
    color: canvastext;
    overflow-wrap: anywhere;
  }

  .preview-panel :is(button, select, input) {
    min-width: 0;
    padding: 6px;
  }
}

/* A multiline field grows with its text, as on a phone. */
.preview-phone textarea {
  field-sizing: content;
}

/*
 * A covered screen keeps its layout, as on a phone. Under `display: none` a FlashList measures every row as
 * zero high, and so mounts all of them.
 */
.preview-phone [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
