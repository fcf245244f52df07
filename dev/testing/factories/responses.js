/** Resolves to the body of a successful response, so that a refused setup step fails loudly. */
export async function requireSuccess(responsePromise) {
  const { status, body } = await responsePromise;
  if (status >= 300) {
    throw new Error(`Expected a 2xx response, received ${status}: ${JSON.stringify(body)}`);
  }
  return body;
}
