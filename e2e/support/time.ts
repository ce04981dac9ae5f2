export const FAMILY_TIMEZONE = 'America/New_York';

/** Tuesday 07:00 in FAMILY_TIMEZONE. Every test starts at this instant. */
export const START_TIME = '2027-01-12T07:00:00-05:00';
