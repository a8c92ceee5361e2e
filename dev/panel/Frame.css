body {
  --frame-width: 390px;
  --frame-height: min(844px, 100vh - 48px);
  --frame-top: calc((100vh - var(--frame-height)) / 2);
  --frame-left: max(32px, 50vw - 600px);
  background: var(--dev-page);
}

/* The app's root and each Modal are children of the body. Containment keeps their fixed children in the frame. */
#root,
body > div:not(:empty) {
  position: fixed;
  top: var(--frame-top);
  left: var(--frame-left);
  width: var(--frame-width);
  height: var(--frame-height);
  border-radius: 28px;
  contain: strict;
}

#root {
  box-shadow:
    0 0 0 8px light-dark(#152828, #334747),
    0 18px 48px #0004;
}

.dev-panel {
  left: calc(var(--frame-left) + var(--frame-width) + 40px);
  padding: calc(var(--frame-top) - 8px) var(--frame-left) 16px 0;
  background: none;
}
