import { parsePrice } from '../../src/utils/price';

it.each([
    ['12.50', '.', '12.50'],
    ['12,50', ',', '12.50'],
    ['12,5', '.', '12.50'],
    ['12.5', ',', '12.50'],
    ['0', '.', '0.00'],
    ['.99', '.', '0.99'],
    ['1,234.56', '.', '1234.56'],
    ['1.234,56', '.', '1234.56'],
    ['1 234,56', ',', '1234.56'],
] as const)('parses "%s" with the separator "%s"', (input, separator, expected) => {
    expect(parsePrice(input, separator)).toBe(expected);
});

it('reads an ambiguous amount by the preferred separator', () => {
    expect([parsePrice('1,234', '.'), parsePrice('1,234', ',')]).toEqual(['1234.00', '1.234']);
});

it.each(['-1', 'abc', '.', '1.2.3', '1234567890', '1.2345'])('refuses "%s"', (input) => {
    expect(parsePrice(input, '.')).toBeNull();
});
