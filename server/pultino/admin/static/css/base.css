@font-face {
  font-family: Inter;
  src: url("../inter.ttf");
  font-weight: 100 900;
  font-display: swap;
}

:root {
  --brand: #2563eb;
  --brand-strong: #1d4ed8;
  --on-solid: #ffffff;
  --primary: #2563eb;
  --primary-strong: #1d4ed8;
  --primary-tint: #eff6ff;
  --page: #f8fafc;
  --surface: #ffffff;
  --inset: #f8fafc;
  --muted: #f1f5f9;
  --border: #e2e8f0;
  --button-border: #cbd5e1;
  --field-border: #8492a6;
  --control-off: #7c8ba1;
  --text: #0f172a;
  --text-secondary: #475569;
  --text-subtle: #64748b;
  --pending: #92400e;
  --pending-tint: #fef3c7;
  --error: #991b1b;
  --error-solid: #dc2626;
  --error-solid-strong: #991b1b;
  --error-tint: #fee2e2;
  --success: #166534;
  --success-tint: #dcfce7;
  --sidebar: #111827;
  --sidebar-hover: #1f2937;
  --sidebar-text: #cbd5e1;
  --sidebar-subtle: #94a3b8;
  --snackbar: #111827;
  --card-radius: 12px;
  --control-radius: 8px;
  --control-height: 38px;
}

@media (pointer: coarse) {
  :root {
    --control-height: 44px;
  }
}

*,
::before,
::after {
  box-sizing: border-box;
}

[hidden] {
  display: none !important;
}

body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    0.875rem/1.45 Inter,
    system-ui,
    sans-serif;
  font-optical-sizing: none;
  overflow-wrap: break-word;
}

h1,
h2,
p,
ul,
ol,
dl,
dd {
  margin: 0;
  padding: 0;
}

h1 {
  font-size: 1.5rem;
  line-height: 1.2;
  letter-spacing: -0.02em;
  text-wrap: balance;
}

h2 {
  font-size: 1.0625rem;
  letter-spacing: -0.01em;
}

ul,
ol {
  list-style: none;
}

strong {
  color: var(--text);
  font-weight: 600;
}

svg {
  flex: none;
}

code {
  font:
    0.75rem ui-monospace,
    Menlo,
    Consolas,
    monospace;
  overflow-wrap: anywhere;
}

a {
  color: var(--primary);
  font-weight: 600;
  text-decoration: none;
}

a:hover {
  text-decoration: underline;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.secondary {
  color: var(--text-secondary);
}

.metadata {
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 400;
}

.nowrap,
time {
  white-space: nowrap;
}

/* Unlike .nowrap, it still wraps if it is longer than a line. */
.phrase {
  display: inline-block;
}

.visually-hidden,
.skip-link:not(:focus) {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  align-content: start;
}

.contents {
  display: contents;
}

.cluster {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}

.grow {
  flex: 1;
  min-width: 0;
}

.narrow,
.content:has(> .narrow) > :is(.banner, .sticky-banner) {
  max-width: 800px;
}

.card-grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 360px), 1fr));
  gap: 16px;
  align-items: start;
}

.split {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  align-items: start;
}

@media (min-width: 1200px) {
  .split {
    grid-template-columns: minmax(0, 1fr) 340px;
  }
}
