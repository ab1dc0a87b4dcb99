.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: var(--control-height);
  padding: 0 15px;
  border: 1px solid var(--button-border);
  border-radius: var(--control-radius);
  background: var(--surface);
  color: var(--text);
  font: inherit;
  font-weight: 600;
  white-space: nowrap;
  cursor: pointer;
}

.button:hover {
  background: var(--muted);
  text-decoration: none;
}

.button:active {
  filter: brightness(0.94);
}

.button.primary {
  border-color: transparent;
  background: var(--brand);
  color: var(--on-solid);
}

.button.primary:hover {
  background: var(--brand-strong);
}

.button.danger {
  border-color: transparent;
  background: var(--error-solid);
  color: var(--on-solid);
}

.button.danger:hover {
  background: var(--error-solid-strong);
}

.button.quiet {
  padding: 0 10px;
  border-color: transparent;
  background: none;
  color: var(--primary);
}

.button.quiet:hover {
  background: var(--primary-tint);
}

.button.quiet.destructive {
  color: var(--error);
}

.button.quiet.destructive:hover {
  background: var(--error-tint);
}

.file-button {
  position: relative;
  justify-self: start;
}

.file-button:has(:focus-visible) {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.field-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, max(40%, 240px)), 1fr));
  gap: 16px;
}

.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 5px;
  align-content: start;
}

.field > label {
  color: var(--text);
  font-size: 0.8125rem;
  font-weight: 600;
}

.field-error {
  color: var(--error);
  font-size: 0.8125rem;
  font-weight: 500;
}

.input {
  width: 100%;
  min-height: var(--control-height);
  padding: 0 12px;
  border: 1px solid var(--field-border);
  border-radius: var(--control-radius);
  background: var(--surface);
  color: var(--text);
  font: inherit;
  /* A focused field stays clear of the top bar, and its label and error stay in view. */
  scroll-margin-block: 96px;
}

.input::placeholder {
  color: var(--text-subtle);
}

.input:focus-visible {
  outline-offset: -1px;
}

.input[aria-invalid="true"] {
  border-color: var(--error-solid);
  outline-color: var(--error-solid);
}

.input[readonly] {
  border-color: var(--border);
  background: var(--inset);
}

textarea.input {
  padding: 10px 12px;
  font:
    0.75rem/1.5 ui-monospace,
    Menlo,
    Consolas,
    monospace;
  resize: vertical;
}

.input[type="file"] {
  padding: 0;
  color: var(--text-secondary);
}

.input::file-selector-button {
  height: calc(var(--control-height) - 2px);
  margin-right: 10px;
  padding: 0 12px;
  border: 0;
  border-right: 1px solid var(--field-border);
  background: var(--inset);
  color: var(--text);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

.select,
.search {
  position: relative;
  display: flex;
  align-items: center;
  color: var(--text-subtle);
}

.select select {
  padding-right: 32px;
  appearance: none;
  text-overflow: ellipsis;
  cursor: pointer;
}

.select svg {
  position: absolute;
  right: 10px;
  pointer-events: none;
}

.search input {
  padding-left: 34px;
}

.search svg {
  position: absolute;
  left: 11px;
  pointer-events: none;
}

.filters,
.filter-options {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.filters .search {
  width: 260px;
}

.filters .select {
  max-width: 210px;
}

.date-range {
  display: flex;
  gap: 12px;
}

.date-filter {
  display: flex;
  align-items: center;
  gap: 8px;
  color: var(--text-secondary);
}

.switch {
  display: inline-flex;
  align-items: center;
  gap: 10px;
  min-height: var(--control-height);
  padding: 0;
  border: 0;
  border-radius: var(--control-radius);
  background: none;
  color: var(--text-secondary);
  font: inherit;
  font-weight: 500;
  cursor: pointer;
}

.switch-track {
  width: 44px;
  height: 26px;
  padding: 3px;
  border-radius: 13px;
  background: var(--control-off);
}

.switch-track::before {
  content: "";
  display: block;
  width: 20px;
  height: 20px;
  border-radius: 50%;
  background: var(--on-solid);
}

.switch[aria-checked="true"] .switch-track {
  padding-left: 21px;
  background: var(--brand);
}

/* Unlike the hint of a field, it stays beside an error. */
.certificate-hint {
  margin-top: -11px;
}

.certificate-fields {
  gap: 10px;
}

form:has(option[value="system"]:checked) .certificate-fields {
  display: none;
}
