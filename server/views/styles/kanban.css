.kanban {
  display: flex;
  align-items: flex-start;
  gap: 12px;
  overflow-x: auto;
  margin: 0 -16px;
  padding: 0 16px 8px;
  scroll-padding: 16px;
  scroll-snap-type: x proximity;
}

.column {
  display: flex;
  flex: 1 0 264px;
  flex-direction: column;
  gap: 8px;
  min-width: 0;
  padding: 8px;
  border-radius: 16px;
  background: var(--surfaceMuted);
  scroll-snap-align: start;
}

.column > h3,
.column > p {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 6px;
}

.column > h3::before {
  content: '';
  flex: none;
  width: 9px;
  height: 9px;
  border-radius: 50%;
  background: var(--warning);
}

.column:first-child > h3::before {
  background: var(--textSecondary);
}

.column:last-child > h3::before {
  background: var(--accent);
}

.card {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
}

.done {
  color: var(--textSecondary);
}

.card-title {
  display: flex;
  gap: 8px;
  width: 100%;
  font-weight: 500;
}

.card-title .icon {
  margin-top: 3px;
}

.badges {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  width: 100%;
  padding: 0;
}

.badges li {
  display: flex;
  align-items: center;
  gap: 5px;
  max-width: 100%;
  padding: 4px 8px;
  border-radius: 8px;
  background: var(--surfaceMuted);
  font-size: 0.8125em;
  font-weight: 500;
}
