import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const FLAGS = { present: 0x01, verified: 0x04, withCredential: 0x40 };

const sha256 = (data) => createHash('sha256').update(data).digest();
const encoded = (bytes) => Buffer.from(bytes).toString('base64url');

/** A WebAuthn authenticator that holds one ES256 passkey. */
export function anAuthenticator(id = encoded(randomBytes(16))) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  let counter = 0;

  function answer(
    type,
    { challenge, rpId, origin = `https://${rpId}`, verified = true },
    extraFlags,
  ) {
    const flags = FLAGS.present | (verified && FLAGS.verified) | extraFlags;
    return {
      clientData: Buffer.from(JSON.stringify({ type, challenge, origin })),
      header: Buffer.concat([sha256(rpId), Buffer.of(flags, 0, 0, 0, ++counter)]),
    };
  }

  const credential = (clientData, response) => ({
    id,
    rawId: id,
    type: 'public-key',
    response: { clientDataJSON: encoded(clientData), ...response },
  });

  function create(options, quirks) {
    const asked = { ...options, rpId: options.rp.id, ...quirks };
    const { clientData, header } = answer('webauthn.create', asked, FLAGS.withCredential);
    const { x, y } = publicKey.export({ format: 'jwk' });
    const [rawId, rawX, rawY] = [id, x, y].map((text) => Buffer.from(text, 'base64url'));
    const coseKey = isoCBOR.encode(
      new Map().set(1, 2).set(3, -7).set(-1, 1).set(-2, rawX).set(-3, rawY),
    );
    const authData = Buffer.concat([
      header,
      Buffer.alloc(16),
      Buffer.of(0, rawId.length),
      rawId,
      coseKey,
    ]);
    const attestation = new Map(Object.entries({ fmt: 'none', attStmt: new Map(), authData }));
    return credential(clientData, { attestationObject: encoded(isoCBOR.encode(attestation)) });
  }

  function get(options, quirks) {
    const { clientData, header } = answer('webauthn.get', { ...options, ...quirks });
    const signature = sign('sha256', Buffer.concat([header, sha256(clientData)]), privateKey);
    return credential(clientData, {
      authenticatorData: encoded(header),
      signature: encoded(signature),
    });
  }

  return { id, create, get };
}

export async function addPasskey(visitor, uid, authenticator, quirks) {
  const { options } = await visitor.call('passkeys', { action: 'begin' }, uid);
  const credential = authenticator.create(options, quirks);
  return visitor.call('passkeys', { action: 'finish', credential, name: 'Her phone' }, uid);
}
