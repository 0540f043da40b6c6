/* The list page: heading, toolbar, and the albums as a grid or as rows. */

.list-heading {
    margin-block: clamp(0.25rem, 2vw, 1.5rem) clamp(0.875rem, 2vw, 1.5rem);
}

.list-heading p {
    margin-top: 0.25rem;
    font-size: clamp(0.8125rem, 2vw, 0.9375rem);
}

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

.match-count {
    margin-bottom: 1rem;
    color: var(--text-muted);
}

.album {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    border-radius: 0.875rem;
    color: var(--text-muted);
    font-size: 0.8125rem;
    line-height: 1.35;
    outline-offset: 4px;
}

.album:active {
    opacity: 0.75;
}

.album > :not(.sleeve) {
    display: -webkit-box;
    overflow: hidden;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 1;
}

.album-title {
    color: var(--text);
    font-size: 0.9375rem;
    font-weight: 700;
}

.album:hover .album-title {
    color: var(--accent);
}

.album:hover .disc {
    rotate: 40deg;
}

.album > .album-pressing {
    display: none;
}

.albums-grid {
    --disc-offset: 16%;
    display: grid;
    grid-template-columns: repeat(var(--column-count, 2), minmax(0, 1fr));
    gap: clamp(1.25rem, 2.5vw, 2rem) clamp(0.75rem, 1.6vw, 1.25rem);
}

.albums-grid .sleeve {
    width: 90%;
    margin-bottom: 0.625rem;
}

.albums-grid .cover {
    box-shadow: 0 0.25rem 0.875rem -0.125rem var(--shadow);
}

.albums-grid .album:hover {
    --disc-offset: 24%;
}

.albums-grid .album-title {
    -webkit-line-clamp: 2;
}

.albums-grid .album-release {
    font-size: 0.75rem;
}

.albums-rows {
    --cover-radius: 0.625rem;
    --disc-offset: 33%;
}

.albums-rows .album {
    grid-template: 'sleeve title release' 1fr 'sleeve artist release' 1fr / 4.5rem minmax(0, 1fr) auto;
    column-gap: 0.625rem;
    min-height: 4.5rem;
}

.albums-rows .sleeve {
    grid-area: sleeve;
    align-self: center;
    width: 3.5rem;
}

.albums-rows .album-title {
    grid-area: title;
    align-self: end;
}

.albums-rows .album-artist {
    grid-area: artist;
    align-self: start;
}

.albums-rows .album-release {
    grid-area: release;
    align-self: center;
    font-size: 0.75rem;
    text-align: right;
}

@media (min-width: 34rem) {
    .albums-grid {
        --column-count: 3;
    }
}

@media (min-width: 48rem) {
    .albums-grid {
        --column-count: 4;
    }

    .albums-rows li + li {
        border-top: 1px solid var(--border);
    }

    .albums-rows .album {
        grid-template-areas: 'sleeve title pressing release' 'sleeve artist pressing release';
        grid-template-columns: 4.5rem minmax(0, 1fr) minmax(0, 1fr) 6rem;
        column-gap: 1.25rem;
    }

    .albums-rows .album-pressing {
        display: -webkit-box;
        grid-area: pressing;
        align-self: center;
    }
}

@media (min-width: 64rem) {
    .albums-grid {
        --column-count: 5;
    }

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

@media (min-width: 76rem) {
    .albums-grid {
        --column-count: 6;
    }
}

.print-caption {
    display: none;
}
