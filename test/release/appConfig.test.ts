import createConfig from '../../app.config';

afterEach(() => jest.restoreAllMocks());

it.each([undefined, 'http://gatefold.example'])(
    'refuses a release build with the address %s',
    (apiUrl) => {
        jest.replaceProperty(process, 'env', { GATEFOLD_API_URL: apiUrl });

        expect(() => createConfig({ config: {} })).toThrow(
            'A release build requires GATEFOLD_API_URL',
        );
    },
);

it('passes the address to the app', () => {
    jest.replaceProperty(process, 'env', { GATEFOLD_API_URL: 'https://gatefold.example' });

    expect(createConfig({ config: {} }).extra.apiUrl).toBe('https://gatefold.example');
});
