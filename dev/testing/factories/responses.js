/** Resolves to the body of a 2xx response and throws for any other, so that no setup step fails silently. */
export async function requireSuccess(responsePromise) {
  const { status, body } = await responsePromise;
  if (status >= 300) {
    throw new Error(`Expected a 2xx response, received ${status}: ${JSON.stringify(body)}`);
  }
  return body;
}
