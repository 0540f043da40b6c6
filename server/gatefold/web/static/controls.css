/* Buttons, fields, cards, notices and empty states. */

.button,
.chip,
.icon-button,
.segments a {
    display: inline-flex;
    flex: none;
    align-items: center;
    justify-content: center;
    gap: 0.4rem;
    min-width: 2.75rem;
    min-height: 2.75rem;
    border-radius: 999px;
    font-weight: 600;
    white-space: nowrap;
    cursor: pointer;
    transition:
        scale 120ms,
        filter 120ms,
        color 120ms,
        border-color 120ms;
}

:is(.button, .chip, .icon-button, .segments a):active {
    scale: 0.96;
}

.button {
    min-height: 3.25rem;
    padding-inline: 1.75rem;
    background: var(--tint);
    font-size: 1rem;
    font-weight: 700;
}

.button:hover {
    filter: brightness(1.1);
}

.button-primary {
    background: var(--accent);
    color: var(--on-accent);
}

.button-danger {
    background: var(--danger);
    color: var(--on-accent);
}

.chip,
.icon-button {
    border: 1px solid var(--border);
    background: var(--surface);
}

.chip {
    padding-inline: 0.875rem;
    font-size: 0.8125rem;
}

:is(.chip, .icon-button):hover {
    border-color: var(--text-muted);
}

.badge {
    display: inline-flex;
    flex: none;
    align-items: center;
    gap: 0.375rem;
    padding: 0.4375rem 0.875rem;
    border: 1px solid var(--border);
    border-radius: 999px;
    background: var(--surface);
    font-size: 0.8125rem;
    font-weight: 600;
}

.segments {
    display: flex;
    padding: 0.1875rem;
    border: 1px solid var(--border);
    border-radius: 999px;
    background: var(--surface);
}

.segments a {
    flex: 1 1 auto;
    padding-inline: 0.625rem;
    color: var(--text-muted);
    font-size: 0.875rem;
}

.segments a:hover {
    color: var(--text);
}

:is(.chip, .segments a)[aria-current] {
    border-color: var(--text);
    background: var(--text);
    color: var(--background);
}

.card {
    padding: 1rem;
    border: 1px solid var(--border);
    border-radius: 1.5rem;
    background: var(--surface);
}

.form {
    display: grid;
    gap: 1rem;
    text-align: left;
}

.field {
    display: grid;
    gap: 0.375rem;
}

.field label {
    color: var(--text-muted);
    font-size: 0.8125rem;
    font-weight: 600;
}

.input {
    width: 100%;
    min-height: 3.25rem;
    padding: 0.8125rem 1rem;
    border: 1px solid var(--border);
    border-radius: 1rem;
    background: var(--background);
    font-size: 1rem;
    outline-offset: -1px;
}

.input[aria-invalid] {
    border-color: var(--danger);
}

.field-error {
    color: var(--danger);
    font-size: 0.8125rem;
}

.notice {
    display: flex;
    align-items: center;
    gap: 0.625rem;
    padding: 0.75rem 1rem;
    border: 1px solid var(--border);
    border-radius: 1rem;
    background: var(--surface);
    font-size: 0.8125rem;
}

.feature-list {
    padding-block: 0.25rem;
    text-align: left;
}

.feature-list li {
    display: flex;
    align-items: center;
    gap: 0.75rem;
    padding-block: 0.75rem;
}

.feature-list li + li {
    border-top: 1px solid var(--border);
}

.feature-list .icon {
    width: 2.25rem;
    height: 2.25rem;
    padding: 0.5rem;
    border-radius: 0.75rem;
    background: var(--accent-tint);
    color: var(--accent);
}

.feature-list strong {
    display: block;
    color: var(--text);
    font-size: 0.9375rem;
    font-weight: 600;
}

.feature-list p {
    color: var(--text-muted);
    font-size: 0.8125rem;
}

.panel {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 0.75rem;
    max-width: 25rem;
    margin: clamp(1.5rem, 6vh, 5rem) auto 0;
    text-align: center;
}

.panel h1 {
    font-size: clamp(1.75rem, 4.4vw, 2rem);
    text-wrap: balance;
}

.panel > p {
    margin-bottom: 0.5rem;
    color: var(--text-muted);
    text-wrap: balance;
}
