// Keeps the inbox current. Only elements with `data-live` are replaced, so a draft reply is kept.

const REFRESH_INTERVAL_MS = 2000;
const REQUEST_TIMEOUT_MS = 10000;

const timeFormat = new Intl.DateTimeFormat(undefined, {
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
});

const localizeTimes = (page) => {
    for (const element of page.querySelectorAll('time')) {
        element.textContent = timeFormat.format(new Date(element.dateTime));
    }
};

const fetchCurrentPage = async () => {
    // A redirect leads to the sign-in page, which has none of the live regions.
    const response = await fetch(location.href, {
        redirect: 'error',
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok) {
        throw new Error(`The inbox request failed with status ${response.status}.`);
    }
    return new DOMParser().parseFromString(await response.text(), 'text/html');
};

const updateLiveRegions = (page) => {
    localizeTimes(page);
    document.title = page.title;
    for (const region of document.querySelectorAll('[data-live]')) {
        const currentRegion = page.getElementById(region.id);
        if (!region.isEqualNode(currentRegion)) {
            region.replaceChildren(...currentRegion.childNodes);
        }
    }
};

const refreshPage = async () => {
    const connectionNotice = document.getElementById('connection-notice');
    try {
        updateLiveRegions(await fetchCurrentPage());
        connectionNotice.hidden = true;
    } catch {
        connectionNotice.hidden = false;
    }
    setTimeout(refreshPage, REFRESH_INTERVAL_MS);
};

const enhanceComposer = (composer) => {
    const confirmDiscardingDraft = (event) => {
        if (composer.elements.body.value.trim()) {
            event.preventDefault();
        }
    };
    window.addEventListener('beforeunload', confirmDiscardingDraft);
    composer.addEventListener('submit', () => {
        window.removeEventListener('beforeunload', confirmDiscardingDraft);
    });
    composer.addEventListener('keydown', (event) => {
        if (event.key === 'Enter' && (event.ctrlKey || event.metaKey)) {
            composer.requestSubmit();
        }
    });
};

document.querySelectorAll('.composer').forEach(enhanceComposer);
localizeTimes(document);
setTimeout(refreshPage, REFRESH_INTERVAL_MS);
