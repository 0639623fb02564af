export const REFUSAL_STATUS = {
    invalid: 400,
    clock_ahead: 400,
    signed_out: 401,
    plan_limit: 403,
    plan_required: 403,
    forbidden: 403,
    not_found: 404,
    team_full: 409,
    resync: 409,
    too_large: 413,
    slow_down: 429,
    unavailable: 503,
};

/** A "no" that is meant for the user. `details` join the answer, as `fields` does. */
export class Refusal extends Error {
    constructor(code, message, details = {}) {
        super(message);
        this.name = 'Refusal';
        this.code = code;
        this.status = REFUSAL_STATUS[code];
        this.details = details;
    }

    toJSON() {
        return { code: this.code, message: this.message, ...this.details };
    }
}

export const invalidField = (field, message) =>
    new Refusal('invalid', message, { fields: { [field]: message } });

/** Also the answer for what exists but is not the caller's to see. */
export const notFound = (thing) => new Refusal('not_found', `That ${thing} was not found.`);

export const parseOrRefuse = (schema, input) => {
    const { success, data, error } = schema.safeParse(input);
    if (success) return data;
    const problems = error.issues
        .slice(0, 20)
        .map(({ path, message }) => [path.join('.'), message]);
    const [firstField, firstMessage] = problems[0];
    throw new Refusal('invalid', firstField ? `${firstField}: ${firstMessage}` : firstMessage, {
        // Reversed, so that a field keeps its first message.
        fields: Object.fromEntries(problems.filter(([field]) => field).reverse()),
    });
};
