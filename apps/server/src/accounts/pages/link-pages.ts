import { html } from '../../http/html';
import { emailField, form, passwordField, type Problems } from './fields';
import { page } from './layout';
import { TEXTS } from './texts';

export const FORGOT_PATH = '/auth/forgot';

/** `back` is the query of the sign-in page that the visitor came from. */
const backLink = (back: string) =>
  html`${back && html`<p class="other"><a href="/auth/authorize?${back}">${TEXTS.forgot.back}</a></p>`}`;

const resetLink = (label: string) =>
  html`<p class="other"><a href="${FORGOT_PATH}">${label}</a></p>`;

export function forgotPage(back: string, email = '', problems: Problems = {}) {
  const { title, lead, submit } = TEXTS.forgot;
  const field = emailField(email, { problem: problems.email, isFocused: true });
  return page(title, lead, html`${form(problems, field, submit)} ${backLink(back)}`);
}

export const forgotSentPage = (back: string, email: string) =>
  page(TEXTS.forgot.sentTitle, TEXTS.forgot.sent(email), backLink(back));

export function resetPage(email: string, problems: Problems = {}) {
  const { title, lead, submit } = TEXTS.reset;
  // The hidden name tells a password manager whose password this is.
  const fields = html`<input hidden autocomplete="username" value="${email}" />
    ${passwordField('new', { problem: problems.password, isFocused: true })}`;
  return page(title, lead(email), form(problems, fields, submit));
}

export function confirmPage(email: string, problems: Problems = {}) {
  const { title, lead, submit } = TEXTS.confirm;
  const field = passwordField('current', { problem: problems.password, isFocused: true });
  return page(
    title,
    lead(email),
    html`${form(problems, field, submit)} ${resetLink(TEXTS.forgot.link)}`,
  );
}

export const donePage = (kind: 'reset' | 'confirm', email: string) =>
  page(TEXTS[kind].doneTitle, TEXTS[kind].done(email), html``);

/** A second tap finds this, and so does someone who comes back to type another password. */
export const usedPage = (kind: 'reset' | 'confirm', email: string) =>
  kind === 'confirm'
    ? donePage(kind, email)
    : page(TEXTS.reset.doneTitle, TEXTS.reset.used, resetLink(TEXTS.reset.again));

export const lapsedPage = (kind: 'reset' | 'confirm') =>
  page(TEXTS.lapsed, TEXTS[kind].lapsed, kind === 'reset' ? resetLink(TEXTS.reset.again) : html``);
