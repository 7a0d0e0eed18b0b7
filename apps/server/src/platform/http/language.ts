import { LANGUAGES, type Language } from '@scooter/core';
import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';

export function languageOf(request: FastifyRequest): Language {
  return (new Negotiator(request).language([...LANGUAGES]) as Language | undefined) ?? 'en';
}
