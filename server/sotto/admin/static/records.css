.search-form {
  position: relative;
  flex: 0 1 300px;
}

.search-form .icon {
  position: absolute;
  top: 12px;
  left: 14px;
  color: var(--secondary-text);
}

.search-form input {
  padding-left: 42px;
  border-radius: 999px;
}

.search-form ::-webkit-search-cancel-button {
  filter: grayscale(1);
}

.thumbnail {
  display: grid;
  flex: none;
  place-items: center;
  width: 52px;
  height: 52px;
  border-radius: 10px;
  background: var(--surface);
  color: var(--accent);
  object-fit: cover;
}

.record-table tbody tr {
  position: relative;
}

.record-table tbody tr:hover {
  background: var(--ground);
}

.record-table td {
  padding-block: 10px;
}

.record-table td:first-child {
  width: 42%;
}

/* With at most two other columns. */
.record-table td:first-child:nth-last-child(-n + 3) {
  width: 62%;
}

.record-table .status {
  width: 1%;
}

.record-table td.detail {
  min-width: 9em;
  color: var(--secondary-text);
}

.record-link {
  display: flex;
  align-items: center;
  gap: 14px;
  color: inherit;
  text-decoration: none;
}

.record-link strong {
  font-size: 1rem;
  font-weight: 500;
}

/* The whole row is the link's target. */
.record-table .record-link::after {
  content: '';
  position: absolute;
  inset: 0;
}

.action-table td:last-child {
  width: 1%;
  text-align: right;
  white-space: nowrap;
}

.action-table td:last-child .cluster {
  flex-wrap: nowrap;
}

.action-table strong {
  font-weight: 500;
}

.link-list {
  padding: 0;
  list-style: none;
}

.link-list li + li {
  border-top: 1px solid var(--border);
}

.link-list a {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-content: center;
  align-items: center;
  gap: 0 12px;
  min-height: var(--target);
  padding: 8px 0;
  color: inherit;
  text-decoration: none;
}

.link-list a:hover {
  color: var(--accent);
}

.link-list .icon {
  grid-area: 1 / 2 / span 2;
  width: 16px;
  color: var(--secondary-text);
}

.record-form {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 280px;
  align-items: start;
  gap: 20px;
}

.record-sidebar {
  position: sticky;
  top: 20px;
}

.record-sidebar .card {
  padding: 20px;
}

.record-actions {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(180px, 1fr));
  gap: 8px;
}

@media (width < 1100px) {
  .search-form {
    flex: 1 1 180px;
  }

  .record-form {
    grid-template-columns: minmax(0, 1fr);
  }

  /* The sidebar follows the long form here, so its buttons stay in reach in a bar. */
  .record-actions {
    position: fixed;
    inset: auto 0 0 var(--sidebar-width);
    padding: 12px 24px;
    border-top: 1px solid var(--border);
    background: var(--card);
  }

  html:has(.record-actions) {
    padding-bottom: 60px;
    scroll-padding-bottom: 90px;
  }

  .record-table td:first-child {
    width: 50%;
  }

  .record-table .detail ~ .detail {
    display: none;
  }
}

a.card {
  color: inherit;
  text-decoration: none;
}

a.card:hover {
  border-color: var(--gold);
}

.floor-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 260px), 1fr));
  gap: 20px;
}

.floor-grid .card {
  display: grid;
  align-content: start;
  padding: 12px 12px 16px;
}

.floor-grid img {
  width: 100%;
  aspect-ratio: 4 / 3;
  margin-bottom: 12px;
  padding: 12px;
  border-radius: var(--radius);
  background: var(--night);
  object-fit: contain;
}
