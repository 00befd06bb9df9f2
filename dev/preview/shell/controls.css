.panel a {
  color: light-dark(#1d4ed8, #93c5fd);
  text-decoration: underline;
}

.panel b {
  font-family: 'Inter-SemiBold';
}

.panel button,
.panel select {
  flex: none;
  height: 34px;
  padding: 0 10px;
  border: 1px solid var(--border);
  border-radius: 9px;
  background: var(--surface);
  font: 13px 'Inter-Medium';
  cursor: pointer;
}

.panel select {
  width: 168px;
}

.panel button:hover {
  border-color: var(--accent);
}

.panel button:disabled {
  opacity: 0.5;
  cursor: progress;
}

.panel button.primary {
  border-color: var(--accent);
  background: var(--accent);
  color: #fff;
}

.panel [role='switch'] {
  flex: none;
  width: 38px;
  height: 22px;
  border-radius: 11px;
  appearance: none;
  background: radial-gradient(circle, #fff 8px, transparent 9px) left / 22px no-repeat
    light-dark(#94a3b8, #64748b);
  cursor: pointer;
  transition: background 150ms;
}

.panel [role='switch']:checked {
  background-color: var(--accent);
  background-position: right;
}

.panel [role='switch']:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
