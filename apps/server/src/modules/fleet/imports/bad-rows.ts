/** The refusal's `fields` name every bad row. Its message stops at this many. */
const MAX_ROWS_IN_MESSAGE = 20;

export function describeBadRows(problemsByRow: Map<number, string>): {
  message: string;
  fields: Record<string, string>;
} {
  const problems = [...problemsByRow].map(([row, problem]) => [`row ${row}`, problem] as const);
  const named = problems.slice(0, MAX_ROWS_IN_MESSAGE);
  const unnamed = problems.length - named.length;
  const lines = [
    'Nothing was imported.',
    ...named.map(([row, problem]) => `In ${row}, ${problem}.`),
    ...(unnamed > 0 ? [`Further bad rows: ${unnamed}.`] : []),
  ];
  return { message: lines.join(' '), fields: Object.fromEntries(problems) };
}
