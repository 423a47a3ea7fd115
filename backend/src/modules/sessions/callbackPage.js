// The provider puts its reply in the URL's fragment, which only the browser sees. This page hands it to the backend.
// The manual's prose says "query string" where its examples show a fragment, so both are read.
const script = `
const reply = new URLSearchParams(location.hash.slice(1) || location.search);
history.replaceState(null, '', location.pathname);
const show = (id) => {
  for (const section of document.querySelectorAll('section')) section.hidden = section.id !== id;
};
try {
  const response = await fetch(location.pathname, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({
      accessToken: reply.get('access_token') ?? undefined,
      state: reply.get('state') ?? undefined,
      error: reply.get('error') ?? undefined,
    }),
  });
  if (!response.ok) throw new Error();
  const { returnTo } = await response.json();
  // Some browsers open an app only after a tap.
  document.querySelector('a').href = returnTo;
  setTimeout(() => show('return'), 1000);
  location.replace(returnTo);
} catch {
  show('failed');
}`;

const body = `<main class="waiting" aria-live="polite">
<section id="waiting"><div class="spinner"></div>
<h1>Signing you in…</h1><p>This can take up to a minute.</p>
<p lang="pt">A iniciar sessão… Pode demorar até um minuto.</p></section>
<section id="return" hidden><h1>Continue in the app</h1><p lang="pt">Continue na aplicação.</p>
<a class="button primary">Open the app ·&nbsp;<span lang="pt">Abrir a aplicação</span></a></section>
<section id="failed" hidden><h1>Sign-in did not finish</h1><p>Go back to the app and try again.</p>
<p lang="pt">Não foi possível iniciar sessão. Volte à aplicação e tente novamente.</p></section>
<noscript><p>Signing in needs JavaScript.</p><p lang="pt">É necessário ativar o JavaScript.</p></noscript>
</main>`;

export const callbackPage = { title: 'Signing in · A iniciar sessão', body, script };
