.comment-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: flex-end;
  gap: 8px 24px;
  padding: 16px 24px;
}

.comment-row + .comment-row {
  border-top: 1px solid var(--border);
}

.comment-row > .stack {
  flex: 1 1 360px;
  gap: 4px;
}
