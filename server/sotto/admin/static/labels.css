.label-subject {
  display: flex;
  align-items: center;
  gap: 14px;
}

.label-subject strong {
  font-size: 1rem;
  font-weight: 500;
}
