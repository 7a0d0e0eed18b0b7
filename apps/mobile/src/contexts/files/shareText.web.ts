/** Most desktop browsers have no share sheet, so there the text goes to the clipboard. */
export async function shareText(text: string): Promise<'shared' | 'copied'> {
  if (typeof navigator.share !== 'function')
    return navigator.clipboard.writeText(text).then(() => 'copied');
  // Closing the sheet rejects, and is no failure.
  await navigator.share({ text }).catch(() => undefined);
  return 'shared';
}
