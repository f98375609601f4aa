.filters {
  select {
    width: auto;
    max-width: 220px;
  }
}
.search-box {
  position: relative;
  flex: 1 1 200px;
  .glyph {
    position: absolute;
    top: 13px;
    left: 14px;
    color: var(--muted);
  }
  input {
    padding-left: 42px;
  }
}
.report-text {
  flex: 1 1 320px;
  min-width: 0;
  header {
    min-height: 40px;
  }
}
.report-link {
  text-decoration: none;
  &:hover {
    border-color: var(--accent);
    background: var(--selected-tint);
  }
}
.drop-zone {
  align-items: center;
  padding: 40px 20px;
  border: 1.5px dashed var(--accent);
  border-radius: 16px;
  background: var(--selected-tint);
  text-align: center;
  &[data-active='true'] {
    border-style: solid;
    background: var(--soft-tint);
  }
  .button {
    margin-top: 8px;
  }
}
textarea.paste-box {
  height: 168px;
  font-size: 13px;
}
.definitions {
  font-size: 13px;
  line-height: 18px;
}
.count-tile {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: center;
  gap: 4px;
  padding: 14px 16px;
  border: 2px solid transparent;
  border-radius: 14px;
  b {
    font: 26px/34px var(--font-extraBold);
  }
  span {
    grid-column: 1 / -1;
    color: var(--heading);
    font-family: var(--font-semiBold);
  }
  &[aria-pressed='true'] {
    border-color: currentColor;
  }
}
.table td:has(.coverage) {
  padding-block: 6px;
  padding-inline-end: 0;
}
.coverage {
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 8px 10px;
  border-radius: 8px;
  font: 13px/18px var(--font-bold);
  text-decoration: none;
  white-space: nowrap;
  &:hover {
    text-decoration: underline;
  }
  td:last-child > & {
    margin-right: 20px;
  }
}
.focus-area-row {
  display: grid;
  grid-template-columns: 66px minmax(0, 1fr) 104px;
  align-items: baseline;
  gap: 8px;
}
.calendar {
  display: grid;
  grid-template-columns: repeat(7, minmax(0, 1fr));
  gap: 8px;
  > .eyebrow {
    padding-left: 10px;
  }
}
.calendar-day {
  display: flex;
  flex-direction: column;
  gap: 6px;
  min-height: 104px;
  padding: 8px 10px;
  border: 1px solid var(--hairline);
  border-radius: 12px;
  font-size: 13px;
  line-height: 17px;
  overflow-wrap: anywhere;
  &:disabled {
    border-color: transparent;
    background: var(--page);
  }
  &:enabled:hover {
    border-color: var(--controlOutline);
  }
  &[aria-current='date'] {
    border-color: var(--accent);
    background: var(--selected-tint);
  }
  &[aria-current='date'] .disc {
    background: var(--primary-tint);
    color: var(--primary-ink);
  }
}
.option-list {
  max-height: 52vh;
  overflow-y: auto;
  border: 1px solid var(--hairline);
  border-radius: 12px;
  label {
    min-height: 44px;
    padding: 6px 14px;
  }
  label + label {
    border-top: 1px solid var(--hairline);
  }
  label:has(:checked) {
    background: var(--selected-tint);
  }
}
