import type { FeedSystem } from './schemas';

const PLAIN_WORDS = /^\p{L}+([ _-]\p{L}+)*$/u;

const capitalise = (word: string): string => word.charAt(0).toUpperCase() + word.slice(1);

/** GBFS has no field for the place. A system named only for its operator often has it in its id. */
export function cityNameOf({ name, operator, system_id: id }: FeedSystem): string {
  const words = name === operator && PLAIN_WORDS.test(id) ? id.split(/[ _-]/) : [];
  const squeezedName = name.toLowerCase().replaceAll(/\P{L}/gu, '');
  const place = words
    .map((word) => word.toLowerCase().replace(squeezedName, ''))
    .filter((word) => !squeezedName.includes(word));
  return [name.replaceAll('_', ' '), ...place.map(capitalise)].join(' ');
}
