import { describe, expect, it } from 'vitest';
import {
  ageOn,
  checkBirthDate,
  isEmail,
  isLicenceNumber,
  isLicenceValidOn,
  isOneTimeCode,
  isPersonName,
  isPhoneLike,
  normaliseCode,
  normaliseLicenceNumber,
} from '.';

describe('age', () => {
  it.each([
    ['2009-03-10', '2027-03-09', 17],
    ['2009-03-10', '2027-03-10', 18],
    ['2008-02-29', '2026-02-28', 17],
    ['2008-02-29', '2026-03-01', 18],
  ])('of someone born on %s is, on %s, %i', (birthDate, date, age) => {
    expect(ageOn(birthDate, date)).toBe(age);
  });

  it.each([
    ['2009-03-10', 'ok'],
    ['2009-03-11', 'too_young'],
    ['2027-03-11', 'implausible'],
    ['1890-01-01', 'implausible'],
  ])('makes the birth date %s %s', (birthDate, verdict) => {
    expect(checkBirthDate(birthDate, '2027-03-10')).toBe(verdict);
  });
});

describe('contacts', () => {
  it.each([' Ana.Lopez+moto@Example.COM ', "o'neil@mail.example.ie", 'josé@exämple.de'])(
    'takes the email %j',
    (email) => expect(isEmail(email)).toBe(true),
  );

  it.each([
    'ana',
    'ana@home',
    'a b@example.com',
    'a@b@example.com',
    'a,b@example.com',
    'a..b@x.eu',
  ])('refuses the email %j', (email) => expect(isEmail(email)).toBe(false));

  it.each([
    ['+34 612 34 56 78', true],
    ['0039 (333) 123-4567', true],
    ['\u202a+33 6.12.34.56.78\u202c', true],
    ['+49 171 / 1234567', true],
    ['612345678', false],
    ['+34 six', false],
  ])('judges the phone %j as %s', (phone, verdict) => {
    expect(isPhoneLike(phone)).toBe(verdict);
  });

  it('reads pasted codes without case or spaces', () => {
    expect(normaliseCode(' wel come\u00a05\n')).toBe('WELCOME5');
    expect(isOneTimeCode('123 456')).toBe(true);
    expect(isOneTimeCode('12345')).toBe(false);
  });
});

describe('names', () => {
  it.each(['Zoë O’Brien', '李', 'محمد علي', '<b>=1+1'])('takes %j', (name) => {
    expect(isPersonName(name)).toBe(true);
  });

  it.each(['  ', '123', '\u200b', 'A\u0007', 'a'.repeat(101)])('refuses %j', (name) => {
    expect(isPersonName(name)).toBe(false);
  });
});

describe('licences', () => {
  it('spells a number one way however it is typed', () => {
    expect(normaliseLicenceNumber(' ｂ-12.345 678/x ')).toBe('B12345678X');
    expect(isLicenceNumber('b-12.345')).toBe(true);
    expect(isLicenceNumber('- - 1')).toBe(false);
  });

  it('is valid through its expiry day', () => {
    expect(isLicenceValidOn('2027-05-01', '2027-05-01')).toBe(true);
    expect(isLicenceValidOn('2027-05-01', '2027-05-02')).toBe(false);
  });
});
