/* The support inbox: one pane on a phone, the list beside the thread on a wide screen. */

body {
    height: 100dvh;
}

main {
    display: flex;
    flex-direction: column;
    gap: 0.75rem;
    min-height: 22rem;
    padding-bottom: min(var(--margin), 2rem);
}

.inbox {
    display: grid;
    flex: 1;
    grid-template: minmax(0, 1fr) / minmax(0, 1fr);
    gap: 1.5rem;
    min-height: 0;
}

.conversation-pane {
    display: flex;
    flex-direction: column;
}

.inbox-title {
    font-size: 1.75rem;
    font-weight: 800;
    line-height: 1.25;
    letter-spacing: -0.025em;
}

.conversation-pane .segments {
    margin-block: 0.875rem 0.75rem;
}

.conversations {
    overflow-y: auto;
}

.conversation {
    display: grid;
    grid-template-columns: auto minmax(0, 1fr) auto;
    align-items: center;
    gap: 0.125rem 0.75rem;
    min-height: 4.5rem;
    padding: 0.75rem;
    border: 1px solid transparent;
    border-radius: 1.25rem;
    outline-offset: -2px;
}

.conversation:is(:hover, :active, [aria-current]) {
    border-color: var(--border);
    background: var(--surface);
}

.conversation :is(strong, .conversation-preview) {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
}

.conversation time {
    justify-self: end;
    color: var(--text-muted);
    font-size: 0.75rem;
}

.conversation-preview {
    color: var(--text-muted);
    font-size: 0.8125rem;
}

.conversation-preview:last-child {
    grid-column: span 2;
}

.unanswered {
    justify-self: end;
    padding: 0.0625rem 0.5rem;
    border-radius: 999px;
    background: var(--accent);
    color: var(--on-accent);
    font-size: 0.75rem;
    font-weight: 700;
}

.avatar {
    display: grid;
    flex: none;
    grid-row: span 2;
    place-items: center;
    width: 2.75rem;
    height: 2.75rem;
    border-radius: 50%;
    background: var(--gradient-top);
    font-size: 1.0625rem;
    font-weight: 700;
}

.avatar-guest {
    background: var(--tint);
}

@media (width < 60rem) {
    .has-thread .conversation-pane,
    .inbox .thread-empty,
    .thread-author .avatar {
        display: none;
    }

    .has-thread,
    .conversations {
        margin-inline: -0.75rem;
    }
}

@media (width < 23rem) {
    .conversation .avatar,
    .thread-header .chip .icon {
        display: none;
    }

    .conversation {
        grid-template-columns: minmax(0, 1fr) auto;
    }
}

@media (width >= 60rem) {
    .inbox {
        grid-template-columns: 26rem minmax(0, 1fr);
    }

    .thread-header .icon-button {
        display: none;
    }
}
