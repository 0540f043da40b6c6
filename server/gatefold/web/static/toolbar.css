/* The list page's tabs, search field, format filter and sort menu. */

.toolbar {
    display: grid;
    grid-template-columns: minmax(0, 1fr) auto;
    gap: 0.625rem 0.5rem;
    margin-bottom: clamp(1rem, 2.5vw, 2rem);
}

.toolbar :is(.segments, .filters) {
    grid-column: 1 / -1;
}

.toolbar > .icon-button {
    width: 3.25rem;
}

.search {
    display: flex;
    align-items: center;
    min-height: 3.25rem;
    padding-inline: 0.25rem;
    border: 1px solid var(--border);
    border-radius: 999px;
    background: var(--surface);
}

.search:has(input:focus) {
    outline: 2px solid var(--accent);
    outline-offset: -1px;
}

.search input {
    flex: 1;
    align-self: stretch;
    min-width: 0;
    font-size: 1rem;
    outline: none;
    text-overflow: ellipsis;
}

.search input::-webkit-search-cancel-button {
    display: none;
}

.search .icon-button {
    border: 0;
    color: var(--text-muted);
}

.filters {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 0.375rem;
}

.sort-menu {
    position: relative;
    margin-left: auto;
}

.sort-menu summary::-webkit-details-marker {
    display: none;
}

/* Extends the summary over the page, so that a click outside closes the menu without a script. */
.sort-menu[open] summary::before {
    content: '';
    position: fixed;
    z-index: 2;
    inset: 0;
    cursor: default;
}

.sort-menu[open] summary:active {
    scale: none;
}

.sort-menu ul {
    position: absolute;
    z-index: 3;
    top: calc(100% + 0.5rem);
    right: 0;
    width: 14rem;
    padding: 0.5rem;
    box-shadow: 0 1rem 2.5rem var(--shadow);
}

.sort-menu a {
    display: flex;
    align-items: center;
    justify-content: space-between;
    min-height: 2.75rem;
    padding-inline: 0.75rem;
    border-radius: 1rem;
    font-weight: 600;
}

.sort-menu a:is(:hover, :active) {
    background: var(--tint);
}

.sort-menu a .icon {
    color: var(--accent);
}

@media (min-width: 64rem) {
    .toolbar {
        grid-template-columns: 16rem minmax(0, 1fr) auto auto;
    }

    .toolbar :is(.segments, .filters) {
        grid-column: auto;
    }

    .filters,
    .sort-menu {
        margin-left: 1rem;
    }
}
