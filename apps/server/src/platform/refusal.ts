import { LANGUAGES, type Language } from '@scooter/core';
import type { ErrorBody } from '@scooter/core/api';

export type Translated<Value = string> = Record<Language, Value>;

export const inEveryLanguage = <Value>(write: (language: Language) => Value): Translated<Value> =>
  Object.fromEntries(LANGUAGES.map((language) => [language, write(language)])) as Translated<Value>;

/** An answer other than success, which the caller is meant to read. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    private readonly text: Translated,
    private readonly fields?: Translated<Record<string, string>>,
  ) {
    super(text.en);
  }

  toBody(language: Language): ErrorBody {
    return { code: this.code, message: this.text[language], fields: this.fields?.[language] };
  }
}

/** `status` is 409 unless given. With `field`, a form shows the message beside that field. */
type RefusalSpec = Translated & { status?: number; field?: string };
type Values = Record<string, string | number>;

/** Gives a function a code, which fills the `{name}` gaps in its text: `throw refuse.too_young({ age })`. */
export function defineRefusals<Code extends string>(
  specs: Record<Code, RefusalSpec>,
): Record<Code, (values?: Values) => Refusal> {
  const entries = Object.entries<RefusalSpec>(specs).map(([code, spec]) => [
    code,
    (values: Values = {}) => toRefusal(code, spec, values),
  ]);
  return Object.fromEntries(entries) as Record<Code, (values?: Values) => Refusal>;
}

function toRefusal(
  code: string,
  { status = 409, field, ...templates }: RefusalSpec,
  values: Values,
): Refusal {
  const text = inEveryLanguage((language) =>
    templates[language].replace(/\{(\w+)\}/g, (_, name: string) => String(values[name])),
  );
  const fields = field ? inEveryLanguage((language) => ({ [field]: text[language] })) : undefined;
  return new Refusal(status, code, text, fields);
}

/** A refusal that only staff see. The back office is in English. */
export function staffRefusal(
  status: number,
  code: string,
  message: string,
  fields?: Record<string, string>,
): Refusal {
  return new Refusal(
    status,
    code,
    inEveryLanguage(() => message),
    fields && inEveryLanguage(() => fields),
  );
}
