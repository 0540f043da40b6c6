/* The album page: cover and disc on the blurred cover, then details and tracks. */

body {
    isolation: isolate;
    background: none;
}

.backdrop {
    position: absolute;
    z-index: -1;
    inset: 0 0 auto;
    height: 26rem;
    overflow: hidden;
    mask-image: linear-gradient(#000 20%, rgb(0 0 0 / 30%) 70%, transparent);
    opacity: 0.55;
}

.backdrop .cover {
    inset: min(-5rem, -10vw);
    filter: blur(max(3.5rem, 7vw)) saturate(1.5);
}

main {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    align-content: start;
    gap: 1.25rem 2rem;
}

.site-header,
.site-footer,
main {
    max-width: 68rem;
}

.hero {
    display: grid;
    grid-column: 1 / -1;
    grid-template-columns: minmax(0, 1fr);
    justify-items: center;
    gap: 1.25rem;
    text-align: center;
}

.hero-artwork {
    width: min(86%, 22rem);
}

.hero .sleeve {
    width: 72.5%;
}

.hero .cover {
    box-shadow: 0 1rem 2.5rem var(--shadow);
}

.hero .disc {
    animation: slide-disc 900ms 100ms cubic-bezier(0.2, 0.8, 0.2, 1) backwards;
}

@keyframes slide-disc {
    from {
        translate: 0;
        rotate: -120deg;
    }
}

.hero-text {
    position: relative;
}

.hero h1 {
    font-size: clamp(1.75rem, 4.6vw, 3.5rem);
    text-wrap: balance;
}

.hero h1.long-title {
    font-size: clamp(1.25rem, 2.6vw, 1.875rem);
    line-height: 1.25;
}

.hero-artist {
    display: inline-block;
    min-width: 2.75rem;
    padding-block: 0.5625rem;
    color: var(--accent);
    font-size: clamp(1.125rem, 2.2vw, 1.5rem);
    font-weight: 700;
}

.long-title + .hero-artist {
    font-size: clamp(1rem, 1.8vw, 1.25rem);
}

.hero-artist:hover {
    text-decoration: underline;
}

.hero-summary {
    font-size: clamp(0.8125rem, 1.6vw, 0.9375rem);
}

.column {
    display: contents;
}

.release-details {
    order: 1;
}

.section-heading {
    display: flex;
    justify-content: space-between;
    gap: 1rem;
    padding: 0 0.375rem 0.5rem;
    color: var(--text-muted);
    font-size: 0.8125rem;
    font-weight: 600;
}

.section-heading h2 {
    flex: none;
    font: inherit;
    letter-spacing: 0;
}

.rows {
    padding-block: 0.125rem;
}

.rows > * {
    display: flex;
    align-items: baseline;
    gap: 0.75rem;
    padding-block: 0.75rem;
}

.rows > * + * {
    border-top: 1px solid var(--border);
}

.rows dt,
.track-number,
.track-artist,
.track-length {
    flex: none;
    color: var(--text-muted);
    font-size: 0.8125rem;
    font-variant-numeric: tabular-nums;
}

.rows dd {
    flex: 1;
    text-align: right;
}

.rows .notes {
    display: block;
}

.notes dd {
    margin-top: 0.25rem;
    text-align: start;
    white-space: pre-wrap;
}

.track-number {
    min-width: 1.5rem;
    max-width: 4rem;
}

.track-title {
    flex: 1;
}

.track-artist {
    display: block;
}

.rating {
    display: inline-flex;
    color: var(--accent);
    vertical-align: middle;
}

.rating .filled {
    fill: currentcolor;
}

@media (min-width: 48rem) {
    .backdrop {
        height: 29rem;
        opacity: 0.42;
    }

    main {
        grid-template-columns: minmax(0, 2fr) minmax(0, 3fr);
        column-gap: 2.5rem;
    }

    .hero {
        grid-template-columns: subgrid;
        place-items: center start;
        column-gap: normal;
        margin-block: 1.5rem;
        text-align: left;
    }

    .hero-artwork {
        width: 100%;
    }

    .column {
        display: flex;
        flex-direction: column;
        gap: 1.25rem;
    }
}
