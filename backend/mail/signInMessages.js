export const codeText = (code, minutes) =>
    `${code} is your Plimsoll code. It works once, for ${minutes} minutes.`;

export const codeMail = (code, minutes) => ({
    subject: `${code} is your Plimsoll code`,
    text: `${codeText(code, minutes)}\n\nIf you didn't ask for it, you can ignore this message.\n`,
});
