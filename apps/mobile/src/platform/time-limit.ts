/** The work's result, or 'unavailable' once the time is up. */
export async function withTimeLimit<Result>(
  milliseconds: number,
  work: Promise<Result>,
): Promise<Result | 'unavailable'> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeUp = new Promise<'unavailable'>((resolve) => {
    timer = setTimeout(() => resolve('unavailable'), milliseconds);
  });
  try {
    return await Promise.race([work, timeUp]);
  } finally {
    clearTimeout(timer);
  }
}
