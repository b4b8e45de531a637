.import-steps {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 12px;
  padding: 0;
  color: var(--secondary-text);
  font-size: 0.9375rem;
  font-weight: 500;
}

.import-steps li {
  display: flex;
  align-items: center;
  gap: 8px;
}

.import-steps li:not(:last-child)::after {
  content: '';
  width: clamp(12px, 3vw, 48px);
  margin-left: 4px;
  border-top: 1px solid var(--control-border);
}

.import-steps .icon {
  width: 32px;
  height: 32px;
  margin: -3px;
  color: var(--success);
}

.step-number {
  display: grid;
  place-items: center;
  width: 26px;
  height: 26px;
  border-radius: 50%;
  background: var(--selected);
  font-size: 0.8125rem;
}

.import-steps [aria-current] {
  color: var(--text);
}

.import-steps [aria-current] .step-number {
  background: var(--gold);
}

.import-sources {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 340px), 1fr));
  gap: 20px;
}

/* The rows of neighbouring cards stay level, whatever the length of their text. */
.import-source {
  display: grid;
  grid-row: span 5;
  grid-template: subgrid / minmax(0, 1fr);
  align-items: start;
  gap: 16px;
}

.import-source .button {
  justify-self: start;
}

.import-mapping {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 240px), 1fr));
  gap: 20px 16px;
}

.import-counts {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(110px, 1fr));
  gap: 16px;
}

.import-count.error > * {
  color: var(--error);
}

.import-decision {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  padding-top: 20px;
  border-top: 1px solid var(--border);
}

.import-decision > p {
  flex: 1 1 260px;
  font-size: 1rem;
}

.import-table td {
  vertical-align: top;
}

.import-table .truncated {
  min-width: 5.5em;
}

.import-table .row-number {
  width: 1%;
  color: var(--secondary-text);
  font-variant-numeric: tabular-nums;
}

.import-table .row-key {
  font-weight: 500;
  overflow-wrap: anywhere;
}

.import-table .continued {
  border-top: 0;
}

.import-table .continued td {
  padding-top: 0;
}

.import-table del {
  color: var(--secondary-text);
}

.import-table ins {
  padding: 2px 4px;
  border-radius: 4px;
  background: var(--success-tint);
  color: var(--success);
  text-decoration: none;
  box-decoration-break: clone;
}

@media (width < 1100px) {
  .import-table :is(th, td) {
    padding-inline: 10px;
  }

  .import-table .truncated {
    min-width: 4em;
  }
}

.import-sample .truncated {
  width: max-content;
  max-width: 240px;
}
