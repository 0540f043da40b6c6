/* Black text on white, without covers or controls. The printable list also uses it on screen. */

:root {
    color-scheme: light;
    --background: #ffffff;
    --gradient-top: #ffffff;
    --surface: #ffffff;
    --border: #d4d4d4;
    --text: #000000;
    --text-muted: #404040;
    --accent: #000000;
    --on-accent: #ffffff;
}

.toolbar,
.backdrop,
.hero-artwork,
.sleeve {
    display: none;
}

h1,
.hero h1 {
    font-size: 20pt;
}

.print-caption {
    display: block;
    padding-bottom: 4pt;
    border-bottom: 1.5pt solid var(--text);
    font-size: 11pt;
}

.albums,
.hero {
    display: block;
    text-align: left;
}

.albums > li:nth-child(n) {
    border: 0;
    border-bottom: 0.5pt solid var(--border);
    break-inside: avoid;
}

.albums .album {
    display: flex;
    gap: 8pt;
    min-height: 0;
    padding-block: 4pt;
}

.albums .album > :not(.sleeve) {
    display: block;
    flex: 1;
    align-self: start;
    font-size: 9pt;
}

.albums .album > .album-artist {
    order: -1;
    color: var(--text);
}

.albums .album > .album-release {
    flex: 0 0 56pt;
    text-align: right;
}

.rows > * {
    padding-block: 4pt;
    break-inside: avoid;
}

@media screen and (width < 34rem) {
    .albums .album > .album-pressing {
        display: none;
    }
}

@media print {
    @page {
        margin: 16mm;
    }

    :root {
        --margin: 0;
    }

    .site-header,
    .site-footer,
    .pagination {
        display: none;
    }
}
