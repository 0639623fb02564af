/** A function that runs async jobs one after another, and goes on when one of them fails. */
export const takeTurns = () => {
    let last = Promise.resolve();
    return (job) => {
        const result = last.then(job);
        last = result.catch(() => {});
        return result;
    };
};
