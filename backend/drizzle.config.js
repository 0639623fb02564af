export default {
    dialect: 'postgresql',
    casing: 'snake_case',
    schema: './database/schema',
    out: './database/migrations',
};
