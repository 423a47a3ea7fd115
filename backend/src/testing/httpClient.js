export function formOf(files) {
  const form = new FormData();
  for (const { id, name, bytes } of files) form.append(id, new Blob([bytes]), name);
  return form;
}

/**
 * Calls the API with a bearer token, or none. A body that is a plain object goes as JSON. Each call resolves to
 * `{ status, headers, body }`, where `body` is parsed JSON or a Buffer.
 */
export function createHttpClient(apiUrl, token) {
  async function send(method, path, body, headers = {}) {
    const isJson = body?.constructor === Object;
    const response = await fetch(apiUrl + path, {
      method,
      redirect: 'manual',
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const answersJson = /json/.test(response.headers.get('content-type'));
    return {
      status: response.status,
      headers: response.headers,
      body: answersJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }

  return {
    token,
    send,
    call: ({ path, json, files }) => send('POST', path, files ? formOf(files) : json),
    get: (path) => send('GET', path),
    post: (path, body, headers) => send('POST', path, body, headers),
    delete: (path) => send('DELETE', path),
  };
}
