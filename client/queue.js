/** Gives a function that runs asynchronous jobs one after another, in the order of the calls. */
export function createQueue() {
  let last = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    last = Promise.allSettled([result]).then(() => {});
    return result;
  };
}
