.sidebar {
  position: fixed;
  inset: 0 auto 0 0;
  width: 240px;
  height: 100%;
  padding: 14px 10px 10px;
  flex-direction: column;
  overflow-y: auto;
  border: 0;
  border-right: 1px solid var(--sidebar-hover);
  background: var(--sidebar);
  color: var(--sidebar-text);
}

.sidebar:popover-open {
  display: flex;
}

.sidebar::backdrop {
  background: rgb(15 23 42 / 50%);
}

.sidebar :focus-visible,
.top-bar :focus-visible {
  outline-color: var(--on-solid);
  outline-offset: -2px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 0 8px;
  color: var(--sidebar-subtle);
  font-size: 0.75rem;
  line-height: 1.3;
}

.brand strong {
  display: block;
  color: var(--on-solid);
  font-size: 0.9375rem;
  font-weight: 700;
}

.top-bar .brand {
  min-width: 0;
  white-space: nowrap;
}

.top-bar .brand span {
  overflow: hidden;
  text-overflow: ellipsis;
}

.mark {
  border-radius: 26%;
}

.sidebar nav {
  flex: 1;
  min-height: 160px;
  margin-bottom: 6px;
  overflow-y: auto;
  border-bottom: 1px solid var(--sidebar-hover);
  scrollbar-color: var(--text-secondary) transparent;
  scrollbar-width: thin;
}

.navigation-heading {
  padding: 16px 10px 5px;
  color: var(--sidebar-subtle);
  font-size: 0.6875rem;
  font-weight: 600;
  letter-spacing: 0.03em;
  text-transform: uppercase;
}

.navigation-item {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: var(--control-height);
  padding: 0 10px;
  border: 0;
  border-radius: var(--control-radius);
  background: none;
  color: var(--sidebar-text);
  font: inherit;
  font-weight: 500;
  cursor: pointer;
}

.navigation-item:hover {
  background: var(--sidebar-hover);
  color: var(--on-solid);
  text-decoration: none;
}

.navigation-item[aria-current] {
  background: var(--brand);
  color: var(--on-solid);
}

button.navigation-item {
  justify-content: center;
  min-width: var(--control-height);
}

.sidebar-account {
  display: flex;
  align-items: center;
}

.sidebar-account span {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.top-bar {
  position: sticky;
  top: 0;
  z-index: 5;
  display: flex;
  align-items: center;
  height: 56px;
  padding: 0 12px;
  border-bottom: 1px solid var(--sidebar-hover);
  background: var(--sidebar);
}

.skip-link:focus {
  position: fixed;
  top: 8px;
  left: 8px;
  z-index: 10;
  padding: 10px 16px;
  border-radius: var(--control-radius);
  background: var(--surface);
}

.content {
  max-width: 1440px;
  padding: 24px 20px 72px;
  outline: 0;
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
}

.page-header .grow {
  flex-basis: 360px;
  padding-right: 12px;
}

.page-actions:not(:has(*)) {
  display: none;
}

.back-link {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  justify-self: start;
  min-height: var(--control-height);
  margin: -14px 0 -10px -4px;
}

.live-indicator {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  visibility: hidden;
  color: var(--success);
  font-size: 0.8125rem;
  font-weight: 600;
}

.is-live .live-indicator {
  visibility: visible;
}

.standalone {
  display: grid;
  grid-template-columns: minmax(0, 400px);
  place-content: center;
  gap: 20px;
  min-height: 100vh;
  padding: 24px 16px;
}

.standalone > header,
.standalone > footer {
  display: grid;
  justify-items: center;
  gap: 6px;
  text-align: center;
  text-wrap: balance;
}

.standalone h1 {
  margin-top: 8px;
}

.standalone .card-body {
  padding: 24px;
}

.snackbar {
  position: fixed;
  bottom: 20px;
  left: 50%;
  z-index: 6;
  display: flex;
  align-items: center;
  gap: 10px;
  width: max-content;
  max-width: min(640px, 100vw - 32px);
  padding: 12px 16px;
  translate: -50%;
  border-radius: var(--card-radius);
  background: var(--snackbar);
  box-shadow: 0 8px 24px rgb(15 23 42 / 25%);
  color: var(--on-solid);
  font-weight: 500;
  pointer-events: none;
  animation: hide 0s 8s forwards;
}

.snackbar.refusal {
  background: var(--error-solid-strong);
}

.sticky-banner {
  position: sticky;
  top: 64px;
  z-index: 4;
}

@keyframes hide {
  to {
    visibility: hidden;
  }
}

@media screen and (min-width: 1024px) {
  .sidebar {
    display: flex;
  }

  .top-bar {
    display: none;
  }

  .content {
    margin-left: 240px;
    padding: 28px 32px 72px;
  }

  .sticky-banner {
    top: 12px;
  }

  .snackbar {
    left: calc(50% + 120px);
  }
}

/* The whole menu fits on a tablet in landscape and on a small laptop. */
@media (max-height: 860px) {
  .navigation-heading {
    padding-block: 11px 3px;
  }
}

@media (max-height: 780px) and (pointer: fine) {
  .sidebar {
    --control-height: 32px;
  }
}

@media print {
  body {
    background: none;
  }

  .top-bar,
  .page-header,
  .back-link,
  .skip-link,
  .banner {
    display: none !important;
  }

  .content {
    display: block;
    padding: 0;
  }
}
