.button {
  position: relative;
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  padding-inline: 18px;
  border: 1px solid transparent;
  border-radius: 12px;
  font: 15px/20px var(--font-bold);
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
  &[data-variant='primary'] {
    min-width: 112px;
    background: var(--primary-tint);
    color: var(--primary-ink);
  }
  &[data-variant='strong'] {
    background: var(--strong-tint);
    color: var(--strong-ink);
  }
  &[data-variant='neutral'] {
    padding-inline: 12px;
    background: var(--neutral-tint);
    color: var(--neutral-ink);
  }
  &[data-variant='danger'] {
    background: var(--danger-tint);
    color: var(--danger-ink);
  }
  &[data-variant='outline'] {
    border-color: var(--controlOutline);
    background: var(--card);
    color: var(--heading);
  }
  &[data-variant='link'] {
    align-self: flex-start;
    min-height: 36px;
    padding-inline: 4px;
    color: var(--link);
  }
  &:disabled:not([aria-busy='true']) {
    border-color: transparent;
    background: var(--inset);
    color: var(--muted);
  }
}
.glyph-button {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border: 1px solid var(--hairline);
  border-radius: 50%;
  background: var(--card);
  color: var(--heading);
  &:disabled {
    opacity: 0.4;
  }
}
:is(.button, .glyph-button):not(:disabled) {
  &:hover {
    filter: brightness(0.96);
  }
  &:active {
    translate: 0 1px;
  }
}
.spinner {
  width: 16px;
  height: 16px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
}
@media (prefers-reduced-motion: no-preference) {
  .spinner {
    animation: spin 0.8s linear infinite;
  }
}
@keyframes spin {
  to {
    rotate: 1turn;
  }
}
.segments {
  display: flex;
  padding: 4px;
  border-radius: 22px;
  background: var(--track);
  button {
    flex: 1;
    height: 36px;
    padding-inline: 16px;
    border-radius: 18px;
    color: var(--heading);
    font: 13px/18px var(--font-semiBold);
    text-align: center;
    white-space: nowrap;
  }
  [aria-pressed='true'] {
    background: var(--strong-tint);
    color: var(--strong-ink);
  }
}
.field {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 6px;
  min-width: 0;
}
.field-label {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 0 12px;
  width: 100%;
  color: var(--heading);
  font: 13px/18px var(--font-bold);
}
legend.field-label {
  margin-bottom: 6px;
}
input:where(:not([type='radio'], [type='checkbox'], [type='file'])),
select,
textarea {
  width: 100%;
  min-height: 44px;
  padding: 10px 12px;
  border: 1px solid var(--controlOutline);
  border-radius: 10px;
  background: var(--card);
  color: var(--heading);
  font: 15px/22px var(--font-medium);
  &::placeholder {
    color: var(--muted);
    font-family: var(--font-regular);
  }
  &:focus-visible {
    outline-offset: -1px;
  }
  &[aria-invalid='true'] {
    border-color: var(--danger-ink);
    outline-color: var(--danger-ink);
  }
}
select {
  height: 44px;
  padding-right: 34px;
  text-overflow: ellipsis;
  appearance: none;
  /* Two gradients draw the arrow, so that it takes the theme's color. */
  background:
    linear-gradient(45deg, transparent 50%, currentColor 50%) right 19px center / 5px 5px no-repeat,
    linear-gradient(-45deg, transparent 50%, currentColor 50%) right 14px center / 5px 5px no-repeat,
    var(--card);
}
textarea {
  max-height: 320px;
  resize: vertical;
  field-sizing: content;
  &:not([rows='1']) {
    min-height: 66px;
  }
}
@supports (field-sizing: content) {
  textarea {
    resize: none;
  }
}
.check {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 32px;
  color: var(--heading);
  cursor: pointer;
  input {
    flex: none;
    width: 18px;
    height: 18px;
    margin: 0;
    accent-color: var(--accent);
  }
}
.check-grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(220px, 1fr));
  gap: 4px 12px;
  padding: 6px 12px;
  border-radius: 10px;
  background: var(--page);
}
.problems {
  display: grid;
  gap: 4px;
  font: 13px/18px var(--font-medium);
  li {
    display: flex;
    gap: 6px;
    color: var(--warning-ink);
    overflow-wrap: anywhere;
  }
  [data-severity='error'] {
    color: var(--danger-ink);
  }
  .glyph {
    margin-top: 1px;
  }
}
