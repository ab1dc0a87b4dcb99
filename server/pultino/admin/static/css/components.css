.tone-neutral {
  --tone: var(--text-secondary);
  --tone-tint: var(--muted);
}

.tone-info {
  --tone: var(--primary-strong);
  --tone-tint: var(--primary-tint);
}

.tone-pending {
  --tone: var(--pending);
  --tone-tint: var(--pending-tint);
}

.tone-error {
  --tone: var(--error);
  --tone-tint: var(--error-tint);
}

.tone-success {
  --tone: var(--success);
  --tone-tint: var(--success-tint);
}

.tone-primary {
  --tone: var(--on-solid);
  --tone-tint: var(--brand);
}

.card {
  overflow: clip;
  border: 1px solid var(--border);
  border-radius: var(--card-radius);
  background: var(--surface);
}

.card.accented {
  border-top: 3px solid var(--primary);
}

.card-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  padding: 14px 16px;
  border-bottom: 1px solid var(--border);
}

.card-header > .grow {
  flex-basis: 220px;
}

.card-header > .grow:has(> h2:only-child) {
  flex-basis: auto;
}

.card-body {
  padding: 16px;
}

.card-footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: flex-end;
  gap: 12px;
  padding: 12px 16px;
  border-top: 1px solid var(--border);
  background: var(--inset);
}

.list-row {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 48px;
  padding: 12px 16px;
}

.list-row + .list-row {
  border-top: 1px solid var(--border);
}

.list-row.done {
  padding-block: 6px;
}

.list-row.done strong {
  color: var(--text-secondary);
  font-weight: 500;
}

.divided > :last-child {
  border-bottom: 1px solid var(--border);
}

.icon-square {
  display: grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 10px;
  background: var(--tone-tint);
  color: var(--tone);
  font-weight: 700;
}

.icon-square.large {
  width: 44px;
  height: 44px;
  border-radius: 12px;
}

.badge {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  padding: 2px 8px;
  border-radius: 8px;
  background: var(--tone-tint);
  color: var(--tone);
  font-size: 0.75rem;
  font-weight: 600;
  white-space: nowrap;
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 6px;
}

.chip {
  padding: 2px 8px;
  border: 1px solid var(--border);
  border-radius: 8px;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  overflow-wrap: anywhere;
}

.chip strong {
  white-space: nowrap;
}

.banner {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 12px 16px;
  border-radius: var(--card-radius);
  background: var(--tone-tint);
  color: var(--tone);
  font-weight: 500;
}

#results > .banner {
  border-radius: 0;
}

.banner a {
  /* A touch target of 44 px that leaves the banner's height unchanged. */
  margin-block: -12px;
  padding-block: 12px;
  color: inherit;
  text-decoration: underline;
  white-space: nowrap;
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 4px;
  padding: 40px 24px;
  text-align: center;
}

.empty-state strong {
  margin-top: 8px;
  font-size: 0.9375rem;
}

.empty-state p {
  max-width: 440px;
  text-wrap: balance;
}

.empty-state .button {
  margin-top: 12px;
}

progress {
  width: 100%;
  height: 6px;
  overflow: hidden;
  border: 0;
  border-radius: 3px;
  appearance: none;
  background: var(--muted);
  color: var(--primary);
}

progress.inactive {
  color: var(--sidebar-subtle);
}

progress::-webkit-progress-bar {
  background: var(--muted);
}

progress::-webkit-progress-value {
  border-radius: 3px;
  background: currentcolor;
}

progress::-moz-progress-bar {
  border-radius: 3px;
  background: currentcolor;
}

.statistics {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 16px;
}

@media (min-width: 1200px) {
  .statistics {
    grid-template-columns: repeat(4, minmax(0, 1fr));
  }
}

.statistic {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 16px;
}

a.statistic:hover {
  border-color: var(--primary);
  text-decoration: none;
}

.statistic strong {
  display: block;
  font-size: 1.25rem;
  font-weight: 700;
  letter-spacing: -0.02em;
  line-height: 1.25;
}

.properties > div {
  display: flex;
  justify-content: space-between;
  gap: 16px;
  padding: 11px 16px;
}

.properties > div + div {
  border-top: 1px solid var(--border);
}

.properties dt {
  flex: none;
  max-width: 80%;
  color: var(--text-secondary);
}

.properties dd {
  font-weight: 500;
  text-align: right;
  overflow-wrap: anywhere;
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 32px;
  height: 32px;
  border-radius: 50%;
  background: var(--primary-tint);
  color: var(--primary-strong);
  font-size: 0.75rem;
  font-weight: 600;
  object-fit: cover;
}

.avatar.large {
  width: 96px;
  height: 120px;
  border-radius: var(--card-radius);
  font-size: 1.75rem;
}

.term-card progress {
  display: block;
  margin: 14px 0 8px;
}
