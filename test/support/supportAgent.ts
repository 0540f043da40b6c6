/** Replies through the inbox pages to the conversation whose last message is `lastMessage`. */
export const sendAgentReply = async (serverUrl: string, lastMessage: string, body: string) => {
    let cookie = '';

    const requestPage = async (path: string, form?: URLSearchParams) => {
        const response = await fetch(serverUrl + path, {
            method: form ? 'POST' : 'GET',
            body: form,
            headers: { cookie },
            redirect: 'manual',
        });
        expect(response.status).toBe(form ? 303 : 200);
        cookie = response.headers.get('Set-Cookie')?.split(';')[0] ?? cookie;
        return response.text();
    };

    const submitForm = async (path: string, values: Record<string, string>) => {
        const form = new URLSearchParams(values);
        const page = await requestPage(path);
        for (const match of page.matchAll(/name="(csrf_token|message_id)"[^>]* value="([^"]+)"/g)) {
            form.set(match[1], match[2]);
        }
        await requestPage(path, form);
    };

    await submitForm('/inbox/sign-in', { email: 'agent@example.com', password: 'gatefold-dev' });
    const links = (await requestPage('/inbox')).split('<a ');
    const link = links.find((markup) => markup.includes(lastMessage));
    await submitForm(/href="([^"]+)"/.exec(link!)![1], { body });
};
