export const EXPECTED_NOTES = { candid: "honest", "put up with": "accept" };
export const EXPECTED_TEXTS = ["candid", "put up with", "thrive"];
