.pdf-viewer {
  flex: 1 1 0;
  overflow-y: auto;
  padding: 12px 12px 0;
  outline: none;
}

.pdf-viewer canvas {
  width: 100%;
  margin-bottom: 12px;
  box-shadow: 0 1px 4px rgb(15 23 42 / 20%);
}
