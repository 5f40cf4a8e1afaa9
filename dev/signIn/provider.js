import { createHash, randomUUID } from 'node:crypto';
import { readRecipient } from '@demilune/core/accounts';
import express, { Router } from 'express';
import { UnsecuredJWT } from 'jose';
import { providerPage } from './providerPage.js';

const APP_ADDRESS = /^(demilune:\/\/|http:\/\/(localhost|127\.0\.0\.1):\d+(\/|$))/;

const sha256 = (text) => createHash('sha256').update(text).digest('base64url');

// The Auth emulator checks no signature.
const idTokenFor = ({ email, client_id }) =>
  new UnsecuredJWT({ email, email_verified: true })
    .setSubject(sha256(email))
    .setAudience(client_id)
    .setIssuedAt()
    .setExpirationTime('5m')
    .encode();

function requireAppRequest({ query }, response, next) {
  const { client_id, redirect_uri, code_challenge, code_challenge_method } = query;
  if (
    client_id &&
    APP_ADDRESS.test(redirect_uri) &&
    code_challenge &&
    code_challenge_method === 'S256'
  )
    next();
  else response.status(400).type('text').send('This provider serves only the dev app, with PKCE.');
}

/** An OAuth provider that vouches for any address. It holds the app to the code flow with PKCE. */
export function providerRoutes() {
  const grants = new Map();

  function authorize({ query, body }, response) {
    const { value: email } = readRecipient('email', body.email ?? '');
    if (!email && !body.cancel) return response.status(400).send(providerPage({ refused: true }));

    const code = randomUUID();
    if (!body.cancel) grants.set(code, { ...query, email });
    const outcome = body.cancel ? { error: 'access_denied' } : { code };
    response.redirect(
      303,
      `${query.redirect_uri}?${new URLSearchParams({ ...outcome, state: query.state })}`,
    );
  }

  function exchange({ body: { code, code_verifier = '', client_id, redirect_uri } }, response) {
    const grant = grants.get(code);
    grants.delete(code);
    const isValidGrant =
      grant?.code_challenge === sha256(code_verifier) &&
      grant.client_id === client_id &&
      grant.redirect_uri === redirect_uri;
    if (!isValidGrant) return response.status(400).json({ error: 'invalid_grant' });
    response.json({
      token_type: 'Bearer',
      access_token: randomUUID(),
      id_token: idTokenFor(grant),
    });
  }

  return Router()
    .use(express.urlencoded())
    .get('/authorize', requireAppRequest, (request, response) => response.send(providerPage()))
    .post('/authorize', requireAppRequest, authorize)
    .post('/token', exchange);
}
