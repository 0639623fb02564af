export default {
    about: 'About {{title}}',
    thousands: '{{value}}k',
    forecastOf: '{{label}} forecast',
    range: 'Range',
    rangeLong: '{{days}} days',
    summary: {
        span: 'Chart from {{from}} to {{to}}.',
        empty: '{{label}}: no values.',
        series_one: '{{label}}: {{last}}, on one day.',
        series_other:
            '{{label}}: last {{last}}, average {{mean}}, from {{low}} to {{high}}, on {{count}} days.',
    },
};
