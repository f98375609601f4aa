.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}
.row {
  display: flex;
  align-items: center;
  gap: 12px;
}
.compact {
  gap: 8px;
}
.wrap {
  flex-wrap: wrap;
}
.top {
  align-items: flex-start;
}
.bottom {
  align-items: flex-end;
}
.end {
  justify-content: flex-end;
}
.grow {
  flex: 1;
  min-width: 0;
}
.field-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(130px, 1fr));
  gap: 12px;
}
.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 391px;
  align-items: start;
  gap: 20px;
}
.shell {
  display: grid;
  grid-template-columns: 248px minmax(0, 1fr);
  min-height: 100vh;
}
.shell > main {
  width: 100%;
  max-width: 1320px;
  margin-inline: auto;
  padding: 28px 28px 0 24px;
  &:not(:has(.action-bar)) {
    padding-bottom: 28px;
  }
}
.page-title {
  margin-bottom: 4px;
}
.sidebar {
  position: sticky;
  top: 14px;
  display: flex;
  flex-direction: column;
  gap: 20px;
  height: calc(100vh - 28px);
  margin: 14px 0 14px 14px;
  padding: 20px 12px 12px;
  overflow-y: auto;
  border-radius: 24px;
  background: var(--hero);
  color: var(--onDarkMuted);
}
.brand {
  padding-inline: 8px;
  color: var(--white);
  font: 20px/24px var(--font-extraBold);
  .eyebrow {
    display: block;
    color: var(--limeGlow);
  }
}
.sidebar nav {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 4px;
  a {
    display: flex;
    align-items: center;
    gap: 10px;
    height: 46px;
    padding-inline: 14px;
    border-radius: 23px;
    color: inherit;
    font-family: var(--font-semiBold);
    text-decoration: none;
    white-space: nowrap;
  }
  a:hover {
    background: var(--onDarkSurface);
    color: var(--white);
  }
  a[aria-current] {
    background: var(--lime);
    color: var(--navy);
  }
  .count {
    min-width: 24px;
    padding: 3px 7px;
    border-radius: 12px;
    background: var(--paleLime);
    color: var(--navy);
    font: 12px/18px var(--font-bold);
    text-align: center;
  }
}
.account {
  padding: 12px 0 0 12px;
  border-top: 1px solid var(--onDarkBadge);
  font-size: 13px;
  span {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
  .glyph-button {
    border: 0;
    background: var(--onDarkSurface);
    color: var(--white);
  }
}
/* Keeps a focused control clear of the action bar. */
.columns :is(input, select, textarea, button) {
  scroll-margin-block: 40px 100px;
}
.action-bar {
  position: sticky;
  bottom: 0;
  z-index: 2;
  margin-top: auto;
  padding: 12px 12px 12px 16px;
  border: 1px solid var(--hairline);
  border-bottom: 0;
  border-radius: 16px 16px 0 0;
  background: var(--card);
  box-shadow: var(--shadow-raised);
}
/* A narrow sidebar leaves room for the preview beside a form. */
@media (900px <= width < 1180px) {
  .shell {
    grid-template-columns: 106px minmax(0, 1fr);
  }
  .shell > main {
    padding-inline: 16px;
  }
  .sidebar {
    gap: 12px;
    padding: 14px 6px 10px;
  }
  .sidebar nav a {
    position: relative;
    flex-direction: column;
    gap: 2px;
    height: auto;
    padding: 8px 4px;
    border-radius: 16px;
    font-size: 12px;
    line-height: 15px;
    text-align: center;
    white-space: normal;
  }
  .sidebar nav .count {
    position: absolute;
    top: 2px;
    right: 4px;
  }
  .brand,
  .account {
    justify-content: center;
    padding-inline: 0;
  }
  .brand p,
  .account span {
    display: none;
  }
}
@media (width < 1000px) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
}
@media (width < 900px) {
  .shell {
    display: block;
  }
  .shell > main {
    padding: 16px;
  }
  .sidebar {
    position: static;
    gap: 12px;
    height: auto;
    margin: 0;
    border-radius: 0;
  }
  .sidebar nav {
    flex-flow: row wrap;
  }
}
