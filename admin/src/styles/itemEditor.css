.side-panel {
  position: sticky;
  top: 14px;
  max-width: 391px;
}
.side-tab {
  max-height: calc(100vh - 150px);
  overflow-y: auto;
  border-radius: 16px;
  scrollbar-width: thin;
  &:has(.phone-screen) {
    height: 760px;
    border: 8px solid var(--hero);
    border-radius: 36px;
    background: var(--page);
  }
}
.phone-screen {
  padding: 20px 16px;
  .card {
    padding: 16px;
  }
}
.selectable:has(:checked) {
  border-color: var(--accent);
  background: var(--selected-tint);
}
.disc-radio {
  position: relative;
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border: 1px solid var(--controlOutline);
  border-radius: 50%;
  background: var(--card);
  color: var(--heading);
  font-family: var(--font-bold);
  input {
    position: absolute;
    width: 100%;
    height: 100%;
    margin: 0;
    opacity: 0;
    cursor: pointer;
  }
  &:has(:checked) {
    border: 2px solid var(--heading);
    background: var(--primary-tint);
    color: var(--primary-ink);
  }
}
.option-note textarea {
  min-height: 36px;
  padding-block: 8px;
  border-style: dashed;
  background: none;
  color: var(--body);
  font: 13px/18px var(--font-regular);
}
.check-summary {
  min-height: 44px;
}
.check-details {
  summary {
    width: fit-content;
    cursor: pointer;
  }
  &[open] summary > .glyph {
    rotate: 0.5turn;
  }
}
.check-details > div,
.conflict-changes {
  max-height: 132px;
  overflow-y: auto;
}
.cell-grid {
  display: grid;
  align-items: end;
  gap: 6px;
}
.step {
  border: 1px solid var(--hairline);
  border-radius: 12px;
  > button {
    width: 100%;
    padding: 10px 14px;
    border-radius: 11px;
  }
  > button:hover,
  > button[aria-expanded='true'] {
    background: var(--selected-tint);
  }
  > button .caption {
    display: block;
  }
  > div {
    padding: 14px;
  }
  &:has([aria-expanded='true']) {
    border-color: var(--accent);
  }
  [aria-expanded='true'] .disc {
    background: var(--strong-tint);
    color: var(--strong-ink);
  }
  h3 {
    padding-top: 16px;
    border-top: 1px solid var(--hairline);
    color: var(--link);
  }
}
