// The pages of the fake networks that a person sees: consent, and a published post.
const STYLE = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif; }
  body { max-width: 26rem; margin: 0 auto; padding: 2rem 1.25rem; }
  h1 { font-size: 1.5rem; line-height: 1.25; }
  label { display: block; margin: 0.75rem 0; overflow-wrap: anywhere; }
  input[type=text], button { box-sizing: border-box; width: 100%; padding: 0.75rem; font: inherit; }
  button { margin-top: 0.75rem; border: 1px solid #8886; border-radius: 0.75rem; }
  button[value=allow] { background: #2563eb; color: #fff; font-weight: 600; }
  p { white-space: pre-wrap; }`;

const escapeHtml = (text) => String(text).replace(/[&<>"']/g, (c) => `&#${c.charCodeAt(0)};`);

function renderPage(title, content) {
  return `<!doctype html><html lang="en"><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escapeHtml(title)}</title><style>${STYLE}</style>
    <small>Local stand-in. Nothing reaches the real network.</small>
    <h1>${escapeHtml(title)}</h1>${content}`;
}

export function renderConsentPage(providerLabel, scopes) {
  const checkboxes = scopes
    .map(escapeHtml)
    .map(
      (scope) =>
        `<label><input type="checkbox" name="scope" value="${scope}" checked> ${scope}</label>`,
    );
  return renderPage(
    `Outlap wants access to your ${providerLabel} account`,
    `<form method="post">
      <label>Account name <input type="text" name="name" value="Apex 27 Racing" required></label>
      ${checkboxes.join('')}
      <button name="decision" value="allow">Allow</button>
      <button name="decision" value="deny" formnovalidate>Cancel</button>
    </form>`,
  );
}

export function renderPostsPage(hostname, posts) {
  const articles = posts.map(
    ({ title, kind, caption, publishedAt }) =>
      `<h2>${escapeHtml(title ?? kind)}</h2><p>${escapeHtml(caption)}</p><small>${publishedAt}</small>`,
  );
  return renderPage(hostname, articles.join('') || '<p>No posts since the dev server started.</p>');
}
