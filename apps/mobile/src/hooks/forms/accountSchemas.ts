import {
  checkBirthDate,
  isEmail,
  isLicenceNumber,
  isLicenceValidOn,
  isOneTimeCode,
  isPersonName,
  isPhoneLike,
  LICENCE_CATEGORIES,
  MIN_AGE,
} from '@scooter/core';
import type { TFunction } from 'i18next';
import { array, boolean, object, string, type ObjectSchema, type StringSchema } from 'yup';
import type {
  Channel,
  ContactValues,
  DetailsValues,
  LicenceValues,
  PersonalValues,
} from '../../types/accountForms';

/** Text that one of core's rules must accept. The server asks the same rule. */
const textWhere = (isValid: (text: string) => boolean, message: string): StringSchema<string> =>
  string()
    .required(message)
    .test({ message, skipAbsent: true, test: (text) => text === '' || isValid(text) });

export function contactSchema(t: TFunction): ObjectSchema<ContactValues> {
  const onlyFor = (channel: Channel, rule: StringSchema<string>): StringSchema<string> =>
    string()
      .defined()
      .when('channel', { is: channel, then: () => rule });
  return object({
    channel: string<Channel>().required(),
    email: onlyFor('email', textWhere(isEmail, t('signUp.contact.badEmail'))),
    phone: onlyFor('phone', textWhere(isPhoneLike, t('signUp.contact.badPhone'))),
  });
}

export function codeSchema(t: TFunction): ObjectSchema<{ code: string }> {
  return object({ code: textWhere(isOneTimeCode, t('signUp.code.bad')) });
}

export function personalSchema(t: TFunction, today: string): ObjectSchema<PersonalValues> {
  const isNot = (verdict: string) => (date: string) =>
    !date || checkBirthDate(date, today) !== verdict;
  return object({
    name: textWhere(isPersonName, t('signUp.details.badName')),
    birthDate: string()
      .required(t('signUp.details.badBirthDate'))
      .test('plausible', t('signUp.details.implausibleBirthDate'), isNot('implausible'))
      .test('adult', t('signUp.details.tooYoung', { age: MIN_AGE }), isNot('too_young')),
  });
}

export function detailsSchema(t: TFunction, today: string): ObjectSchema<DetailsValues> {
  return personalSchema(t, today).shape({
    referredByCode: string().trim().defined(),
    acceptTerms: boolean().required().oneOf([true], t('signUp.details.mustAccept')),
  });
}

export function licenceSchema(t: TFunction, today: string): ObjectSchema<LicenceValues> {
  const photo = string().required(t('licence.needsPhoto'));
  return object({
    front: photo,
    back: photo,
    number: textWhere(isLicenceNumber, t('licence.badNumber')),
    expiry: string()
      .required(t('licence.needsExpiry'))
      .test('unexpired', t('licence.pastExpiry'), (date) => !date || isLicenceValidOn(date, today)),
    categories: array(string().oneOf(LICENCE_CATEGORIES).required())
      .required()
      .min(1, t('licence.needsCategory')),
  });
}
