/* Page links. A phone shows only the first, current and last page. */

.pagination,
.page-numbers {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    justify-content: center;
    gap: 0.25rem;
}

.pagination {
    margin-top: 2rem;
    font-variant-numeric: tabular-nums;
    container-type: inline-size;
}

.pagination .chip {
    padding-inline: 0.5rem;
}

@container (width < 32rem) {
    .page-numbers-wide {
        display: none;
    }
}

@container (width >= 32rem) {
    .page-numbers-narrow {
        display: none;
    }
}
