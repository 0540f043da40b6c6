import { getTrackFormValues, TRACK_FORM_SCHEMA } from '../../src/utils/trackForm';
import { buildTrack } from '../support/factories';

const parseForm = (changes) =>
    TRACK_FORM_SCHEMA.safeParse({ ...getTrackFormValues(buildTrack()), ...changes });

it.each([
    ['title', '500 emoji', '🎷'.repeat(500)],
    ['lengthSec', 'one second under 100 hours', '99:59:59'],
    ['disc', '9999', '9999'],
    ['printedNumber', '20 characters', 'A'.repeat(20)],
])('accepts %s: %s', (field, _case, value) => {
    expect(parseForm({ [field]: value }).success).toBe(true);
});

it.each([
    ['title', 'blank', ' '],
    ['title', '501 characters', 'a'.repeat(501)],
    ['lengthSec', '100 hours', '6000:00'],
    ['disc', '0', '0'],
    ['disc', '10000', '10000'],
    ['printedNumber', '21 characters', 'A'.repeat(21)],
])('refuses %s: %s', (field, _case, value) => {
    expect(parseForm({ [field]: value }).error?.issues[0].path).toEqual([field]);
});
