.page-links {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 0 28px;
  margin-top: -12px;
  font-size: 0.9375rem;
}

.page-links a {
  display: flex;
  align-items: center;
  min-height: var(--target);
}

section > ul {
  padding-left: 20px;
}

.field .code-input {
  font-size: 1.75rem;
  font-weight: 500;
  letter-spacing: 0.3em;
  text-align: center;
}

.member-card {
  display: grid;
  gap: 20px;
  padding: 20px;
  border-radius: var(--large-radius);
  background: linear-gradient(135deg, var(--burgundy), var(--night) 85%);
  color: var(--card);
}

.member-card h2 {
  font-size: 2rem;
}

.member-card :is(.eyebrow, dt) {
  color: var(--gold);
}

.member-card dt {
  font-size: 0.8125rem;
}

.setting-list {
  padding: 0;
  list-style: none;
}

.setting-list li + li {
  border-top: 1px solid var(--border);
}

.setting-list a {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr) auto;
  align-items: center;
  gap: 16px;
  padding: 12px 4px;
  text-decoration: none;
}

.setting-list a:hover strong {
  text-decoration: underline;
}

.setting-list strong {
  display: block;
  color: var(--text);
  font-weight: 500;
}
