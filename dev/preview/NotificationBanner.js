import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { controls } from './browserServices.js';

const SHOWN_MS = 4000;

/** The newest notification, for a moment. The dev panel keeps the rest. */
const NotificationBanner = ({ notifications }) => {
    const latest = useStore(controls, ({ shown }) => shown.at(-1));
    const [faded, setFaded] = useState(() => controls.getState().shown);

    useEffect(() => {
        const timer = setTimeout(() => setFaded(controls.getState().shown), SHOWN_MS);
        return () => clearTimeout(timer);
    }, [latest]);

    if (!latest || faded.includes(latest)) return null;
    return (
        <button className="banner" onClick={() => notifications.press(latest)}>
            <strong>{latest.title}</strong>
            {latest.body}
        </button>
    );
};

export default NotificationBanner;
