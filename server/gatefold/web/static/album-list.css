/* The list page: heading, and the albums as a grid or as rows. */

.list-heading {
    margin-block: clamp(0.25rem, 2vw, 1.5rem) clamp(0.875rem, 2vw, 1.5rem);
}

.list-heading p {
    margin-top: 0.25rem;
    font-size: clamp(0.8125rem, 2vw, 0.9375rem);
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
}

@media (min-width: 76rem) {
    .albums-grid {
        --column-count: 6;
    }
}

.print-caption {
    display: none;
}
