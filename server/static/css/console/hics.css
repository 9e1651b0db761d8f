.hics-table {
  width: 100%;
  border-collapse: collapse;
  font-size: var(--font-size-secondary);
  table-layout: fixed;
}

.hics-table :is(th, td) {
  padding: 0.25em 0.45em;
  border: 1px solid var(--color-outline);
  text-align: left;
  vertical-align: top;
}

.hics-table thead th {
  background: var(--color-background);
}

.hics-table strong {
  display: block;
}

.hics-table tr {
  break-inside: avoid;
}

.hics-name {
  width: 15%;
}

.hics-sex {
  width: 9%;
}

.hics-dob {
  width: 12%;
}

.hics-disposition {
  width: 19%;
}

@media screen and (width < 64rem) {
  .page-header select {
    width: 10.25rem;
  }

  .hics-table {
    font-size: 0.75rem;
  }
}

@page {
  size: landscape;
  margin: 10mm 10mm 14mm;

  @bottom-left {
    content: "Tagtrail · Confidential patient information";
    font:
      8pt "Open Sans",
      sans-serif;
  }

  @bottom-right {
    content: "Page " counter(page) " of " counter(pages);
    font:
      8pt "Open Sans",
      sans-serif;
  }
}

@media print {
  :root {
    color-scheme: light;
    --color-background: #ffffff;
    --color-surface: #ffffff;
    --color-text: #000000;
    --color-text-muted: #000000;
    --color-outline: #000000;
  }

  body > :not(.page),
  .page > :not(.hics-sheet) {
    display: none;
  }

  .page,
  .hics-sheet {
    display: block;
    padding: 0;
    border: 0;
  }

  /* A scroll container cannot break across pages. */
  .hics-sheet .table-scroll {
    overflow: visible;
  }

  .hics-table {
    font-size: 8.5pt;
    line-height: 1.25;
  }
}
