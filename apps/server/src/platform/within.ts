/** Gives undefined if the work is not done in time. The work goes on regardless. */
export async function within<Result>(
  waitMs: number,
  work: Promise<Result>,
): Promise<Result | undefined> {
  let timer: NodeJS.Timeout | undefined;
  const timeUp = new Promise<undefined>((resolve) => {
    timer = setTimeout(() => resolve(undefined), waitMs);
  });
  return Promise.race([work, timeUp]).finally(() => clearTimeout(timer));
}
