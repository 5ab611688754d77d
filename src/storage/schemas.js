import * as v from 'valibot';

const TIMESTAMP_PATTERN = /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[1-3]\d)T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?Z$/;
const MIN_MONTH_LENGTH = 28;

function isTimestamp(value) {
    if (typeof value !== 'string' || !TIMESTAMP_PATTERN.test(value)) {
        return false;
    }
    // Date accepts 31 February and rolls it over, so its day is compared with the text's.
    const day = Number(value.slice(8, 10));
    return day <= MIN_MONTH_LENGTH || new Date(value).getUTCDate() === day;
}

function isFileName(value) {
    return typeof value === 'string' && value !== '' && value[0] !== '.' && !value.includes('/');
}

// These run for every record of a collection, so each is one v.custom step and not a v.pipe of several.

/** An ISO 8601 time in UTC. */
export const TIMESTAMP_SCHEMA = v.custom(isTimestamp);
/** A calendar day as YYYY-MM-DD. */
export const DATE_SCHEMA = v.custom(value => typeof value === 'string' && isTimestamp(`${value}T00:00:00Z`));
/** The name of a file in the media store or the cache store. */
export const FILE_NAME_SCHEMA = v.custom(isFileName);
export const DIMENSION_SCHEMA = v.custom(value => typeof value === 'number' && value > 0);

export const PHOTO_SCHEMA = v.object({
    fileName: FILE_NAME_SCHEMA,
    previewFileName: FILE_NAME_SCHEMA,
    width: DIMENSION_SCHEMA,
    height: DIMENSION_SCHEMA,
});

/** Returns the schema of a record with `fieldSchemas` and the fields of every kind. It checks, and never transforms. */
export function createRecordSchema(fieldSchemas) {
    return v.object({ id: v.string(), deletedAt: v.nullish(TIMESTAMP_SCHEMA), ...fieldSchemas });
}
