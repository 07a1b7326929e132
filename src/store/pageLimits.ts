/** The API's largest page, for lists that are shown whole, such as offices, shifts and a year's holidays. */
export const ALL_RECORDS = { limit: 500 };
