/** Stands in for the mailer, the SMS sender or the push sender, and keeps what it is given. */
export const createOutbox = () => ({
    sent: [],
    isDown: false,
    async send(message) {
        if (this.isDown) throw new Error('The sender is down.');
        this.sent.push({ ...message, sentAt: new Date().toISOString() });
        return { deadTokens: [] };
    },
});
