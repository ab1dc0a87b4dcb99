@media screen and (max-width: 719px) {
  h1 {
    font-size: 1.375rem;
  }

  .content {
    padding: 16px 16px 72px;
  }

  .back-link {
    margin-top: -10px;
  }

  .page-header .icon-square,
  .statistic .icon-square {
    display: none;
  }

  .page-header .grow {
    flex-basis: 100%;
    padding: 0;
  }

  .page-header p {
    margin-top: 4px;
  }

  .page-actions {
    flex: 1;
  }

  .page-actions:not(:has(.button)) {
    display: none;
  }

  .page-actions > :is(form, .button),
  .card-footer > .button {
    display: flex;
    flex: 1;
  }

  .page-actions form .button {
    flex: 1;
  }

  .live-indicator {
    order: 1;
  }

  .banner {
    flex-wrap: wrap;
  }

  .banner .grow {
    flex-basis: 75%;
  }

  .banner a {
    margin-left: 28px;
  }

  .statistics {
    gap: 12px;
  }

  .statistic {
    align-items: start;
    padding: 12px;
  }

  .statistic strong {
    font-size: 1.0625rem;
  }

  .statistic time {
    white-space: normal;
  }

  /* Safari on an iPhone zooms in on a field with smaller text. */
  .input,
  textarea.input {
    font-size: 1rem;
  }

  .filters,
  .filter-options {
    flex: 1 1 100%;
    min-width: 0;
  }

  .filters .search {
    width: 100%;
  }

  .filters .select {
    flex: auto;
    max-width: 100%;
  }

  /* Several selects share one row, which scrolls to the card's edges. */
  .filter-options:has(.select + .select) {
    flex-wrap: nowrap;
    margin: -4px -16px;
    padding: 4px 16px;
    overflow-x: auto;
    scroll-padding-inline: 16px;

    .select {
      flex: 1 0 auto;
      max-width: 75%;
    }

    select {
      field-sizing: content;
    }

    /* A filter that the page's address sets comes first, where it is visible. */
    .select:has([selected]:not([value=""])) {
      order: -1;
    }
  }

  .date-range {
    flex: 1 1 100%;
    gap: 8px;
    min-width: 0;
  }

  .date-filter {
    flex: 1;
    min-width: 0;
    flex-direction: column;
    align-items: stretch;
    gap: 2px;
  }

  .date-filter .input {
    padding-inline: 8px 4px;
  }

  .switch .nowrap {
    display: none;
  }

  .pairing-slip {
    flex-direction: column;
    gap: 8px;
    padding: 12px 16px 16px;
    text-align: center;
  }

  .matrix tr > :first-child {
    width: 136px;
    min-width: 136px;
    padding-inline: 12px 8px;
    overflow-wrap: anywhere;
  }

  .matrix .table-scroller {
    scroll-padding-left: 136px;
  }

  /* Each row of a list becomes a block, in which a cell's data-label replaces the column heading. */
  .list-table,
  .list-table tbody {
    display: block;
  }

  .list-table thead {
    position: absolute;
    width: 1px;
    height: 1px;
    overflow: hidden;
    clip-path: inset(50%);
  }

  .list-table tbody tr {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 6px 16px;
    padding: 12px 16px;
  }

  .list-table tbody tr + tr {
    border-top: 1px solid var(--border);
  }

  .list-table tbody tr > :is(th, td) {
    flex: 1 1 100%;
    min-width: 0;
    max-width: none;
    height: auto;
    padding: 0;
    border: 0;
    background: none;
    text-align: left;
    overflow-wrap: anywhere;
  }

  .list-table tbody tr > td[data-label] {
    flex: 0 1 auto;
    align-self: start;
  }

  .list-table tbody tr > td:has(> .chips) {
    flex-basis: 100%;
  }

  .list-table td[data-label]::before {
    content: attr(data-label) / "";
    display: block;
    margin-bottom: 2px;
    color: var(--text-subtle);
    font-size: 0.75rem;
    white-space: nowrap;
  }

  .list-table td > .chips {
    padding: 0;
  }

  .list-table tbody tr > td:has(> .row-actions) {
    flex-basis: auto;
    margin-top: 6px;
  }

  .list-table td:has(> .row-actions):not(:has(.row-actions > *)) {
    display: none;
  }

  .list-table .row-actions > :last-child:is(.quiet, :has(.quiet)) {
    margin: -6px -10px -6px 0;
  }

  /* A row's only action is rendered beside its title. ::before ends that line. */
  .list-table tbody tr:has(.row-actions > :only-child .quiet, .row-actions > .quiet:only-child) {
    > th {
      flex-basis: 0;
      order: -2;
    }

    > td:last-child {
      flex: none;
      order: -2;
      margin-block: -6px;
    }

    &::before {
      content: "";
      flex-basis: 100%;
      order: -1;
    }
  }

  .list-table .switch {
    display: flex;
    margin-block: -11px;
  }

  /* A student takes one line. Of the photo's status, only a badge remains. */
  .student-list .list-table tbody tr {
    padding-block: 4px;

    > th {
      flex-basis: 60%;
    }

    > td {
      flex: none;
    }

    > td:last-child:not(:has(.badge)) {
      display: none;
    }
  }

  .column-editor tbody tr {
    column-gap: 8px;
  }

  .column-editor .title-cell {
    order: -1;
  }

  .column-editor tbody tr > td[data-label] {
    flex: 1 1 0;
  }

  .column-editor tbody tr > td.state-cell {
    flex-grow: 2.4;
  }

  /* The message continues below the status. */
  .column-editor .weight-cell .field-error {
    width: 340%;
  }
}
