export const fetchLatestCursor = (api, cursor) => api.get('/cursor', { cursor });

/** Every page of what changed since the cursor. */
export const fetchChanges = async (api, collection, cursor) => {
    const items = [];
    let page = { cursor, more: true };
    while (page.more) {
        page = await api.get(`/${collection}`, { cursor: page.cursor });
        items.push(...page.items);
    }
    return { items, cursor: page.cursor };
};

export const sendWrite = (api, collection, { id, deleted, ...fields }) =>
    deleted
        ? api.delete(`/${collection}/${id}`, { updatedAt: fields.updatedAt })
        : api.put(`/${collection}/${id}`, fields);
