import type { PasskeyCreationOptions, PasskeyRequestOptions } from '@company-manager/contract';
import { isoCBOR } from '@simplewebauthn/server/helpers';
import { createHash, generateKeyPairSync, randomBytes, sign, type KeyObject } from 'node:crypto';

const FLAGS = { userPresent: 0x01, userVerified: 0x04, attestedCredentialData: 0x40 };
const AAGUID = Buffer.alloc(16);

function hashSha256(data: string | Buffer): Buffer {
  return createHash('sha256').update(data).digest();
}

function encodeCbor(entries: [string | number, Parameters<typeof isoCBOR.encode>[0]][]): Buffer {
  return Buffer.from(isoCBOR.encode(new Map(entries)));
}

/** Encodes a COSE key with type EC2, algorithm ES256 and curve P-256. */
function encodePublicKey(publicKey: KeyObject): Buffer {
  const { x = '', y = '' } = publicKey.export({ format: 'jwk' });
  const decodeCoordinate = (text: string) => new Uint8Array(Buffer.from(text, 'base64url'));
  return encodeCbor([
    [1, 2],
    [3, -7],
    [-1, 1],
    [-2, decodeCoordinate(x)],
    [-3, decodeCoordinate(y)],
  ]);
}

/** A WebAuthn authenticator with one ES256 credential. Like a synchronised passkey, its counter stays 0. */
export class SoftwareAuthenticator {
  keyPair = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  credentialId = randomBytes(16);
  flags = FLAGS.userPresent | FLAGS.userVerified;
  /** If undefined, it is `https://<rpId>`, as on iOS. */
  origin: string | undefined;

  createCredential({ challenge, rp }: PasskeyCreationOptions) {
    const authenticatorData = Buffer.concat([
      this.buildAuthenticatorData(rp.id, FLAGS.attestedCredentialData),
      AAGUID,
      Buffer.from([0, this.credentialId.length]),
      this.credentialId,
      encodePublicKey(this.keyPair.publicKey),
    ]);
    return this.encodeCredential({
      clientDataJSON: this.buildClientData('webauthn.create', challenge, rp.id),
      attestationObject: encodeCbor([
        ['fmt', 'none'],
        ['attStmt', new Map()],
        ['authData', new Uint8Array(authenticatorData)],
      ]),
    });
  }

  getCredential({ challenge, rpId }: PasskeyRequestOptions) {
    const authenticatorData = this.buildAuthenticatorData(rpId);
    const clientDataJSON = this.buildClientData('webauthn.get', challenge, rpId);
    const signature = sign(
      'sha256',
      Buffer.concat([authenticatorData, hashSha256(clientDataJSON)]),
      this.keyPair.privateKey,
    );
    return this.encodeCredential({ clientDataJSON, authenticatorData, signature });
  }

  private buildAuthenticatorData(rpId: string, extraFlags = 0): Buffer {
    return Buffer.concat([hashSha256(rpId), Buffer.from([this.flags | extraFlags]), Buffer.alloc(4)]);
  }

  private buildClientData(type: string, challenge: string, rpId: string): Buffer {
    return Buffer.from(JSON.stringify({ type, challenge, origin: this.origin ?? `https://${rpId}` }));
  }

  private encodeCredential<Field extends string>(bufferByField: Record<Field, Buffer>) {
    const entries = Object.entries<Buffer>(bufferByField).map(([field, buffer]) => [
      field,
      buffer.toString('base64url'),
    ]);
    const response = Object.fromEntries(entries) as Record<Field, string>;
    return Promise.resolve({ id: this.credentialId.toString('base64url'), response });
  }
}
