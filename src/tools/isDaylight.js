import SunCalc from 'suncalc'

// Halfway through civil twilight. The sun's altitude, unlike sunrise and sunset, also exists on polar days and nights.
const DUSK_ALTITUDE_RAD = -3 * Math.PI / 180

export const isDaylight = ({ lat, lon }, nowMs) => SunCalc.getPosition(new Date(nowMs), lat, lon).altitude > DUSK_ALTITUDE_RAD
