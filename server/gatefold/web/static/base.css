/* Design tokens, element defaults and the page frame. */

@font-face {
    font-family: 'Plus Jakarta Sans';
    font-weight: 200 800;
    font-display: swap;
    src: url('fonts/plus-jakarta-sans.ttf') format('truetype');
}

:root {
    color-scheme: dark light;
    --background: #0a0807;
    --gradient-top: #7a3410;
    --surface: #1a1614;
    --border: #2e2824;
    --text: #faf7f4;
    --text-muted: #a9a099;
    --accent: #ffa53d;
    --on-accent: #1a0e00;
    --success: #4ade80;
    --danger: #ff7a70;
    --shadow: rgb(0 0 0 / 55%);
    --tint: color-mix(in srgb, var(--text) 9%, transparent);
    --accent-tint: color-mix(in srgb, var(--accent) 12%, transparent);
    --margin: 1.25rem;
}

@media (prefers-color-scheme: light) {
    :root {
        --background: #fbf8f4;
        --gradient-top: #ffdfb8;
        --surface: #ffffff;
        --border: #e9e1d8;
        --text: #1c1612;
        --text-muted: #6b6159;
        --accent: #b4480a;
        --on-accent: #ffffff;
        --success: #15803d;
        --danger: #c0271c;
        --shadow: rgb(70 40 10 / 24%);
    }
}

@media (min-width: 48rem) {
    :root {
        --margin: 2.5rem;
    }
}

*,
::before,
::after {
    box-sizing: border-box;
    margin: 0;
}

html {
    background: var(--background);
    -webkit-text-size-adjust: 100%;
}

body {
    position: relative;
    display: flex;
    flex-direction: column;
    min-height: 100dvh;
    background: linear-gradient(var(--gradient-top), var(--background)) top / 100% 14rem no-repeat;
    color: var(--text);
    font:
        500 0.9375rem / 1.45 'Plus Jakarta Sans',
        system-ui,
        sans-serif;
    word-spacing: 0.05em;
    overflow-wrap: anywhere;
    text-rendering: geometricPrecision;
    -webkit-font-smoothing: antialiased;
    -webkit-tap-highlight-color: transparent;
}

h1 {
    font-size: clamp(1.75rem, 4.4vw, 2.75rem);
    font-weight: 800;
    line-height: 1.15;
    letter-spacing: -0.025em;
}

h2 {
    font-size: 1.375rem;
    font-weight: 700;
    line-height: 1.25;
    letter-spacing: -0.015em;
}

a {
    color: inherit;
    text-decoration: none;
}

ol,
ul {
    padding: 0;
    list-style: none;
}

button,
input,
textarea {
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    text-rendering: inherit;
}

::placeholder {
    color: var(--text-muted);
    opacity: 1;
}

:focus-visible {
    outline: 2px solid var(--accent);
    outline-offset: 2px;
}

.site-header,
.site-footer,
main {
    width: 100%;
    max-width: 80rem;
    margin-inline: auto;
    padding-inline: var(--margin);
}

main {
    flex: 1;
}

.site-header {
    display: flex;
    align-items: center;
    gap: 0.75rem;
    min-height: clamp(4.25rem, 8vw, 5.5rem);
}

@media (width < 23rem) {
    .site-header .chip .icon {
        display: none;
    }
}

.brand {
    display: inline-flex;
    align-items: center;
    gap: 0.5rem;
    min-height: 2.75rem;
    margin-right: auto;
    font-size: 1.125rem;
    font-weight: 700;
    white-space: nowrap;
}

.brand svg {
    width: 1.625rem;
    fill: var(--accent);
}

.brand .groove {
    fill: none;
    stroke: var(--on-accent);
    stroke-linecap: round;
}

.site-footer {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 0 1.5rem;
    padding-block: 2.5rem 1.5rem;
    color: var(--text-muted);
    font-size: 0.8125rem;
}

.site-footer p {
    margin-right: auto;
}

.site-footer a {
    display: inline-flex;
    align-items: center;
    gap: 0.375rem;
    min-height: 2.75rem;
    font-weight: 600;
}

.site-footer a:hover {
    color: var(--text);
}

.icon {
    flex: none;
    width: 1.3em;
    height: 1.3em;
    fill: none;
    stroke: currentcolor;
    stroke-width: 1.8;
    stroke-linecap: round;
    stroke-linejoin: round;
}

.muted {
    color: var(--text-muted);
}

.visually-hidden {
    position: absolute;
    width: 1px;
    height: 1px;
    overflow: hidden;
    clip-path: inset(50%);
    white-space: nowrap;
}

[hidden] {
    display: none !important;
}

@media (prefers-reduced-motion: reduce) {
    * {
        animation: none !important;
        transition: none !important;
    }
}
