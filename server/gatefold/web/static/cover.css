/* A cover, and the disc that shows from behind it. */

.sleeve {
    position: relative;
    isolation: isolate;
    display: block;
    aspect-ratio: 1;
}

.cover {
    position: absolute;
    inset: 0;
    overflow: hidden;
    border-radius: var(--cover-radius, 0.875rem);
    background: var(--surface);
}

.cover::after {
    content: '';
    position: absolute;
    inset: 0;
    border: 1px solid var(--tint);
    border-radius: inherit;
}

.cover > :is(img, .pattern) {
    position: absolute;
    inset: -1px;
    width: calc(100% + 2px);
    height: calc(100% + 2px);
    object-fit: cover;
    overflow: hidden;
}

/* Only an image that failed to load has this element. It pushes the browser's broken-image icon
   out of view, which leaves the pattern below. */
.cover > img::before {
    content: '';
    display: block;
    height: 100%;
}

.disc {
    position: absolute;
    z-index: -1;
    inset: 4%;
    border-radius: 50%;
    translate: var(--disc-offset, 45%);
    transition:
        translate 400ms cubic-bezier(0.2, 0.8, 0.2, 1),
        rotate 400ms cubic-bezier(0.2, 0.8, 0.2, 1);
}

.disc-vinyl {
    background:
        radial-gradient(closest-side, #0a0807 3%, #ffa53d 4% 32%, #111 33% 39%, transparent 40%),
        conic-gradient(
            transparent 25deg,
            rgb(255 255 255 / 26%) 55deg,
            transparent 85deg 205deg,
            rgb(255 255 255 / 20%) 235deg,
            transparent 265deg
        ),
        repeating-radial-gradient(#0d0d0d 0 1px, #2b2b2b 2.5px, #0d0d0d 3.5px);
    box-shadow: inset 0 0 0 1px rgb(255 255 255 / 18%);
}

.disc-cd {
    background:
        radial-gradient(
            closest-side,
            var(--background) 12%,
            #eef0f4 13% 26%,
            #a9aeb9 27% 29%,
            #dfe2e8 30% 35%,
            transparent 36% 96%,
            #eef0f4 97%
        ),
        conic-gradient(
            #cfd4de,
            #f8c4e6 30deg,
            #c3b8fa 52deg,
            #a9e2fb 75deg,
            #f6f8fc 95deg,
            #bff5d3 115deg,
            #fbf0b4 138deg,
            #b9bfcb 180deg,
            #f8c4e6 215deg,
            #a9e2fb 255deg,
            #bff5d3 295deg,
            #fbf0b4 325deg,
            #cfd4de
        );
    box-shadow: inset 0 0 0 1px rgb(0 0 0 / 16%);
}

.illustration {
    width: 8.25rem;
    margin: 1rem auto 1.25rem;
    translate: -19%;
}

.illustration .cover {
    display: grid;
    place-items: center;
    color: var(--accent);
    font-size: 2.25rem;
}

.cover-fan {
    display: flex;
    align-items: end;
    justify-content: center;
    margin-bottom: 1.5rem;
}

.cover-fan .sleeve {
    width: 32%;
    rotate: -12deg;
}

.cover-fan .sleeve:nth-child(2) {
    z-index: 1;
    width: 41%;
    margin-inline: -8%;
    rotate: none;
}

.cover-fan .sleeve:last-child {
    rotate: 12deg;
}

.cover-fan .cover {
    box-shadow: 0 0.75rem 2rem var(--shadow);
}
