/** The body of every refusal. Clients translate by `code`; `fields` maps a field to a problem. */
export type ErrorEnvelope = { code: string; message: string; fields?: Record<string, string> };
