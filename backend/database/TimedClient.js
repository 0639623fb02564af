import pg from 'pg';

/**
 * A connection that ends when a query takes over `timeoutMs`. A database that vanishes, as in a
 * failover, closes none. pg's own `query_timeout` keeps every result until a full garbage
 * collection, which quadruples an export's memory.
 */
export class TimedClient extends pg.Client {
    #timeoutMs;
    #timer;

    constructor(config) {
        super(config);
        this.#timeoutMs = config.timeoutMs;
        const rest = () => clearTimeout(this.#timer);
        this.on('drain', rest).on('end', rest);
    }

    query(...parts) {
        clearTimeout(this.#timer);
        if (this.#timeoutMs) this.#timer = setTimeout(() => this.end(), this.#timeoutMs).unref();
        return super.query(...parts);
    }
}
