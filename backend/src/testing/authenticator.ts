import { createHash, generateKeyPairSync, randomBytes, sign } from "node:crypto";
import type {
  PublicKeyCredentialCreationOptionsJSON,
  PublicKeyCredentialRequestOptionsJSON,
} from "@simplewebauthn/server";
import { isoCBOR } from "@simplewebauthn/server/helpers";

type Cbor = Parameters<typeof isoCBOR.encode>[0];

const PRESENT = 0x01;
const VERIFIED = 0x04;
const HAS_CREDENTIAL = 0x40;

const sha256 = (data: string | Buffer) => createHash("sha256").update(data).digest();
const text = (bytes: Uint8Array) => Buffer.from(bytes).toString("base64url");

/** One ES256 passkey that answers WebAuthn ceremonies as a phone or browser at `origin` would. */
export function createAuthenticator(origin: string) {
  const { privateKey, publicKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const id = randomBytes(20);
  let userHandle: string | undefined;

  const credential = (response: object) => ({
    id: text(id),
    rawId: text(id),
    type: "public-key",
    clientExtensionResults: {},
    response,
  });
  const clientData = (type: string, challenge: string, from: string) =>
    Buffer.from(JSON.stringify({ type, challenge, origin: from }));
  // Synced passkeys keep their signature counter at zero.
  const authenticatorData = (rpId: string | undefined, flags: number) =>
    Buffer.concat([sha256(rpId ?? ""), Buffer.from([flags, 0, 0, 0, 0])]);

  function coseKey() {
    const { x, y } = publicKey.export({ format: "jwk" });
    const point = (coordinate = "") => new Uint8Array(Buffer.from(coordinate, "base64url"));
    return isoCBOR.encode(
      new Map<string | number, Cbor>([
        [1, 2],
        [3, -7],
        [-1, 1],
        [-2, point(x)],
        [-3, point(y)],
      ]),
    );
  }

  return {
    id: text(id),

    create(options: PublicKeyCredentialCreationOptionsJSON) {
      userHandle = options.user.id;
      const authData = Buffer.concat([
        authenticatorData(options.rp.id, PRESENT | VERIFIED | HAS_CREDENTIAL),
        Buffer.alloc(16),
        Buffer.from([0, id.length]),
        id,
        coseKey(),
      ]);
      const attestation = new Map<string | number, Cbor>([
        ["fmt", "none"],
        ["attStmt", new Map()],
        ["authData", new Uint8Array(authData)],
      ]);
      return credential({
        clientDataJSON: text(clientData("webauthn.create", options.challenge, origin)),
        attestationObject: text(isoCBOR.encode(attestation)),
      });
    },

    get(options: PublicKeyCredentialRequestOptionsJSON, { from = origin, unlocked = true } = {}) {
      const data = authenticatorData(options.rpId, unlocked ? PRESENT | VERIFIED : PRESENT);
      const client = clientData("webauthn.get", options.challenge, from);
      return credential({
        clientDataJSON: text(client),
        authenticatorData: text(data),
        signature: text(sign("sha256", Buffer.concat([data, sha256(client)]), privateKey)),
        userHandle,
      });
    },
  };
}
