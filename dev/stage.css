.stage {
  --gold: #ffb224;
  --soft: #a8aeba;
  --line: #2a2a2a;
  --danger: #f87171;
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 28px;
  margin: auto;
  padding: 12px 16px;
  color: #fafafa;
  font:
    12px/18px JetBrainsMono-Regular,
    monospace;

  figure {
    margin: 0;
  }
  figcaption {
    margin-bottom: 6px;
    color: var(--soft);
    text-align: center;
  }
  iframe {
    display: block;
    width: min(390px, 100vw - 40px);
    height: clamp(600px, 100vh - 56px, 844px);
    border: 3px solid #3a3a3a;
    border-radius: 20px;
  }

  aside {
    display: grid;
    gap: 10px;
    width: 290px;
  }
  h1 {
    margin: 0;
    font:
      16px/22px JetBrainsMono-Bold,
      monospace;
  }
  p {
    margin: 0;
    color: var(--soft);
  }
  fieldset {
    display: grid;
    gap: 4px;
    margin: 0;
    padding: 6px 12px 10px;
    border: 1px solid var(--line);
    border-radius: 8px;
  }
  legend {
    padding: 0 6px;
    color: var(--gold);
  }
  label {
    display: flex;
    justify-content: space-between;
    align-items: center;
    min-height: 26px;
    cursor: pointer;
  }
  input {
    accent-color: var(--gold);
  }
  button,
  select {
    padding: 5px 8px;
    border: 1px solid;
    border-radius: 8px;
    background: #111;
    color: var(--gold);
    font: inherit;
    cursor: pointer;
  }
  select {
    border-color: var(--line);
    color: inherit;
  }
  .danger {
    color: var(--danger);
  }
}
