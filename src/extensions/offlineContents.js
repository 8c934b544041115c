import { chartContent } from '../store/offline/chartContent.js'

/**
 * What overlays put into an offline area. It is apart from registry.js because it runs without screens.
 * Each function gets the store's context first, and returns a promise:
 *
 * - `estimateMb(context, bbox)`;
 * - `download(context, { name, bbox, revision, report })` stores a copy under `name`, or goes on with it, and gives its
 *   size in MB. It calls `report({ share, sizeMb })` as it goes, which throws when the download has to stop;
 * - `keepOnly(context, names)` removes every other copy, and gives the names that it found.
 */
export const OFFLINE_CONTENTS = [chartContent]
