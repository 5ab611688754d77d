import * as v from 'valibot';

// Date accepts 31 February and rolls it over, so the text is compared with what Date prints for it.
function isTimestamp(value) {
    return typeof value === 'string' && value.endsWith('Z') && new Date(value).toJSON()?.slice(0, 19) === value.slice(0, 19);
}

/** An ISO 8601 time in UTC. */
export const TIMESTAMP_SCHEMA = v.custom(isTimestamp);
/** A calendar day as YYYY-MM-DD. */
export const DATE_SCHEMA = v.custom(value => typeof value === 'string' && isTimestamp(`${value}T00:00:00Z`));
/** The name of a file in the media store or the cache store. */
export const FILE_NAME_SCHEMA = v.pipe(v.string(), v.regex(/^[^/.][^/]*$/));
export const DIMENSION_SCHEMA = v.pipe(v.number(), v.gtValue(0));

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
