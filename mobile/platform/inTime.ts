const PATIENCE_MS = 5000

/** The system's answer, or a failure once it has taken too long, so that work which waits its turn goes on. */
export const inTime = <Result>(answer: Promise<Result>, patienceMs = PATIENCE_MS) => new Promise<Result>((resolve, reject) => {
  const timer = setTimeout(() => reject(new Error('The system did not answer')), patienceMs)
  void answer.then(resolve, reject).finally(() => clearTimeout(timer))
})
