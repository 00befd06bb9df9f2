.shell {
  --surface: light-dark(#fff, #1e293b);
  --border: light-dark(#dbe2ea, #334155);
  --text: light-dark(#0f172a, #f1f5f9);
  --muted-text: light-dark(#475569, #a8b5c7);
  --accent: #2563eb;

  display: flex;
  height: 100%;
  align-items: center;
  justify-content: center;
  gap: 40px;
  padding: 12px;
  background: light-dark(#e8edf4, #060a14);
  color: var(--text);
  font: 14px/1.45 'Inter-Regular';
}

.phone {
  position: relative;
  flex: none;
  box-sizing: content-box;
  width: 390px;
  height: min(844px, 100% - 20px);
  overflow: hidden;
  border: 10px solid light-dark(#0f172a, #334155);
  border-radius: 54px;
  box-shadow: 0 24px 60px rgb(15 23 42 / 30%);
}

.phone iframe {
  width: 100%;
  height: 100%;
}

/* The camera cutout and the home indicator, inside the safe-area insets. */
.phone::before,
.phone::after {
  content: '';
  position: absolute;
  left: 50%;
  translate: -50%;
  border-radius: 16px;
  pointer-events: none;
}

.phone::before {
  top: 10px;
  width: 112px;
  height: 30px;
  background: #000;
}

.phone::after {
  bottom: 8px;
  width: 134px;
  height: 5px;
  background: var(--text);
}

.panel {
  display: flex;
  flex-direction: column;
  gap: 12px;
  width: 380px;
  height: min(844px, 100%);
  overflow-y: auto;
  overflow-wrap: anywhere;
}

.panel h1 {
  font: 26px/1.3 'Inter-Bold';
}

.panel p,
.panel details {
  color: var(--muted-text);
  font-size: 13px;
  white-space: pre-line;
}

.card {
  display: grid;
  gap: 6px;
  padding: 14px 16px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--surface);
}

.card h2 {
  font: 15px/1.6 'Inter-SemiBold';
}

.card .actions,
.card .columns {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px 24px;
}

.card .actions {
  gap: 8px;
  margin-bottom: 4px;
}

.card .row {
  display: flex;
  min-height: 34px;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
