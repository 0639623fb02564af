// What a push or its email says. Both show on lock screens, so neither holds anything of health.
const dayFormat = new Intl.DateTimeFormat('en-GB', {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
    timeZone: 'UTC',
});

const spoken = (date) => dayFormat.format(Date.parse(date));

const forCoach = (toggle, body) => ({
    to: 'coach',
    toggle,
    byEmail: true,
    wording: ({ athleteName, teamName }) => ({ title: `${athleteName} · ${teamName}`, body }),
});

const forAthlete = (toggle, bodyOf, { byEmail = false } = {}) => ({
    to: 'athlete',
    toggle,
    byEmail,
    wording: (details) => ({
        title: details.teamName,
        body: `${details.coachName} ${bodyOf(details)}`,
    }),
});

export const NOTICES = {
    alert: forCoach('alerts', 'There is a new alert. Open Plimsoll to see it.'),
    painReport: forCoach('painReports', 'Their check-in has something that you should see.'),
    sessionAssigned: forAthlete(
        'sessions',
        ({ date }) => `gave you a session for ${spoken(date)}.`,
    ),
    sessionMoved: forAthlete('sessions', ({ date }) => `moved a session to ${spoken(date)}.`),
    sessionCancelled: forAthlete(
        'sessions',
        ({ date }) => `cancelled the session on ${spoken(date)}.`,
    ),
    reply: forAthlete('replies', () => 'replied to your check-in.'),
    checkInReminder: forAthlete('coachReminders', () => 'is waiting for your check-in.', {
        byEmail: true,
    }),
    logReminder: forAthlete('coachReminders', () => "asks you to log yesterday's session.", {
        byEmail: true,
    }),
};

export const noticeMail = ({ title, body }) => ({
    subject: `Plimsoll: ${title}`,
    text: `${title}\n${body}\n\nYou can turn these emails off in Plimsoll, under Settings.\n`,
});
