/* One support conversation: its header, messages and reply field. */

.thread {
    display: flex;
    flex-direction: column;
    overflow: hidden;
    border: 1px solid var(--border);
    border-radius: 1.5rem;
    background: var(--background);
}

.thread-empty .panel {
    margin: auto;
}

.thread-header,
.thread-author {
    display: flex;
    align-items: center;
    gap: 0.75rem;
}

.thread-header {
    padding: 0.75rem 1rem;
    border-bottom: 1px solid var(--border);
    background: var(--surface);
}

.thread-author {
    flex: 1;
}

.thread-author,
.thread-author div {
    min-width: 0;
}

.thread-author h1 {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
    font-size: clamp(0.875rem, 2vw, 1.0625rem);
    font-weight: 700;
    line-height: 1.3;
    letter-spacing: 0;
}

.thread-author p {
    color: var(--text-muted);
    font-size: 0.8125rem;
}

/* The reversed direction keeps the log scrolled to its newest message without a script. */
.message-log {
    display: flex;
    flex: 1;
    flex-direction: column-reverse;
    overflow-y: auto;
    padding: 0 1rem;
    outline-offset: -2px;
}

.message {
    display: grid;
    justify-items: start;
    gap: 0.375rem;
    max-width: min(88%, 32rem);
    margin-top: 1rem;
}

.bubble {
    padding: 0.75rem 1rem;
    border: 1px solid var(--border);
    border-radius: 1.25rem 1.25rem 1.25rem 0.375rem;
    background: var(--surface);
    white-space: pre-wrap;
}

.message-reply {
    justify-items: end;
    margin-left: auto;
}

.message-reply .bubble {
    border-color: var(--accent);
    border-radius: 1.25rem 1.25rem 0.375rem;
    background: var(--accent);
    color: var(--on-accent);
}

.message-caption {
    color: var(--text-muted);
    font-size: 0.75rem;
}

.diagnostics {
    padding: 0.75rem 1rem;
    border: 1px solid var(--border);
    border-radius: 1rem;
    font-size: 0.8125rem;
}

.diagnostics strong {
    display: flex;
    align-items: center;
    gap: 0.25rem;
    margin: 0 0 0.5rem -0.25rem;
}

.diagnostics dl {
    display: grid;
    grid-template-columns: fit-content(10rem) auto;
    gap: 0.25rem 1.5rem;
}

.diagnostics dt {
    color: var(--text-muted);
}

.composer {
    display: grid;
    grid-template-columns: minmax(0, 1fr) auto;
    align-items: end;
    gap: 0.5rem;
    padding: 1rem;
}

.composer .input {
    max-height: 30dvh;
    border-radius: 1.625rem;
    background: var(--surface);
    resize: none;
    field-sizing: content;
}

.composer .button {
    width: 3.25rem;
    padding: 0;
    font-size: 1.125rem;
}
