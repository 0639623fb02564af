import { deviceTimeZone } from '@plimsoll/core';
import { tz } from 'moment-timezone';
import { AppState } from 'react-native';

/**
 * Hermes's Date stays in the zone that the app started in (facebook/hermes#1751), so after a flight
 * moment is told the new one. Call it before any screen listens, so that they all read that.
 */
export const followTimeZone = () => {
    let zone = deviceTimeZone();
    AppState.addEventListener('change', () => {
        if (zone === deviceTimeZone()) return;
        zone = deviceTimeZone();
        tz.setDefault(zone);
    });
};
