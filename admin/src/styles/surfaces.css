.card {
  padding: 20px;
  border: 1px solid var(--hairline);
  border-radius: 16px;
  background: var(--card);
  box-shadow: var(--shadow-card);
  &.flush {
    padding: 0;
    overflow: hidden;
  }
  &[aria-busy='true'] {
    cursor: progress;
  }
}
.card-heading {
  padding: 16px 20px 4px;
}
.inset {
  padding: 12px;
  border: 1px solid var(--hairline);
  border-radius: 12px;
  background: var(--page);
}
.badge {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: 5px;
  padding: 4px 8px;
  border-radius: 8px;
  font: 12px/16px var(--font-bold);
  white-space: nowrap;
}
.disc {
  display: grid;
  flex: none;
  place-items: center;
  width: 28px;
  height: 28px;
  border-radius: 50%;
  background: var(--neutral-tint);
  color: var(--neutral-ink);
  font: 13px/18px var(--font-bold);
}
.banner {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 10px;
  padding: 11px 14px;
  border-radius: 12px;
  font-family: var(--font-medium);
}
.table {
  overflow-x: auto;
  table {
    width: 100%;
    min-width: 680px;
    border-collapse: collapse;
    table-layout: fixed;
  }
  th,
  td {
    padding: 12px 10px;
    text-align: left;
  }
  tr > :first-child {
    padding-left: 20px;
  }
  tr > :last-child {
    padding-right: 20px;
  }
  tbody tr {
    border-top: 1px solid var(--hairline);
  }
}
.linked-row {
  position: relative;
  &:hover {
    background: var(--selected-tint);
  }
}
.row-link {
  margin-bottom: 2px;
  text-decoration: none;
  &::after {
    content: '';
    position: absolute;
    inset: 0;
  }
}
.card > .pager {
  padding: 10px 20px;
  border-top: 1px solid var(--hairline);
}
.changes {
  display: grid;
  gap: 8px;
  font-size: 13px;
  line-height: 18px;
  dd {
    display: flex;
    flex-wrap: wrap;
    gap: 4px;
    margin-top: 2px;
    overflow-wrap: anywhere;
  }
  del,
  ins {
    padding: 3px 8px;
    border-radius: 6px;
  }
  del {
    background: var(--danger-tint);
    color: var(--danger-ink);
  }
  ins {
    background: var(--success-tint);
    color: var(--success-ink);
    text-decoration: none;
  }
}
.dialog {
  width: 480px;
  padding: 20px;
  border: 1px solid var(--hairline);
  border-radius: 20px;
  background: var(--card);
  color: inherit;
  &[data-wide] {
    width: 700px;
  }
  &::backdrop {
    background: var(--scrim);
  }
  header h2 {
    font-size: 18px;
  }
}
