import { formatBarcode, normalizeBarcode, parseBarcode } from '../../src/utils/barcode';

it.each([
    ['EAN-13', '5099902895529', '5099902895529'],
    ['UPC-A', '074646493526', '0074646493526'],
    ['EAN-8', '96385074', '0000096385074'],
    ['spaces and hyphens', ' 0 7464-64935-2 6 ', '0074646493526'],
    ['full-width digits', '０７４６４６４９３５２６', '0074646493526'],
    ['UPC-E with last data digit 0 to 2', '01234505', '0012000003455'],
    ['UPC-E with last data digit 3', '01234531', '0012300000451'],
    ['UPC-E with last data digit 4', '01234543', '0012340000053'],
    ['UPC-E with last data digit 5 to 9', '01234565', '0012345000065'],
])('normalizes %s to 13 digits', (_case, input, expected) => {
    expect(normalizeBarcode(input)).toBe(expected);
});

it.each([
    ['characters', 'CK 64935'],
    ['length', '7464649352'],
    ['length', ''],
    ['checkDigit', '074646493527'],
])('reports a %s error for "%s"', (error, input) => {
    expect(parseBarcode(input)).toEqual({ barcode: null, error });
});

it('shows a UPC-A code with its 12 printed digits', () => {
    expect(formatBarcode('0074646493526')).toBe('074646493526');
});
