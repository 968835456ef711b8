/** Stops waiting for an outside call that hangs. The call itself may still finish later. */
export function withinSeconds<Result>(seconds: number, call: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`No answer in ${seconds} s`)), seconds * 1000);
    void call.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
