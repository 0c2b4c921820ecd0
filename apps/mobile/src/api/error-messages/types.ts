/** The user's words for each error code of one area. */
export type ErrorMessages<Errors> = { [Code in keyof Errors]: string | ((data: Errors[Code]) => string) };
