.table-scroller {
  position: relative;
  overflow-x: auto;
  outline-offset: -2px;
}

/* Without a scroll container of its own, the header sticks to the top of the page. */
@media (min-width: 1280px) {
  .table-scroller {
    overflow-x: visible;
  }
}

table {
  width: 100%;
  border-spacing: 0;
}

th,
td {
  height: 48px;
  padding: 5px 12px;
  text-align: left;
}

tr > :first-child {
  padding-left: 16px;
}

tr > :last-child {
  padding-right: 16px;
}

td {
  color: var(--text-secondary);
}

tbody th {
  font-weight: 600;
}

tbody th a {
  color: var(--text);
}

tbody tr + tr > * {
  border-top: 1px solid var(--border);
}

tbody tr:hover > * {
  background: var(--inset);
}

thead th {
  position: sticky;
  top: 0;
  z-index: 2;
  height: 38px;
  border-bottom: 1px solid var(--border);
  background: var(--inset);
  color: var(--text-subtle);
  font-size: 0.75rem;
  font-weight: 600;
  text-transform: uppercase;
}

td > .chips,
.multiline {
  padding-block: 8px;
}

.free-text {
  min-width: 120px;
  max-width: 380px;
  overflow-wrap: anywhere;
}

td :is(.chips, .row-actions) > .badge {
  white-space: normal;
}

.numeric {
  text-align: right;
  font-variant-numeric: tabular-nums;
}

.row-actions {
  display: flex;
  align-items: center;
  justify-content: flex-end;
  gap: 8px;
}

.progress-cell {
  display: flex;
  align-items: center;
  gap: 12px;
  font-size: 0.8125rem;
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.progress-cell progress {
  width: clamp(56px, 8.5vw, 120px);
}

.pagination {
  display: flex;
  align-items: center;
  min-height: 42px;
  padding: 0 6px 0 16px;
  border-top: 1px solid var(--border);
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

/* phone.css lays out the lists below this width. */
@media (min-width: 720px) {
  .list-table tbody th:not(.free-text) {
    min-width: 160px;
  }

  /* The tables of a student's terms have the same columns. */
  .course-results tbody th {
    width: 20%;
  }

  .course-results .numeric {
    width: 10%;
  }

  .column-editor td {
    padding: 8px 6px;
    vertical-align: top;
  }

  .column-editor .position-cell {
    width: 88px;
    min-width: 76px;
  }

  .column-editor .weight-cell {
    width: 128px;
    min-width: 96px;
  }

  .column-editor .title-cell {
    min-width: 150px;
  }

  .column-editor .state-cell {
    width: 180px;
    min-width: 150px;
  }

  .column-editor th {
    padding-inline: 6px;
  }

  .column-editor tr > :first-child {
    padding-left: 16px;
  }

  .column-editor tr > :last-child {
    padding-right: 16px;
  }
}

.matrix .table-scroller {
  max-height: max(320px, 100vh - 272px);
  overflow: auto;
  scroll-padding: 130px 0 0 220px;
}

@media (max-width: 1279px) {
  .matrix .table-scroller {
    max-height: max(400px, 100vh - 380px);
  }
}

.matrix tr > * {
  min-width: 48px;
  padding: 0;
  text-align: center;
}

.matrix tr > :first-child {
  position: sticky;
  left: 0;
  z-index: 1;
  width: 220px;
  min-width: 220px;
  padding: 4px 16px;
  border-right: 1px solid var(--border);
  text-align: left;
}

/* A last, empty cell takes the spare width, so that a few teachers stay beside their courses. */
.matrix tr::after {
  content: "";
  display: table-cell;
  width: 100%;
}

.matrix thead tr::after {
  position: sticky;
  top: 0;
  border-bottom: 1px solid var(--border);
  background: var(--inset);
}

.matrix tbody tr + tr::after {
  border-top: 1px solid var(--border);
}

.matrix tbody tr:hover::after {
  background: var(--inset);
}

.matrix tbody tr:not(:hover) > th {
  background: var(--surface);
}

.matrix thead tr > :first-child {
  z-index: 3;
}

.matrix thead tr > th {
  padding-block: 10px;
  vertical-align: bottom;
}

.matrix-teacher {
  display: inline-block;
  max-height: 84px;
  overflow: hidden;
  rotate: 180deg;
  color: var(--text-secondary);
  font-weight: 400;
  text-overflow: ellipsis;
  text-transform: none;
  vertical-align: bottom;
  white-space: nowrap;
  writing-mode: vertical-rl;
}

.matrix-code {
  display: block;
  margin-top: 6px;
}

.matrix button {
  display: inline-grid;
  place-items: center;
  width: 44px;
  height: 44px;
  padding: 0;
  border: 0;
  border-radius: var(--control-radius);
  outline-offset: -2px;
  background: none;
  vertical-align: middle;
  cursor: pointer;
}

.access-mark {
  display: inline-grid;
  place-items: center;
  width: 24px;
  height: 24px;
  border-radius: 7px;
  background: var(--tone-tint);
  color: var(--tone);
}

.access-mark.unassigned {
  border: 1px solid var(--field-border);
}

.matrix button:is(:hover, :focus-visible) .unassigned {
  border-color: var(--primary);
  background: var(--primary-tint);
}

.legend {
  gap: 8px 20px;
}

.legend li {
  display: flex;
  align-items: center;
  gap: 8px;
}

.person-link {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: var(--control-height);
}
