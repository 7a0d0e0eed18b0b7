export interface FileProblemDetails {
  code: string;
  message: string;
  /** What is wrong with each bad row, under a key such as "row 7". */
  fields?: Record<string, string>;
}

/** A reason to refuse a file, worded for the member of staff who must fix it. */
export class FileProblem extends Error {
  readonly details: FileProblemDetails;

  constructor(code: string, message: string, fields?: Record<string, string>) {
    super(message);
    this.details = { code, message, fields };
  }
}

export type ReadOutcome<Value> = { value: Value } | { problem: FileProblemDetails };

/** An error loses its class between threads, so a refusal travels as a value. */
export async function outcomeOfReading<Value>(
  read: () => Value | Promise<Value>,
): Promise<ReadOutcome<Value>> {
  try {
    return { value: await read() };
  } catch (error) {
    if (error instanceof FileProblem) return { problem: error.details };
    throw error;
  }
}
