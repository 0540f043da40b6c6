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

it('ignores a code that only one frame shows', () => {
    const { filter } = createFilterWithClock();

    expect(['A', 'misread', 'A'].filter(filter.acceptRead)).toEqual(['A']);
});

it('accepts each of two alternating codes once', () => {
    const { filter } = createFilterWithClock();

    expect(['A', 'B', 'A', 'B', 'A', 'B'].map(filter.acceptRead)).toEqual([
        false,
        false,
        true,
        true,
        false,
        false,
    ]);
});

it('accepts a code again after it has been out of view', () => {
    const { clock, filter } = createFilterWithClock();
    ['A', 'A'].forEach(filter.acceptRead);

    clock.time += READ_COOLDOWN_MS;

    expect(['A', 'A'].filter(filter.acceptRead)).toEqual(['A']);
});

it('ignores a code that is still in view after a pause', () => {
    const { clock, filter } = createFilterWithClock();
    ['A', 'A'].forEach(filter.acceptRead);

    clock.time += 60_000;
    filter.restartCooldown();

    expect(['A', 'A'].filter(filter.acceptRead)).toEqual([]);
});
