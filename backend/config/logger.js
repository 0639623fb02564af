// The log never holds a token, a code, a note or journal text.
import pino from 'pino';

// Messages are left out, since Drizzle's, PostgreSQL's and JSON's all quote their input.
const describeError = (error) => {
    if (!(error instanceof Error)) return { type: typeof error };
    const { stack = '', message, code, constraint, cause } = error;
    return {
        type: error.constructor.name,
        code,
        constraint,
        at: stack.replace(message, '').match(/(?<=^ {4}at ).*/gm),
        cause: cause && describeError(cause),
    };
};

/** Log an error under `failure`: pino copies the message of an `err` into the line. */
export const createLogger = (level, destination) =>
    pino({ level, serializers: { failure: describeError } }, destination);

/** Standard output, written ten times a second and at exit: a write for each request is costly. */
export const bufferedOutput = () =>
    pino.destination({ sync: false, minLength: 4096, periodicFlush: 100 });
