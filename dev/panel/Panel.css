:root {
  --dev-page: light-dark(#dfe7e7, #070d0d);
}

.dev-panel {
  --card: light-dark(#fff, #182626);
  --well: light-dark(#eff5f5, #223434);
  --muted: light-dark(#526464, #a3b8b8);
  --accent: light-dark(#0f7b7b, #5fd6d6);
  position: fixed;
  inset: 0;
  z-index: 10000;
  padding: 16px;
  overflow-y: auto;
  background: var(--dev-page);
  color: light-dark(#152828, #e8f2f2);
  font: 14px/1.35 Nunito-Medium;

  header {
    display: flex;
    align-items: center;
    justify-content: space-between;
    margin-bottom: 12px;
  }
  h1 {
    margin: 0;
    font: 24px Nunito-ExtraBold;
  }
  h2 {
    margin: 0;
    font: 17px Nunito-ExtraBold;
  }
  a,
  b,
  button {
    font: 14px Nunito-Bold;
  }
  a {
    color: inherit;
  }
  p,
  small,
  legend {
    margin: 0;
    padding: 0;
    color: var(--muted);
    font-size: 13px;
  }
  legend {
    margin-bottom: 6px;
  }
  fieldset,
  ul {
    margin: 0;
    padding: 0;
    border: 0;
  }

  .cards {
    columns: 320px 2;
    column-gap: 12px;
  }
  section {
    display: grid;
    gap: 10px;
    margin-bottom: 12px;
    padding: 14px 16px 16px;
    border-radius: 18px;
    background: var(--card);
    break-inside: avoid;
  }
  .row {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
  }

  button,
  .chip,
  .toggle {
    display: inline-flex;
    align-items: center;
    min-height: 34px;
    border-radius: 17px;
    cursor: pointer;

    @media (pointer: coarse) {
      min-height: 44px;
    }
    &:active {
      opacity: 0.7;
    }
  }
  button {
    padding: 0 13px;
    border: 1px solid var(--accent);
    background: none;
    color: var(--accent);

    &:disabled {
      opacity: 0.4;
      cursor: default;
    }
  }
  .chip {
    position: relative;
    padding: 0 12px;
    background: var(--well);

    input {
      position: absolute;
      inset: 0;
      margin: 0;
      border-radius: inherit;
      appearance: none;
      cursor: inherit;
    }
  }
  .main,
  .chip:has(:checked) {
    background: var(--accent);
    color: var(--card);
  }
  .toggle {
    gap: 4px;
    margin-right: 12px;
    accent-color: var(--accent);
  }

  ul {
    display: grid;
    gap: 6px;
    max-height: 300px;
    overflow-y: auto;
  }
  li {
    display: grid;
    grid-template-columns: 1fr auto;
    align-items: center;
    gap: 8px;
  }
  .reminder,
  output {
    display: grid;
    padding: 8px 12px;
    border: 0;
    border-radius: 12px;
    background: var(--well);
    color: inherit;
    font: inherit;
    text-align: left;
    white-space: pre-wrap;
    overflow-wrap: anywhere;
  }
  output {
    margin-top: 6px;
  }
}
