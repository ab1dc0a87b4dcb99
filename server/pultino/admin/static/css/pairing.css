.pairing-sheet {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 500px), 1fr));
  gap: 16px;
}

.pairing-slip {
  display: flex;
  align-items: center;
  gap: 16px;
  padding: 12px 16px 12px 12px;
  break-inside: avoid;
}

.pairing-slip .stack {
  gap: 8px;
}

.pairing-slip svg {
  display: block;
  width: 168px;
  height: 168px;
  border-radius: var(--control-radius);
  /* Cameras expect dark modules on a light ground, in dark mode too. */
  background: #ffffff;
}

.pairing-code {
  font-size: 1.375rem;
  font-weight: 700;
  letter-spacing: 0.04em;
}

@media print {
  .pairing-slip {
    border: 1px dashed var(--control-off);
  }
}
