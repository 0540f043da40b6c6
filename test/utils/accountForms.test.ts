import { RESET_PASSWORD_SCHEMA, SIGN_UP_SCHEMA } from '../../src/utils/accountForms';

const CREDENTIALS = { email: 'ana@example.com', password: 'long enough' };

it('trims the email and leaves the password as typed', () => {
    expect(SIGN_UP_SCHEMA.parse({ email: ' ana@example.com ', password: ' spaced out ' })).toEqual({
        email: 'ana@example.com',
        password: ' spaced out ',
    });
});

it.each(['', 'ana', 'ana@example', 'ana maria@example.com'])('refuses the email %j', (email) => {
    expect(SIGN_UP_SCHEMA.safeParse({ ...CREDENTIALS, email }).success).toBe(false);
});

it.each([
    [7, false],
    [8, true],
    [200, true],
    [201, false],
])('a password of %i code points is valid: %s', (length, isValid) => {
    const password = '🎸'.repeat(length);

    expect(SIGN_UP_SCHEMA.safeParse({ ...CREDENTIALS, password }).success).toBe(isValid);
});

it.each(['482 913', ' 482-913', '４８２９１３'])('reads the reset code %j', (code) => {
    expect(RESET_PASSWORD_SCHEMA.parse({ ...CREDENTIALS, code }).code).toBe('482913');
});
