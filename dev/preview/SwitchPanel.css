body:has(.switch-panel) {
  display: flex;
}
body:has(.switch-panel) #root {
  min-width: 0;
}
.switch-panel {
  box-sizing: border-box;
  height: 100%;
  padding: 12px 4px;
  overflow-y: auto;
  color-scheme: dark;
  background: #111827;
  color: #f1f5f9;
  font:
    13px Inter_400Regular,
    system-ui,
    sans-serif;
}
.switch-panel[open] {
  width: 272px;
  padding: 16px;
}
.switch-panel summary {
  font-size: 15px;
  font-weight: 700;
  cursor: pointer;
}
.switch-panel:not([open]) summary {
  writing-mode: vertical-rl;
  font-size: 12px;
}
.switch-panel section {
  display: grid;
  gap: 8px;
  margin-top: 16px;
}
.switch-panel h2 {
  margin: 0;
  color: #94a3b8;
  font-size: 12px;
  text-transform: uppercase;
}
.switch-panel label {
  display: grid;
  gap: 4px;
}
.switch-panel .switch {
  display: flex;
  align-items: center;
  accent-color: #60a5fa;
}
.switch-panel :is(input[readonly], select, button) {
  min-width: 0;
  padding: 7px 8px;
  border: 1px solid #334155;
  border-radius: 8px;
  background: #1e293b;
  color: inherit;
  font: inherit;
}
.switch-panel button {
  cursor: pointer;
}
.switch-panel button:hover {
  background: #2563eb;
}
