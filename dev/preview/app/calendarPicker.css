.calendar {
  display: grid;
  grid-template-columns: repeat(7, 1fr);
  place-items: center;
  font: 17px 'Inter-Regular';
  color: light-dark(#0f172a, #f1f5f9);
}

.calendar strong {
  grid-column: span 5;
  justify-self: start;
  padding-left: 8px;
  font-family: 'Inter-SemiBold';
}

.calendar small {
  padding: 6px 0;
  font-size: 12px;
  text-transform: uppercase;
  color: light-dark(#475569, #cbd5e1);
}

.calendar button {
  width: 40px;
  height: 40px;
  border-radius: 50%;
}

.calendar button:not([aria-pressed]) {
  font-size: 28px;
  color: light-dark(#2563eb, #93c5fd);
}

.calendar button[aria-pressed='true'] {
  background: #2563eb;
  color: #fff;
}
