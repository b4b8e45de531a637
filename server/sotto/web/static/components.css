.card {
  padding: 24px;
  border: 1px solid var(--border);
  border-radius: var(--large-radius);
  background: var(--card);
}

.card.flush {
  position: relative;
  padding: 0;
  overflow-x: auto;
}

.notice {
  display: flex;
  gap: 12px;
  padding: 14px 16px;
  border-radius: var(--radius);
  background: var(--surface);
  overflow-wrap: anywhere;
}

.notice > .icon {
  margin-top: 2px;
}

.notice p:first-child:not(:only-child) {
  font-weight: 500;
}

.notice ul {
  margin-block: 4px;
  padding-left: 20px;
}

.notice a {
  color: inherit;
}

.badge {
  display: inline-block;
  padding: 3px 10px;
  border-radius: 999px;
  background: var(--surface);
  color: var(--secondary-text);
  font-size: 0.8125rem;
  font-weight: 500;
  white-space: nowrap;
}

:is(.notice, .badge).success {
  background: var(--success-tint);
  color: var(--success);
}

:is(.notice, .badge).warning {
  background: var(--warning-tint);
  color: var(--warning);
}

:is(.notice, .badge).error {
  background: var(--error-tint);
  color: var(--error);
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 56px 24px;
  text-align: center;
}

.empty-state > .icon {
  box-sizing: content-box;
  width: 32px;
  height: 32px;
  margin-bottom: 8px;
  padding: 20px;
  border-radius: 50%;
  background: var(--surface);
  color: var(--accent);
}

.empty-state > .button {
  margin-top: 12px;
}

table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.9375rem;
}

th,
td {
  padding: 12px 16px;
  text-align: left;
}

thead th {
  color: var(--secondary-text);
  font-size: 0.8125rem;
  font-weight: 500;
  white-space: nowrap;
}

tbody tr {
  border-top: 1px solid var(--border);
}

.tabs {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
  width: fit-content;
  padding: 4px;
  border-radius: 26px;
  background: var(--selected);
}

.tabs a {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 38px;
  padding: 0 16px;
  border-radius: 999px;
  color: var(--secondary-text);
  font-size: 0.9375rem;
  font-weight: 500;
  text-decoration: none;
}

.tabs a[aria-current] {
  background: var(--card);
  color: var(--text);
  box-shadow: 0 1px 3px rgb(26 18 8 / 12%);
}

.statistic {
  font-size: 2rem;
  font-weight: 700;
  line-height: 1.15;
}

dialog.card {
  max-width: min(460px, 100vw - 32px);
  padding: 28px;
  color: inherit;
}

dialog::backdrop {
  background: rgb(12 10 9 / 60%);
}
