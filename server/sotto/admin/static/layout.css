:root {
  --sidebar-width: 232px;
}

.skip-link {
  position: fixed;
  z-index: 10;
  top: 8px;
  left: 8px;
}

.skip-link:not(:focus) {
  translate: 0 -200%;
}

.sidebar {
  position: fixed;
  inset: 0 auto 0 0;
  display: flex;
  flex-direction: column;
  gap: 12px;
  width: var(--sidebar-width);
  padding: 20px 12px 12px;
  overflow-y: auto;
  background: var(--night);
  color: #d6d1cc;
  scrollbar-width: thin;
}

.sidebar :focus-visible {
  outline-color: var(--gold);
}

.sidebar .brand {
  padding: 0 6px;
}

.sidebar nav {
  flex: 1;
}

.sidebar .eyebrow {
  margin: 14px 12px 4px;
  color: #9c948e;
}

.sidebar nav a,
.sidebar button {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  min-height: 34px;
  padding: 4px 12px;
  border: 0;
  border-radius: 10px;
  background: none;
  color: inherit;
  font: inherit;
  font-size: 0.9375rem;
  text-align: left;
  text-decoration: none;
  cursor: pointer;
}

.sidebar :is(nav a, button):hover {
  background: #1c1917;
  color: #fff;
}

.sidebar nav a[aria-current] {
  background: #292524;
  color: var(--gold);
  font-weight: 500;
}

.sidebar button span {
  min-width: 0;
}

.sidebar small {
  display: block;
  overflow: hidden;
  color: #9c948e;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.workspace {
  max-width: 1240px;
  margin-left: var(--sidebar-width);
  padding: 32px 40px 64px;
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px 24px;
}

.page-header > :first-child {
  display: grid;
  flex: 1 1 320px;
  grid-template-columns: minmax(0, 1fr);
  gap: 4px;
}

.page-header h1 {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.page-header p:empty,
.page-header > .cluster:empty {
  display: none;
}

.breadcrumb {
  display: flex;
  align-items: center;
  gap: 2px;
  justify-self: start;
  max-width: 100%;
  min-height: 28px;
  margin-left: -6px;
  font-size: 0.9375rem;
  font-weight: 500;
  text-decoration: none;
}

.breadcrumb span {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.narrow {
  max-width: 620px;
}

.truncated {
  display: -webkit-box;
  overflow: hidden;
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

@media (pointer: coarse) {
  .sidebar nav a {
    min-height: var(--target);
  }
}

@media (width < 1100px) {
  :root {
    --sidebar-width: 200px;
  }

  .workspace {
    padding: 24px 24px 48px;
  }
}

@media (width < 700px) {
  :root {
    --sidebar-width: 0px;
  }

  .sidebar {
    position: static;
    width: auto;
  }

  .sidebar nav {
    display: flex;
    overflow-x: auto;
    white-space: nowrap;
  }

  .sidebar .eyebrow {
    display: none;
  }

  .workspace {
    padding-inline: 16px;
  }
}
