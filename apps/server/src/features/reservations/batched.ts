import DataLoader from 'dataloader';

/** All who call in one turn of the event loop share one run of `answerAll`, which answers in order. */
export function batched<Question, Answer>(
  answerAll: (questions: readonly Question[]) => Promise<Answer[]>,
): (question: Question) => Promise<Answer> {
  const loader = new DataLoader(answerAll, {
    cache: false,
    maxBatchSize: 100,
    batchScheduleFn: setImmediate,
  });
  return (question) => loader.load(question);
}
