import { getCoverPattern } from '../../src/utils/coverPattern';

it('uses all 56 combinations of palette and layout for similar titles', () => {
    const patterns = Array.from({ length: 1000 }, (_, index) =>
        JSON.stringify(getCoverPattern('Various Artists', `Volume ${index}`)),
    );

    expect(new Set(patterns).size).toBe(56);
});
