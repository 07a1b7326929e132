/** A company has few offices, shifts and yearly holidays, so the API's largest page holds them all. */
export const ALL_RECORDS = { limit: 500 };
