import { createReadFilter, READ_COOLDOWN_MS } from '../../src/utils/readFilter';

const createFilterWithClock = () => {
    const clock = { time: 0 };
    return { clock, filter: createReadFilter(() => clock.time) };
};

it('accepts a code once, however long it stays in view', () => {
    const { clock, filter } = createFilterWithClock();

    const results = Array.from({ length: 30 }, () => {
        clock.time += 500;
        return filter.acceptRead('A');
    });

    expect(results.filter(Boolean)).toHaveLength(1);
});

it('accepts each of two alternating codes once', () => {
    const { filter } = createFilterWithClock();

    expect(['A', 'B', 'A', 'B'].map(filter.acceptRead)).toEqual([true, true, false, false]);
});

it('accepts a code again after it has been out of view', () => {
    const { clock, filter } = createFilterWithClock();
    filter.acceptRead('A');

    clock.time += READ_COOLDOWN_MS;

    expect(filter.acceptRead('A')).toBe(true);
});

it('ignores a code that is still in view after a pause', () => {
    const { clock, filter } = createFilterWithClock();
    filter.acceptRead('A');

    clock.time += 60_000;
    filter.restartCooldown();

    expect(filter.acceptRead('A')).toBe(false);
});
