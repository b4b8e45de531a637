.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: var(--target);
  padding: 8px 20px;
  border: 1px solid var(--border);
  border-radius: 999px;
  background: var(--card);
  color: var(--text);
  font: inherit;
  font-size: 0.9375rem;
  font-weight: 500;
  text-decoration: none;
  cursor: pointer;
}

.button:hover {
  background: var(--surface);
}

.button:active {
  transform: scale(0.98);
}

.button:disabled {
  opacity: 0.45;
  cursor: default;
}

.button.primary {
  border-color: transparent;
  background: var(--gold-gradient) border-box;
  font-weight: 700;
}

.button.primary:hover {
  filter: brightness(1.05);
}

.button.secondary {
  color: var(--secondary-text);
  font-weight: 400;
}

.button.danger {
  color: var(--error);
}

.button.primary.danger {
  background: var(--error);
  color: #fff;
}

.button.quiet {
  padding-inline: 12px;
  border-color: transparent;
}

.button.quiet:not(:hover) {
  background: none;
}

.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 6px;
}

.field > label,
.field > legend {
  padding: 0;
  font-size: 0.875rem;
  font-weight: 500;
}

fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

.field > legend {
  margin-bottom: 6px;
}

input:where(:not([type='checkbox'], [type='radio'])),
select,
textarea {
  width: 100%;
  min-height: var(--target);
  padding: 9px 12px;
  border: 1px solid var(--control-border);
  border-radius: 10px;
  background: var(--card);
  color: inherit;
  font: inherit;
}

:is(input, select, textarea):focus-visible {
  outline-offset: 0;
}

::placeholder {
  color: var(--secondary-text);
}

select {
  padding-right: 36px;
  background: var(--card) url('select-arrow.svg') right 12px center / 16px no-repeat;
  appearance: none;
  text-overflow: ellipsis;
}

/* It grows with its text, so that a long transcript needs little scrolling. */
textarea {
  min-height: calc(5lh + 20px);
  max-height: 70vh;
  resize: vertical;
  field-sizing: content;
}

textarea[rows='2'] {
  min-height: calc(2lh + 20px);
}

[aria-invalid='true'] {
  border-color: var(--error);
  outline-color: var(--error);
  box-shadow: 0 0 0 1px var(--error);
}

::file-selector-button {
  margin-right: 12px;
  padding: 6px 16px;
  border: 0;
  border-radius: 999px;
  background: var(--selected);
  color: inherit;
  font: inherit;
  font-weight: 500;
  cursor: pointer;
}

.choice,
.field > .choice {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: var(--target);
  font-size: 1rem;
  font-weight: 400;
  cursor: pointer;
}

.choice:has(:disabled) {
  color: var(--secondary-text);
  cursor: default;
}

[type='checkbox'],
[type='radio'] {
  flex: none;
  width: 20px;
  height: 20px;
  margin: 0;
  accent-color: var(--accent);
}

.field-messages:empty {
  display: none;
}

.field-error {
  color: var(--error);
  font-size: 0.875rem;
  font-weight: 500;
}

progress {
  width: 100%;
  accent-color: var(--accent);
}
