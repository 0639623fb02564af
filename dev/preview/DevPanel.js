import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { TEST_LOGINS } from '../demo/logins.js';
import { browserServices, controls, storefront } from './browserServices.js';

const MAILBOX_POLL_MS = 1500;
const STORE_EVENTS = {
    renewed: 'Renew',
    past_due: 'Miss a payment',
    canceled: 'Cancel',
    expired: 'Expire',
};

const signInAs = async (email) => {
    const request = {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ email }),
    };
    localStorage.setItem(
        'plimsoll-test-login',
        await (await fetch('/dev/test-login', request)).text(),
    );
    // Each test login is a customer of its own at the dev store.
    controls.setState({ receipt: undefined });
    location.reload();
};

const Setting = ({ name, label, options }) => (
    <label>
        {label}
        <select
            value={useStore(controls)[name]}
            onChange={({ target }) => controls.setState({ [name]: target.value })}
        >
            {options.map((option) => (
                <option key={option}>{option}</option>
            ))}
        </select>
    </label>
);

const Mailbox = () => {
    const [messages, setMessages] = useState([]);
    useEffect(() => {
        const read = async () => setMessages(await (await fetch('/dev/messages')).json());
        const isShowing = () => document.getElementById('panel').checkVisibility();
        const timer = setInterval(() => isShowing() && read().catch(() => {}), MAILBOX_POLL_MS);
        return () => clearInterval(timer);
    }, []);

    if (messages.length === 0) return <p>Sign-in codes and other mail arrive here.</p>;
    return messages
        .slice(-4)
        .reverse()
        .map(({ to, subject, text, sentAt }) => (
            <p key={to + sentAt}>
                <strong>{subject ?? text}</strong>
                <small>to {to}</small>
            </p>
        ));
};

const DevPanel = () => {
    const { isAirplaneMode, receipt, shown, sharedText, watchPayload } = useStore(controls);
    const onWatch = watchPayload && JSON.parse(watchPayload).today;
    return (
        <>
            <h2>Test logins</h2>
            {TEST_LOGINS.map(({ email, name, about }) => (
                <button key={email} className="wide" onClick={() => signInAs(email)}>
                    <strong>{name}</strong>
                    <small>{about}</small>
                </button>
            ))}
            <h2>Mailbox</h2>
            <Mailbox />
            <h2>Phone</h2>
            <label>
                Airplane mode
                <input
                    type="checkbox"
                    checked={isAirplaneMode}
                    onChange={({ target }) => controls.setState({ isAirplaneMode: target.checked })}
                />
            </label>
            <Setting
                name="permission"
                label="Notifications"
                options={['undetermined', 'granted', 'denied']}
            />
            {shown.map((message) => (
                <button
                    key={message.id}
                    className="wide"
                    onClick={() => browserServices.notifications.press(message)}
                >
                    <strong>{message.title}</strong>
                    <small>{message.body}</small>
                </button>
            ))}
            {sharedText && <p>Shared: {sharedText}</p>}
            {onWatch && (
                <p>
                    Watch: readiness {onWatch.readiness ?? '—'} on {onWatch.date}
                </p>
            )}
            <h2>Store</h2>
            <Setting
                name="purchaseOutcome"
                label="Purchases"
                options={['succeed', 'fail', 'cancel']}
            />
            {Object.entries(STORE_EVENTS).map(([event, label]) => (
                <button key={event} disabled={!receipt} onClick={() => storefront.happen(event)}>
                    {label}
                </button>
            ))}
        </>
    );
};

export default DevPanel;
